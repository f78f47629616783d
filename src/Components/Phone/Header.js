import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles, useTheme } from '../../Themes';
import IconButton from '../IconButton';
import Text from '../Text';
import { contentColumn } from './contentColumn';

export const MAX_TITLE_FONT_SCALE = 1.4;

/** The blue area below the status bar: a title row, a hero, or both. */
const Header = ({ title, subtitle, onBack, actions = [], hero }) => {
  const { t } = useTranslation();
  const { sizes } = useTheme();
  const insets = useSafeAreaInsets();
  const styles = useStyles();
  const hasTitleRow = Boolean(title || onBack);
  // Equal side widths keep the title centred.
  const sideStyle = {
    width: Math.max(actions.length, 1) * sizes.minTouchTarget,
  };
  const insetStyle = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <View style={[styles.header, insetStyle, hero && styles.rounded]}>
      {hasTitleRow && (
        <View style={styles.titleRow}>
          <View style={[styles.leading, sideStyle]}>
            {onBack && (
              <IconButton
                icon="chevron-left"
                color="onHeader"
                label={t('common:back')}
                onPress={onBack}
              />
            )}
          </View>
          <View style={styles.titles}>
            {Boolean(title) && (
              <Text
                variant="header"
                color="onHeader"
                headingLevel={1}
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
                style={styles.title}
              >
                {title}
              </Text>
            )}
            {Boolean(subtitle) && (
              <Text
                variant="captionSmall"
                color="onHeaderSecondary"
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
                style={styles.title}
              >
                {subtitle}
              </Text>
            )}
          </View>
          <View style={[styles.actions, sideStyle]}>
            {actions.map(action => (
              <IconButton key={action.label} color="onHeader" {...action} />
            ))}
          </View>
        </View>
      )}
      {hero && <View style={styles.hero}>{hero}</View>}
    </View>
  );
};

const useStyles = makeStyles(({ colors, spacing, radii, sizes }) => ({
  header: { backgroundColor: colors.header },
  rounded: {
    borderBottomLeftRadius: radii.hero,
    borderBottomRightRadius: radii.hero,
  },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.headerHeight,
    paddingHorizontal: spacing.xs,
  },
  leading: { flexDirection: 'row' },
  titles: { flex: 1 },
  title: { textAlign: 'center' },
  actions: { flexDirection: 'row', justifyContent: 'flex-end' },
  hero: { ...contentColumn, padding: spacing.lg, paddingTop: spacing.sm },
}));

export default Header;
