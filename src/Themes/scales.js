import { Platform } from 'react-native';

export const fonts = {
  // Phones use the system font; the browser entry points load Inter.
  body: Platform.select({ web: '"Inter Variable", system-ui, sans-serif' }),
  mono: Platform.select({
    ios: 'Menlo',
    android: 'monospace',
    default: 'ui-monospace, Menlo, Consolas, monospace',
  }),
};

const createTextStyle = (fontSize, lineHeight, fontWeight) => ({
  fontFamily: fonts.body,
  fontSize,
  lineHeight,
  fontWeight,
});

export const typography = {
  display: createTextStyle(32, 40, '700'),
  headline: createTextStyle(24, 32, '700'),
  title: createTextStyle(20, 28, '700'),
  header: createTextStyle(17, 22, '600'),
  bodyLargeStrong: createTextStyle(16, 22, '600'),
  bodyLarge: createTextStyle(16, 22, '400'),
  bodyStrong: createTextStyle(15, 20, '600'),
  body: createTextStyle(15, 20, '400'),
  label: createTextStyle(14, 20, '600'),
  bodySmall: createTextStyle(14, 20, '400'),
  captionStrong: createTextStyle(13, 18, '600'),
  caption: createTextStyle(13, 18, '400'),
  captionSmallStrong: createTextStyle(12, 16, '600'),
  captionSmall: createTextStyle(12, 16, '400'),
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radii = {
  input: 8,
  button: 8,
  card: 12,
  pill: 20,
  sheet: 20,
  hero: 24,
  signInCard: 24,
};

export const touchSizes = {
  minTouchTarget: 48,
  controlHeight: 48,
  pointerControlHeight: 40,
  chipHeight: 40,
  chipHitSlop: 4,
  photoRemoveButton: 24,
  photoRemoveHitSlop: 12,
  statusPillHeight: 24,
  headerHeight: 52,
  tabBarHeight: 56,
  iconCircle: 40,
  fieldIconCircle: 28,
  icon: 24,
  iconSmall: 16,
  borderWidth: 1,
  focusBorderWidth: 2,
  sidebarWidth: 240,
  drawerWidth: 480,
  settingsPanelWidth: 384,
  smallControlHeight: 40,
};

export const pointerSizes = {
  ...touchSizes,
  controlHeight: touchSizes.pointerControlHeight,
  smallControlHeight: 32,
};

export const shadows = {
  overlay: { boxShadow: '0 8px 24px rgba(18, 24, 32, 0.18)' },
};
