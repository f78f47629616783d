import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import PromptDialog from '../../../Components/PromptDialog';
import {
  createContactGroup,
  deleteContactGroup,
  renameContactGroup,
} from '../../../Controllers/contacts/contactGroups';
import { MAX_NAME_LENGTH } from '../../../Core/documents/fileNames';
import useAction from '../../../Hooks/useAction';
import useConfirm from '../../../Hooks/useConfirm';
import useRecordName from '../../../Hooks/useRecordName';
import useToast from '../../../Hooks/useToast';

/** Returns the actions on a contact group, and the `dialog` that one of them has opened. */
const useGroupActions = ({ contactsByGroupId, onCreated }) => {
  const { t } = useTranslation('contacts');
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const getName = useRecordName();
  const { showToast } = useToast();
  const [dialog, setDialog] = useState(null);

  const promptForName = props =>
    setDialog(
      <PromptDialog
        label={t('group.name')}
        maxLength={MAX_NAME_LENGTH}
        onClose={() => setDialog(null)}
        {...props}
      />,
    );

  const create = () =>
    promptForName({
      title: t('group.new'),
      submitTitle: t('common:create'),
      onSubmit: async name => {
        const group = await dispatch(createContactGroup(name));
        onCreated(group.id);
      },
    });

  const rename = group =>
    promptForName({
      title: t('group.rename'),
      initialValue: group.name ?? '',
      onSubmit: name => dispatch(renameContactGroup(group, name)),
    });

  const deletion = useAction(
    async group => {
      const name = getName(group);
      const count = contactsByGroupId.get(group.id)?.length ?? 0;
      const isConfirmed = await confirm({
        title: t('delete.namedTitle', { name }),
        message: t('group.deleteMessage', { count }),
        confirmTitle: t('common:delete'),
        isDanger: true,
      });
      if (isConfirmed) {
        await dispatch(deleteContactGroup(group.id));
        showToast(t('group.deleted', { name }));
      }
    },
    { isErrorToasted: true },
  );

  return { create, rename, remove: deletion.run, dialog };
};

export default useGroupActions;
