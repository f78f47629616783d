import { useTranslation } from 'react-i18next';
import Button from '../../../../Components/Button';
import FieldError from '../../../../Components/FieldError';
import Select from '../../../../Components/Portal/Select';
import Switch from '../../../../Components/Switch';
import { FIELD_TYPES, getFieldsInScope } from '../../../../Core/form';
import { makeStyles } from '../../../../Themes';
import { useEditor } from '../EditorContext';
import useFieldSettings from '../useFieldSettings';
import ComparisonRow, { createComparison } from './ComparisonRow';
import SettingsGroup from './SettingsGroup';

const isComparable = field => FIELD_TYPES[field.type].operators.length > 0;

/** Edits `visibleIf` or `requiredIf` as a sentence of comparisons. */
const ConditionSettings = ({ field, table, property }) => {
  const { t } = useTranslation('editor');
  const styles = useStyles();
  const { schema } = useEditor();
  const { changeSettings, getError } = useFieldSettings(field);
  const condition = field[property];
  const comparisons = condition?.comparisons ?? [];
  const title = t(`conditions.${property}`);
  const fieldsInScope = getFieldsInScope(schema, table);
  const sources = fieldsInScope.filter(
    source => source !== field && source !== table && isComparable(source),
  );
  const precedingFields = fieldsInScope.slice(0, fieldsInScope.indexOf(field));
  const suggestedSource =
    precedingFields.filter(isComparable).pop() ?? sources[0];

  const setComparisons = (nextComparisons, inputName) => {
    const match = condition?.match ?? 'all';
    changeSettings(
      {
        [property]:
          nextComparisons.length > 0
            ? { match, comparisons: nextComparisons }
            : undefined,
        required: property === 'requiredIf' ? false : field.required,
      },
      inputName,
    );
  };

  const addComparison = () =>
    setComparisons([...comparisons, createComparison(suggestedSource)]);

  const replaceComparison = (index, comparison, isTyping) =>
    setComparisons(
      comparisons.map((other, otherIndex) =>
        otherIndex === index ? comparison : other,
      ),
      isTyping ? `${property}:${index}` : undefined,
    );

  return (
    <SettingsGroup label={title}>
      <Switch
        label={title}
        description={suggestedSource ? undefined : t('conditions.noSource')}
        isOn={Boolean(condition)}
        isDisabled={!condition && !suggestedSource}
        onChange={isOn => (isOn ? addComparison() : setComparisons([]))}
      />
      {comparisons.length > 1 && (
        <Select
          isLabelHidden
          variant="outline"
          label={t('conditions.match')}
          options={['all', 'any'].map(value => ({
            value,
            label: t(`conditions.${value}`),
          }))}
          value={condition.match}
          onChange={match =>
            changeSettings({ [property]: { ...condition, match } })
          }
        />
      )}
      {comparisons.map((comparison, index) => (
        <ComparisonRow
          key={index}
          comparison={comparison}
          sources={sources}
          conjunction={
            index > 0 && t(`conditions.conjunctions.${condition.match}`)
          }
          onChange={(changed, isTyping) =>
            replaceComparison(index, changed, isTyping)
          }
          onRemove={
            comparisons.length > 1 &&
            (() =>
              setComparisons(comparisons.filter(other => other !== comparison)))
          }
        />
      ))}
      <FieldError message={getError(property)} />
      {condition && suggestedSource && (
        <Button
          variant="text"
          size="small"
          icon="plus"
          title={t('conditions.add')}
          onPress={addComparison}
          style={styles.addButton}
        />
      )}
    </SettingsGroup>
  );
};

const useStyles = makeStyles(({ spacing }) => ({
  addButton: { alignSelf: 'flex-start', marginLeft: -spacing.sm },
}));

export default ConditionSettings;
