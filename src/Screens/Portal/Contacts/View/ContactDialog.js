import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import Banner from '../../../../Components/Banner';
import Dialog from '../../../../Components/Dialog';
import { usePlatform } from '../../../../Context/PlatformContext';
import {
  createContacts,
  updateContact,
} from '../../../../Controllers/contacts/contacts';
import {
  createContactPayload,
  trimContact,
  validateContact,
} from '../../../../Core/contacts/contact';
import { createId } from '../../../../Core/crypto';
import useAction from '../../../../Hooks/useAction';
import useDiscardConfirmation from '../../../../Hooks/useDiscardConfirmation';
import useLeaveGuard from '../../../../Hooks/useLeaveGuard';
import useToast from '../../../../Hooks/useToast';
import { selectRecord } from '../../../../Redux/selectors';
import ContactForm from './ContactForm';

/** Creates a contact, edits `contact`, or shows it to a user who may not edit it. */
const ContactDialog = ({
  contact,
  groupOptions,
  defaultGroupId,
  onReload,
  onClose,
}) => {
  const { t } = useTranslation('contacts');
  const dispatch = useDispatch();
  const platform = usePlatform();
  const { showToast } = useToast();
  const [id] = useState(() => contact?.id ?? createId(platform.crypto));
  const [initialValues] = useState(() => ({
    ...createContactPayload(contact?.payload),
    contactGroupId: contact?.contactGroupId ?? defaultGroupId,
  }));
  const [values, setValues] = useState(initialValues);
  const [isValidated, setIsValidated] = useState(false);
  const latestContact = useSelector(state =>
    selectRecord(state, 'contact', id),
  );

  const { contactGroupId, ...enteredPayload } = values;
  const payload = trimContact(enteredPayload);
  const errors = validateContact(payload);
  const isEditable = groupOptions.some(
    option => option.value === contactGroupId,
  );
  const isChanged = !shallowEqual(values, initialValues);
  useLeaveGuard(isChanged);

  // A first attempt whose response was lost may have created the contact already.
  const storedContact = contact ?? latestContact;
  const save = useAction(async () => {
    setIsValidated(true);
    if (Object.keys(errors).length === 0) {
      await dispatch(
        storedContact
          ? updateContact(storedContact, { payload, contactGroupId })
          : createContacts({ contactGroupId, contacts: [{ id, payload }] }),
      );
      showToast(t('editor.saved'));
      onClose();
    }
  });

  const confirmDiscard = useDiscardConfirmation(isChanged);
  const close = () => confirmDiscard(onClose);

  const isOutdated =
    !save.isPending && latestContact?.revision > contact?.revision;
  const editableTitle = t(contact ? 'editor.edit' : 'editor.new');
  const editActions = [
    { title: t('common:cancel'), onPress: close },
    { title: t('common:save'), onPress: save.run, isLoading: save.isPending },
  ];

  return (
    <Dialog
      title={isEditable ? editableTitle : t('detail.title')}
      width={600}
      error={save.error}
      onClose={close}
      actions={
        isEditable
          ? editActions
          : [{ title: t('common:close'), onPress: close }]
      }
    >
      {isOutdated && (
        <Banner
          tone="warning"
          message={t('editor.outdated')}
          action={{
            title: t('editor.reload'),
            onPress: () => onReload(latestContact),
          }}
        />
      )}
      {contact?.isUnreadable && (
        <Banner tone="danger" message={t('detail.unreadable', { id })} />
      )}
      <ContactForm
        values={values}
        errors={isValidated ? errors : {}}
        groupOptions={groupOptions}
        isEditable={isEditable}
        onChange={changes => setValues(current => ({ ...current, ...changes }))}
        onSubmit={save.run}
      />
    </Dialog>
  );
};

export default ContactDialog;
