import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Button from '../../Button';
import Sheet from '../../Phone/Sheet';
import TextField from '../../TextField';
import useGuardedChange, { createValueChange } from '../useGuardedChange';

const INPUT_PROPS_BY_PROPERTY = {
  company: { autoCapitalize: 'words' },
  firstName: { autoCapitalize: 'words' },
  lastName: { autoCapitalize: 'words' },
  phone: { inputMode: 'tel' },
  mobile: { inputMode: 'tel' },
  email: { inputMode: 'email', autoCapitalize: 'none' },
  address: { multiline: true },
};

/** Edits the form's copy of a contact. Each keystroke changes the form, so the draft saves it. */
const ContactEditorSheet = ({
  field,
  target,
  contact,
  onPickAnother,
  onClose,
}) => {
  const { t } = useTranslation('fill');
  const { requestChange, dialog } = useGuardedChange();
  const sheetRef = useRef(null);

  const changeProperty = (property, text) =>
    requestChange(createValueChange(target, { ...contact, [property]: text }));

  return (
    <Sheet
      ref={sheetRef}
      title={field.label}
      subtitle={t('contact.copyHint')}
      onClose={onClose}
      footer={
        <>
          {onPickAnother && (
            <Button
              title={t('contact.contactBook')}
              variant="outline"
              style={styles.button}
              onPress={() => sheetRef.current.close(onPickAnother)}
            />
          )}
          <Button
            title={t('common:done')}
            style={styles.button}
            onPress={() => sheetRef.current.close()}
          />
        </>
      }
    >
      {Object.entries(INPUT_PROPS_BY_PROPERTY).map(([property, inputProps]) => (
        <TextField
          key={property}
          label={t(`contact.properties.${property}`)}
          value={contact?.[property] ?? ''}
          onChangeText={text => changeProperty(property, text)}
          autoCorrect={false}
          {...inputProps}
        />
      ))}
      {dialog}
    </Sheet>
  );
};

const styles = StyleSheet.create({ button: { flex: 1 } });

export default ContactEditorSheet;
