import { useMemo } from 'react';
import { useColorScheme, View } from 'react-native';
import { usePlatform } from '../Context/PlatformContext';
import usePreferences from '../Hooks/usePreferences';
import { createAppTheme, makeStyles, ThemeProvider } from '../Themes';
import ConfirmProvider from './ConfirmProvider';
import ErrorBoundary from './ErrorBoundary';
import PreferencesProvider from './PreferencesProvider';
import ToastHost from './ToastHost';
import ToastProvider from './ToastProvider';

const AppThemeProvider = ({ children }) => {
  const { kind } = usePlatform();
  const { appearance } = usePreferences();
  const systemMode = useColorScheme() === 'dark' ? 'dark' : 'light';
  const mode = appearance === 'system' ? systemMode : appearance;
  const theme = useMemo(
    () => createAppTheme(mode, kind === 'phone' ? 'touch' : 'pointer'),
    [mode, kind],
  );

  return <ThemeProvider theme={theme}>{children}</ThemeProvider>;
};

const AppSurface = ({ children }) => {
  const styles = useStyles();

  return (
    <View style={styles.surface}>
      <ErrorBoundary>
        <ConfirmProvider>{children}</ConfirmProvider>
      </ErrorBoundary>
      <ToastHost />
    </View>
  );
};

/** Provides preferences, theme, confirmation dialog, toasts and the outermost error boundary. */
const UiProvider = ({ children }) => (
  <PreferencesProvider>
    <AppThemeProvider>
      <ToastProvider>
        <AppSurface>{children}</AppSurface>
      </ToastProvider>
    </AppThemeProvider>
  </PreferencesProvider>
);

const useStyles = makeStyles(({ colors }) => ({
  surface: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
}));

export default UiProvider;
