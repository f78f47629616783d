import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { makeStyles } from '../../Themes';
import IconButton from '../IconButton';
import Text from '../Text';

const MIN_WINDOW_WIDTH_FOR_SPLIT = 1280;

/** A panel at the right of a Page. It takes the focus until it closes; Escape closes it. */
const Drawer = ({
  title,
  subtitle,
  badge,
  onClose,
  footer,
  children,
  style,
}) => {
  const { t } = useTranslation('common');
  const styles = useStyles();
  const isOverlay = useWindowDimensions().width < MIN_WINDOW_WIDTH_FOR_SPLIT;
  const panelRef = useRef(null);

  useEffect(() => {
    const { ownerDocument } = panelRef.current;
    const opener = ownerDocument.activeElement;
    panelRef.current.focus();
    return () => {
      if (ownerDocument.activeElement === ownerDocument.body) {
        opener.focus();
      }
    };
  }, []);

  // A Modal closes on keyup, so a dialog opened on keydown would close again at once.
  const handleKeyUp = event => {
    // Events of a dialog that the drawer renders bubble here through React's tree.
    if (event.key === 'Escape' && event.currentTarget.contains(event.target)) {
      onClose();
    }
  };

  return (
    <View
      ref={panelRef}
      role="complementary"
      aria-label={title}
      tabIndex={-1}
      onKeyUp={handleKeyUp}
      style={[styles.drawer, isOverlay && styles.overlay, style]}
    >
      <View style={styles.header}>
        <View style={styles.heading}>
          <View style={styles.titleRow}>
            <Text
              variant="title"
              headingLevel={2}
              numberOfLines={2}
              style={styles.title}
            >
              {title}
            </Text>
            {badge}
          </View>
          {Boolean(subtitle) && (
            <Text variant="caption" color="textSecondary">
              {subtitle}
            </Text>
          )}
        </View>
        <IconButton
          icon="close"
          size="small"
          label={t('close')}
          onPress={onClose}
        />
      </View>
      <ScrollView
        tabIndex={0}
        style={styles.body}
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
      {footer && <View style={styles.footer}>{footer}</View>}
    </View>
  );
};

const useStyles = makeStyles(({ colors, spacing, sizes, shadows }) => ({
  drawer: {
    ...shadows.overlay,
    width: sizes.drawerWidth,
    maxWidth: '100%',
    borderLeftWidth: sizes.borderWidth,
    borderColor: colors.border,
    backgroundColor: colors.card,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  overlay: { position: 'absolute', top: 0, right: 0, bottom: 0 },
  header: {
    flexDirection: 'row',
    gap: spacing.sm,
    padding: spacing.lg,
    paddingLeft: spacing.xl,
    borderBottomWidth: sizes.borderWidth,
    borderColor: colors.border,
  },
  heading: { flex: 1, gap: spacing.xs, paddingTop: 2 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flexShrink: 1 },
  body: { outlineOffset: -2 },
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.lg,
  },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.lg,
    borderTopWidth: sizes.borderWidth,
    borderColor: colors.border,
  },
}));

export default Drawer;
