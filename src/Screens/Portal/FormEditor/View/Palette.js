import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import Text from '../../../../Components/Text';
import { makeStyles } from '../../../../Themes';
import PaletteItem from '../Items/PaletteItem';

const TYPES_BY_GROUP = {
  basic: [
    'text',
    'multilineText',
    'number',
    'date',
    'time',
    'choice',
    'multipleChoice',
    'checkbox',
  ],
  onSite: ['photo', 'signature', 'contact', 'barcode', 'location'],
  structure: ['table', 'calculation', 'section', 'note'],
};

const Palette = ({ isCompact, onAdd }) => {
  const { t } = useTranslation('editor');
  const styles = useStyles();

  return (
    <ScrollView
      role="region"
      aria-label={t('palette.title')}
      style={[styles.palette, isCompact && styles.compactPalette]}
      contentContainerStyle={[
        styles.content,
        isCompact && styles.compactContent,
      ]}
    >
      <View>
        <Text variant="header" headingLevel={2}>
          {t('palette.title')}
        </Text>
        <Text variant="caption" color="textSecondary">
          {t('palette.hint')}
        </Text>
      </View>
      {Object.entries(TYPES_BY_GROUP).map(([group, types]) => (
        <View key={group} style={styles.group}>
          <Text variant="captionStrong" color="textSecondary" headingLevel={3}>
            {t(`palette.groups.${group}`)}
          </Text>
          {types.map(type => (
            <PaletteItem
              key={type}
              type={type}
              isCompact={isCompact}
              onAdd={onAdd}
            />
          ))}
        </View>
      ))}
    </ScrollView>
  );
};

const useStyles = makeStyles(({ colors, spacing, sizes }) => ({
  palette: {
    flexGrow: 0,
    flexShrink: 0,
    width: 232,
    borderRightWidth: sizes.borderWidth,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  compactPalette: { width: 176 },
  content: { gap: spacing.md, padding: spacing.lg },
  compactContent: { paddingHorizontal: spacing.sm },
  group: { gap: spacing.xs },
}));

export default Palette;
