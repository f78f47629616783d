import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import IconCircle from '../../../../Components/IconCircle';
import Text from '../../../../Components/Text';
import { FIELD_TYPES } from '../../../../Core/form';
import { makeStyles } from '../../../../Themes';
import { describeField } from '../describeField';
import FieldLabel from './FieldLabel';

/** A field's icon, label and one line about its settings. */
const FieldSummary = ({ field, isSelected, isDetailShown = true }) => {
  const { t, i18n } = useTranslation('editor');
  const styles = useStyles();

  return (
    <View style={styles.summary}>
      <IconCircle
        icon={FIELD_TYPES[field.type].icon}
        size={36}
        isSolid={isSelected}
      />
      <View style={styles.texts}>
        <FieldLabel field={field} />
        {isDetailShown && (
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {describeField(field, { t, locale: i18n.language })}
          </Text>
        )}
      </View>
    </View>
  );
};

const useStyles = makeStyles(({ spacing }) => ({
  summary: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 200,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  texts: { flex: 1 },
}));

export default FieldSummary;
