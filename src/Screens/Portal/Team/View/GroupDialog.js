import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import Dialog from '../../../../Components/Dialog';
import Select from '../../../../Components/Portal/Select';
import TextField from '../../../../Components/TextField';
import { saveGroup } from '../../../../Controllers/team/groups';
import { MAX_NAME_LENGTH } from '../../../../Core/credentials';
import useAction from '../../../../Hooks/useAction';
import useDiscardConfirmation from '../../../../Hooks/useDiscardConfirmation';
import useErrorText from '../../../../Hooks/useErrorText';

export const NEW_GROUP = { name: '', memberIds: [] };

/** Edits the name and members of `group`, or creates one from NEW_GROUP. Calls `onSaved(storedGroup)`. */
const GroupDialog = ({ group, users, onSaved, onClose }) => {
  const { t } = useTranslation('team');
  const dispatch = useDispatch();
  const getErrorText = useErrorText();
  const [name, setName] = useState(group.name);
  const [memberIds, setMemberIds] = useState(group.memberIds);
  const [isValidated, setIsValidated] = useState(false);
  const confirmDiscard = useDiscardConfirmation(
    name !== group.name || memberIds !== group.memberIds,
  );
  const userOptions = useMemo(
    () =>
      users.map(user => ({
        value: user.id,
        label: user.displayName,
        description: user.email,
      })),
    [users],
  );

  const saving = useAction(async () => {
    setIsValidated(true);
    if (name.trim()) {
      await onSaved(await dispatch(saveGroup({ ...group, name, memberIds })));
      onClose();
    }
  });
  const isNameTaken = saving.error?.code === 'name_taken';
  const blankNameError =
    isValidated && !name.trim() ? t('account:validation.required') : null;

  const handleNameChange = text => {
    setName(text);
    saving.clearError();
  };

  return (
    <Dialog
      title={t(group.id ? 'groups.edit' : 'groups.create')}
      message={t('groups.message')}
      width={480}
      error={isNameTaken ? null : saving.error}
      onClose={() => confirmDiscard(onClose)}
      actions={[
        { title: t('common:cancel'), onPress: onClose },
        {
          title: t(group.id ? 'common:save' : 'groups.submit'),
          isLoading: saving.isPending,
          onPress: saving.run,
        },
      ]}
    >
      <TextField
        label={t('groups.name')}
        placeholder={t('groups.namePlaceholder')}
        maxLength={MAX_NAME_LENGTH}
        value={name}
        onChangeText={handleNameChange}
        onSubmitEditing={saving.run}
        error={isNameTaken ? getErrorText(saving.error) : blankNameError}
      />
      <Select
        isMultiple
        label={t('groups.members')}
        placeholder={t('groups.noMembers')}
        hint={t('groups.userCount', { count: memberIds.length })}
        options={userOptions}
        value={memberIds}
        onChange={setMemberIds}
      />
    </Dialog>
  );
};

export default GroupDialog;
