import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePlatform } from '../../Context/PlatformContext';
import { makeStyles, useTheme } from '../../Themes';
import { contentColumn } from './contentColumn';
import Header from './Header';

/**
 * The frame of a phone screen: header, content and an optional footer that stays above the keyboard.
 *
 * @param {object} props Other properties go to `Header`.
 * @param {boolean} [props.isScrollable] Pads and scrolls `children`; otherwise they fill the screen.
 * @param {boolean} [props.isFullWidth] Leaves it to `children` to limit their width on a tablet.
 */
const Screen = ({
  banner,
  footer,
  isScrollable = false,
  isFullWidth = false,
  children,
  ...headerProps
}) => {
  const { KeyboardContainer, KeyboardFooter } = usePlatform().components;
  const { spacing } = useTheme();
  const insets = useSafeAreaInsets();
  const styles = useStyles();
  const sideInsets = { paddingLeft: insets.left, paddingRight: insets.right };
  const contentInset = {
    paddingBottom: spacing.lg + (footer ? 0 : insets.bottom),
  };

  return (
    <View style={styles.screen}>
      <Header {...headerProps} />
      {banner}
      <View style={[styles.fill, sideInsets]}>
        {isScrollable ? (
          <KeyboardContainer
            style={styles.fill}
            contentContainerStyle={[styles.scrollContent, contentInset]}
            keyboardShouldPersistTaps="handled"
          >
            {children}
          </KeyboardContainer>
        ) : (
          <View style={[styles.fill, !isFullWidth && styles.column]}>
            {children}
          </View>
        )}
      </View>
      {footer && (
        <KeyboardFooter
          style={[styles.footer, sideInsets, { paddingBottom: insets.bottom }]}
        >
          <View style={styles.footerRow}>{footer}</View>
        </KeyboardFooter>
      )}
    </View>
  );
};

const useStyles = makeStyles(({ colors, spacing, sizes }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  column: contentColumn,
  scrollContent: {
    ...contentColumn,
    flexGrow: 1,
    padding: spacing.lg,
    gap: spacing.md,
  },
  footer: {
    backgroundColor: colors.card,
    borderTopWidth: sizes.borderWidth,
    borderTopColor: colors.border,
  },
  footerRow: {
    ...contentColumn,
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
}));

export default Screen;
