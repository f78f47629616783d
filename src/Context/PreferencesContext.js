import { createContext } from 'react';

/** Appearance and language with their setters; read through `usePreferences`. */
export const PreferencesContext = createContext(null);
