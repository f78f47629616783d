import { useTranslation } from 'react-i18next';
import Text from '../../../../Components/Text';

/** A field's label on one line, with an asterisk if it is always required. */
const FieldLabel = ({ field, ...textProps }) => {
  const { t } = useTranslation('editor');

  return (
    <Text variant="bodyStrong" numberOfLines={1} {...textProps}>
      {field.label.trim() || t('untitled')}
      {field.required && (
        <Text variant="label" color="danger" aria-hidden>
          {' *'}
        </Text>
      )}
    </Text>
  );
};

export default FieldLabel;
