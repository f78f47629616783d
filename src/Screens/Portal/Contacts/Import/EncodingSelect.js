import { useTranslation } from 'react-i18next';
import Select from '../../../../Components/Portal/Select';
import { IMPORT_ENCODINGS } from '../../../../Core/contacts/import/options';

const EncodingSelect = ({ file, style }) => {
  const { t } = useTranslation('contacts');

  return (
    <Select
      label={t('import.encoding')}
      options={IMPORT_ENCODINGS.map(value => ({
        value,
        label: t(`import.encodings.${value}`),
      }))}
      value={file.encoding}
      onChange={encoding => file.changeOptions({ encoding })}
      style={style}
    />
  );
};

export default EncodingSelect;
