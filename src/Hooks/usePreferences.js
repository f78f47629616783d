import { useContext } from 'react';
import { PreferencesContext } from '../Context/PreferencesContext';

/** Returns `{ appearance, setAppearance, language, setLanguage }`; both default to 'system'. */
const usePreferences = () => useContext(PreferencesContext);

export default usePreferences;
