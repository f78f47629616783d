import { useTranslation } from 'react-i18next';
import Select from '../../../../Components/Portal/Select';
import { findField } from '../../../../Core/form';
import { useEditor } from '../EditorContext';
import useFieldSettings from '../useFieldSettings';
import { listLookupTargets, toFieldOption } from './fieldOptions';

/** Chooses the fields that picking an option fills. A long list gets its values by pasting. */
const LookupSettings = ({ field, table }) => {
  const { t, i18n } = useTranslation('editor');
  const { schema } = useEditor();
  const { changeSettings, getError } = useFieldSettings(field);
  const { options, lookups = [] } = field;
  const targets = listLookupTargets(schema, table);
  const targetIds = lookups.map(lookup => lookup.fieldId);
  const deletedTargetOptions = targetIds
    .filter(id => !findField(targets, id))
    .map(value => ({ value, label: t('lookups.deletedField') }));
  const targetOptions = [
    ...targets.map(toFieldOption),
    ...deletedTargetOptions,
  ];

  const getLookup = fieldId =>
    lookups.find(lookup => lookup.fieldId === fieldId) ?? {
      fieldId,
      locale: i18n.language,
      values: options.map(() => ''),
    };

  if (targetOptions.length === 0) {
    return null;
  }
  return (
    <Select
      isMultiple
      label={t('lookups.title')}
      hint={t('lookups.hint')}
      placeholder={t('lookups.none')}
      options={targetOptions}
      value={targetIds}
      error={getError('lookups')}
      onChange={fieldIds =>
        changeSettings({ lookups: fieldIds.map(getLookup) })
      }
    />
  );
};

export default LookupSettings;
