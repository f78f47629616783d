import { useMemo } from 'react';
import { createAppTheme, ThemeProvider, useTheme } from '../Themes';

/** Gives its children the phone's control sizes, also inside the portal. */
const TouchDensity = ({ children }) => {
  const { mode } = useTheme();
  const theme = useMemo(() => createAppTheme(mode, 'touch'), [mode]);
  return <ThemeProvider theme={theme}>{children}</ThemeProvider>;
};

export default TouchDensity;
