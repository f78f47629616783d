import { useTranslation } from 'react-i18next';
import Select from '../../../../Components/Portal/Select';
import { FIELD_TYPES } from '../../../../Core/form';
import useFieldSettings from '../useFieldSettings';
import AnswerInput from './AnswerInput';

const DefaultSettings = ({ field }) => {
  const { t } = useTranslation('editor');
  const { changeSettings, getError } = useFieldSettings(field);
  const { defaultValue } = field;
  const isCheckbox = field.type === 'checkbox';
  const options = [null, ...FIELD_TYPES[field.type].defaultTypes].map(
    value => ({
      value,
      label: t(`defaults.${value ?? 'none'}`, { context: field.type }),
    }),
  );

  const handleTypeChange = type => {
    if (type !== defaultValue?.type) {
      changeSettings({
        defaultValue: type
          ? { type, value: isCheckbox || undefined }
          : undefined,
      });
    }
  };

  return (
    <>
      <Select
        label={t('defaults.label')}
        options={options}
        value={defaultValue?.type ?? null}
        onChange={handleTypeChange}
      />
      {defaultValue?.type === 'fixed' && !isCheckbox && (
        <AnswerInput
          isLabelHidden
          label={t('defaults.value')}
          field={field}
          isMultiple={field.type === 'multipleChoice'}
          value={defaultValue.value}
          error={getError('defaultValue')}
          onChange={value =>
            changeSettings(
              { defaultValue: { type: 'fixed', value } },
              'defaultValue',
            )
          }
        />
      )}
    </>
  );
};

export default DefaultSettings;
