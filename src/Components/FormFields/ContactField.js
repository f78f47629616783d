import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getDisplayName } from '../../Core/contacts/contact';
import Avatar from '../Avatar';
import { useFormContext } from './FormContext';
import Clearable from './Parts/Clearable';
import ContactEditorSheet from './Parts/ContactEditorSheet';
import ContactPickerSheet from './Parts/ContactPickerSheet';
import FieldFrame from './Parts/FieldFrame';
import ValueBox from './Parts/ValueBox';

/** Holds a copy of a contact, picked from the contact book or typed in. */
const ContactField = props => {
  const { field, state, error, target, onChange } = props;
  const { t } = useTranslation('fill');
  const { contacts } = useFormContext();
  const [openSheet, setOpenSheet] = useState(null);
  const contact = state.answer;
  const title = contact && (getDisplayName(contact) || contact.address);
  const hasContactBook = contacts.length > 0;
  const closeSheet = () => setOpenSheet(null);

  return (
    <FieldFrame {...props}>
      <Clearable
        label={field.label}
        isClearable={Boolean(contact)}
        onClear={() => onChange(undefined)}
      >
        <ValueBox
          label={field.label}
          text={title}
          detail={[contact?.company, contact?.address]
            .filter(text => text && text !== title)
            .join(' · ')}
          placeholder={
            hasContactBook ? t('contact.choose') : t('contact.enter')
          }
          leading={Boolean(title) && <Avatar name={title} variant="solid" />}
          icon={contact ? 'pencil-outline' : 'chevron-down'}
          isInvalid={Boolean(error)}
          onPress={() =>
            setOpenSheet(hasContactBook && !contact ? 'picker' : 'editor')
          }
        />
      </Clearable>
      {openSheet === 'picker' && (
        <ContactPickerSheet
          field={field}
          contacts={contacts}
          onPick={onChange}
          onEnterNew={() => setOpenSheet('editor')}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'editor' && (
        <ContactEditorSheet
          field={field}
          target={target}
          contact={state.value}
          onPickAnother={hasContactBook && (() => setOpenSheet('picker'))}
          onClose={closeSheet}
        />
      )}
    </FieldFrame>
  );
};

export default ContactField;
