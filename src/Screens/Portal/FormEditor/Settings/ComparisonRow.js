import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import IconButton from '../../../../Components/IconButton';
import Select from '../../../../Components/Portal/Select';
import Text from '../../../../Components/Text';
import {
  CONDITION_OPERATORS,
  FIELD_TYPES,
  findField,
} from '../../../../Core/form';
import { makeStyles } from '../../../../Themes';
import AnswerInput from './AnswerInput';
import { toFieldOption } from './fieldOptions';
import SettingsRow from './SettingsRow';

/** Returns a comparison with the first operator, and the first option, of `source`. */
export const createComparison = source => ({
  fieldId: source.id,
  operator: FIELD_TYPES[source.type].operators[0],
  value: source.options?.[0],
});

/** One clause of a condition: field, operator and value. Calls `onChange(comparison, isTyping)`. */
const ComparisonRow = ({
  comparison,
  sources,
  conjunction,
  onChange,
  onRemove,
}) => {
  const { t } = useTranslation('editor');
  const styles = useStyles();
  const source = findField(sources, comparison.fieldId);

  const handleSourceChange = fieldId => {
    if (fieldId !== comparison.fieldId) {
      onChange(createComparison(findField(sources, fieldId)));
    }
  };

  return (
    <View style={styles.comparison}>
      <View style={styles.sourceRow}>
        {conjunction && (
          <Text variant="label" color="textSecondary">
            {conjunction}
          </Text>
        )}
        <Select
          isLabelHidden
          label={t('conditions.field')}
          options={sources.map(toFieldOption)}
          value={comparison.fieldId}
          onChange={handleSourceChange}
          style={styles.source}
        />
        {onRemove && (
          <IconButton
            size="small"
            icon="close"
            label={t('conditions.remove')}
            onPress={onRemove}
          />
        )}
      </View>
      {source && (
        <SettingsRow>
          <Select
            isLabelHidden
            label={t('conditions.operator')}
            options={FIELD_TYPES[source.type].operators.map(value => ({
              value,
              label: t(`conditions.operators.${value}`),
            }))}
            value={comparison.operator}
            onChange={operator => onChange({ ...comparison, operator })}
          />
          {CONDITION_OPERATORS[comparison.operator].hasOperand && (
            <AnswerInput
              isLabelHidden
              label={t('conditions.value')}
              field={source}
              value={comparison.value}
              onChange={value =>
                onChange({ ...comparison, value }, !source.options)
              }
            />
          )}
        </SettingsRow>
      )}
    </View>
  );
};

const useStyles = makeStyles(({ spacing }) => ({
  comparison: { gap: spacing.sm },
  sourceRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  source: { flex: 1 },
}));

export default ComparisonRow;
