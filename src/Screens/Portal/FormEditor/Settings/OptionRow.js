import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import IconButton from '../../../../Components/IconButton';
import TextField from '../../../../Components/TextField';
import { findField } from '../../../../Core/form';
import { removeOption, renameOption } from '../../../../Core/form/editing';
import { makeStyles } from '../../../../Themes';
import { useEditor } from '../EditorContext';
import useFieldSettings from '../useFieldSettings';
import { listLookupTargets } from './fieldOptions';
import SettingsRow from './SettingsRow';

/** One option, and below it the value that it writes to each lookup's field. */
const OptionRow = ({ field, table, index, isFocusedOnMount, onSubmit }) => {
  const { t, i18n } = useTranslation('editor');
  const styles = useStyles();
  const { schema } = useEditor();
  const { applyEdit, changeSettings } = useFieldSettings(field);
  const { options, lookups = [] } = field;
  const number = index + 1;

  const changeLookupValue = (lookup, text) => {
    const values = lookup.values.map((value, valueIndex) =>
      valueIndex === index ? text : value,
    );
    const changedLookup = { ...lookup, values, locale: i18n.language };
    changeSettings(
      {
        lookups: lookups.map(other =>
          other === lookup ? changedLookup : other,
        ),
      },
      `lookup:${lookup.fieldId}:${index}`,
    );
  };

  const renderLookupInput = lookup => {
    const target = findField(listLookupTargets(schema, table), lookup.fieldId);
    return (
      target && (
        <TextField
          key={lookup.fieldId}
          isLabelHidden
          label={t('lookups.valueLabel', { label: target.label, number })}
          placeholder={target.label}
          suffix={target.unit}
          value={lookup.values[index]}
          onChangeText={text => changeLookupValue(lookup, text)}
        />
      )
    );
  };

  return (
    <>
      <TextField
        isLabelHidden
        variant="outline"
        label={t('options.label', { number })}
        value={options[index]}
        autoFocus={isFocusedOnMount}
        onChangeText={text =>
          applyEdit(
            current => renameOption(current, field.id, index, text),
            `option:${index}`,
          )
        }
        onSubmitEditing={onSubmit}
        trailing={
          <IconButton
            size="small"
            icon="close"
            label={t('options.remove', { number })}
            onPress={() => changeSettings(removeOption(field, index))}
          />
        }
      />
      {lookups.length > 0 && (
        <View style={styles.lookups}>
          <SettingsRow>{lookups.map(renderLookupInput)}</SettingsRow>
        </View>
      )}
    </>
  );
};

const useStyles = makeStyles(({ spacing }) => ({
  lookups: { marginLeft: spacing.lg, marginBottom: spacing.xs },
}));

export default OptionRow;
