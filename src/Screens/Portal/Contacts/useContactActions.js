import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import MoveDialog from '../../../Components/Portal/MoveDialog';
import {
  deleteContacts,
  moveContacts,
} from '../../../Controllers/contacts/contacts';
import { exportContacts } from '../../../Controllers/contacts/exportContacts';
import useAction from '../../../Hooks/useAction';
import useConfirm from '../../../Hooks/useConfirm';
import useContactName from '../../../Hooks/useContactName';
import useToast from '../../../Hooks/useToast';

const listIds = contacts => contacts.map(contact => contact.id);

/** Returns the actions on a list of contacts, and the `dialog` that one of them has opened. */
const useContactActions = ({ title, groupOptions, onChanged }) => {
  const { t, i18n } = useTranslation('contacts');
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const getContactName = useContactName();
  const { showToast, showErrorToast } = useToast();
  const [dialog, setDialog] = useState(null);

  const move = contacts => {
    const count = contacts.length;
    const isDestination = ({ value }) =>
      contacts.some(contact => contact.contactGroupId !== value);
    setDialog(
      <MoveDialog
        title={t('move.title', { count })}
        message={t('move.message')}
        label={t('fields.group')}
        options={groupOptions.filter(isDestination)}
        onMove={async groupId => {
          await dispatch(moveContacts(listIds(contacts), groupId));
          showToast(t('move.done', { count }));
          onChanged();
        }}
        onClose={() => setDialog(null)}
      />,
    );
  };

  const deletion = useAction(
    async contacts => {
      const count = contacts.length;
      const isConfirmed = await confirm({
        title:
          count === 1
            ? t('delete.namedTitle', { name: getContactName(contacts[0]) })
            : t('delete.title', { count }),
        message: t('delete.message', { count }),
        confirmTitle: t('common:delete'),
        isDanger: true,
      });
      if (isConfirmed) {
        await dispatch(deleteContacts(listIds(contacts)));
        showToast(t('delete.done', { count }));
        onChanged();
      }
    },
    { isErrorToasted: true },
  );

  const csvExport = useAction(
    async contacts => {
      const count = await dispatch(
        exportContacts({ contacts, title, language: i18n.language, t }),
      );
      if (count > 0) {
        showErrorToast(t('export.unreadable', { count }));
      }
    },
    { isErrorToasted: true },
  );

  return { move, remove: deletion.run, exportCsv: csvExport.run, dialog };
};

export default useContactActions;
