import usePreferences from './usePreferences';

/** Returns the formatters of Core/format for the current language. */
const useFormatters = () => usePreferences().formatters;

export default useFormatters;
