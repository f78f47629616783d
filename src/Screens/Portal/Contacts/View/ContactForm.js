import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Select from '../../../../Components/Portal/Select';
import TextField from '../../../../Components/TextField';
import {
  CONTACT_KINDS,
  MAX_CONTACT_FIELD_LENGTHS,
} from '../../../../Core/contacts/contact';
import { makeStyles } from '../../../../Themes';

const ContactForm = ({
  values,
  errors,
  groupOptions,
  isEditable,
  onChange,
  onSubmit,
}) => {
  const { t } = useTranslation('contacts');
  const styles = useStyles();

  const renderTextField = (field, inputProps) => (
    <TextField
      label={t(`fields.${field}`)}
      value={values[field]}
      error={
        errors[field] &&
        t(`validation.${errors[field]}`, {
          maxLength: MAX_CONTACT_FIELD_LENGTHS[field],
        })
      }
      readOnly={!isEditable}
      autoComplete="off"
      onChangeText={text => onChange({ [field]: text })}
      onSubmitEditing={isEditable ? onSubmit : undefined}
      style={styles.field}
      {...inputProps}
    />
  );

  return (
    <>
      <View style={styles.row}>
        {renderTextField('firstName')}
        {renderTextField('lastName')}
      </View>
      <View style={styles.row}>
        {renderTextField('company')}
        {renderTextField('email', { inputMode: 'email' })}
      </View>
      <View style={styles.row}>
        {renderTextField('phone', { inputMode: 'tel' })}
        {renderTextField('mobile', { inputMode: 'tel' })}
      </View>
      <View style={styles.row}>
        {renderTextField('address', { multiline: true })}
        {renderTextField('notes', { multiline: true })}
      </View>
      <View style={styles.row}>
        <Select
          label={t('fields.kind')}
          options={CONTACT_KINDS.map(kind => ({
            value: kind,
            label: t(`kinds.${kind}`),
          }))}
          value={values.kind}
          isDisabled={!isEditable}
          onChange={kind => onChange({ kind })}
          style={styles.field}
        />
        {isEditable && (
          <Select
            label={t('fields.group')}
            options={groupOptions}
            value={values.contactGroupId}
            onChange={contactGroupId => onChange({ contactGroupId })}
            style={styles.field}
          />
        )}
      </View>
    </>
  );
};

const useStyles = makeStyles(({ spacing }) => ({
  row: { flexDirection: 'row', gap: spacing.md },
  field: { flex: 1 },
}));

export default ContactForm;
