import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Banner from '../../../../Components/Banner';
import Checkbox from '../../../../Components/Checkbox';
import Dialog from '../../../../Components/Dialog';
import Select from '../../../../Components/Portal/Select';
import TextField from '../../../../Components/TextField';
import { parseOptionList } from '../../../../Core/form/editing';
import { makeStyles } from '../../../../Themes';
import { useEditor } from '../EditorContext';
import useFieldSettings from '../useFieldSettings';
import { listLookupTargets, toFieldOption } from './fieldOptions';

const MAX_LOOKUP_COLUMN_COUNT = 20;

/** Edits all options as text, and maps the columns of a pasted table to the fields that they fill. */
const OptionListDialog = ({ field, table, initialText, onClose }) => {
  const { t, i18n } = useTranslation('editor');
  const styles = useStyles();
  const { schema } = useEditor();
  const { changeSettings } = useFieldSettings(field);
  const [text, setText] = useState(initialText);
  const [hasHeader, setHasHeader] = useState(false);
  const [targetIds, setTargetIds] = useState(() => ({
    ...field.lookups?.map(lookup => lookup.fieldId),
  }));
  const deferredText = useDeferredValue(text);
  const list = useMemo(
    () => parseOptionList(deferredText, { hasHeader }),
    [deferredText, hasHeader],
  );
  const supportsLookups = field.type === 'choice';
  const targets = listLookupTargets(schema, table);
  const mappedColumns =
    supportsLookups && targets.length > 0
      ? list.columns.slice(0, MAX_LOOKUP_COLUMN_COUNT)
      : [];

  const applyList = () => {
    const { options, columns } = parseOptionList(text, { hasHeader });
    const lookups = columns
      .map((values, index) => ({
        fieldId: targetIds[index],
        locale: i18n.language,
        values,
      }))
      .filter(lookup => lookup.fieldId);
    changeSettings({ options, lookups: supportsLookups ? lookups : undefined });
    onClose();
  };

  return (
    <Dialog
      title={t('options.dialogTitle', { label: field.label })}
      message={t(
        supportsLookups
          ? 'options.dialogLookupMessage'
          : 'options.dialogMessage',
      )}
      width={620}
      onClose={onClose}
      actions={[
        { title: t('common:cancel'), onPress: onClose },
        { title: t('options.apply'), onPress: applyList },
      ]}
    >
      <TextField
        multiline
        label={t('options.list')}
        hint={t('options.count', { count: list.options.length })}
        value={text}
        spellCheck={false}
        inputStyle={styles.list}
        onChangeText={setText}
      />
      <Checkbox
        label={t('options.hasHeader')}
        isChecked={hasHeader}
        onChange={setHasHeader}
      />
      {list.duplicateOptions.length > 0 && (
        <Banner
          tone="warning"
          message={t('options.duplicates', {
            count: list.duplicateOptions.length,
            option: list.duplicateOptions[0],
          })}
        />
      )}
      {list.columns.length > 0 && mappedColumns.length === 0 && (
        <Banner
          tone="warning"
          message={t(
            supportsLookups ? 'lookups.noTargets' : 'lookups.unsupported',
          )}
        />
      )}
      {mappedColumns.map((values, index) => (
        <Select
          key={index}
          label={t('lookups.columnTarget', { number: index + 2 })}
          hint={t('lookups.columnSample', {
            value: values.find(Boolean) ?? '',
          })}
          options={[
            { value: null, label: t('lookups.ignoreColumn') },
            ...targets.map(toFieldOption),
          ]}
          value={targetIds[index] ?? null}
          onChange={fieldId => setTargetIds({ ...targetIds, [index]: fieldId })}
        />
      ))}
    </Dialog>
  );
};

const useStyles = makeStyles(() => ({
  list: { height: 220, whiteSpace: 'pre', tabSize: 12 },
}));

export default OptionListDialog;
