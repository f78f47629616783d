import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import Checkbox from '../../../Components/Checkbox';
import Dialog from '../../../Components/Dialog';
import ErrorState from '../../../Components/ErrorState';
import SkeletonList from '../../../Components/SkeletonList';
import {
  loadGroupAccess,
  shareForm,
} from '../../../Controllers/team/permissions';
import { loadUsers } from '../../../Controllers/team/users';
import useAction from '../../../Hooks/useAction';
import useLoader from '../../../Hooks/useLoader';
import useToast from '../../../Hooks/useToast';
import { makeStyles } from '../../../Themes';
import GroupDialog, { NEW_GROUP } from './View/GroupDialog';
import NoGroups from './View/NoGroups';

const OpenShareFormDialog = ({ formId, onClose }) => {
  const { t } = useTranslation('team');
  const dispatch = useDispatch();
  const styles = useStyles();
  const { showToast } = useToast();
  const [selectedIds, setSelectedIds] = useState([]);
  const [isCreatingGroup, setIsCreatingGroup] = useState(false);
  const { data, error, isLoading, reload } = useLoader(
    useCallback(
      () =>
        Promise.all([
          dispatch(loadGroupAccess('form', [formId])),
          dispatch(loadUsers()),
        ]),
      [dispatch, formId],
    ),
  );
  const [groups, users] = data ?? [];

  const sharing = useAction(async () => {
    await dispatch(shareForm(formId, selectedIds));
    onClose();
    showToast(t('share.done', { count: selectedIds.length }));
  });

  const setSelected = (groupId, isSelected) =>
    setSelectedIds(ids =>
      isSelected ? [...ids, groupId] : ids.filter(id => id !== groupId),
    );

  const handleGroupCreated = group => {
    setSelected(group.id, true);
    return reload();
  };

  if (isCreatingGroup) {
    return (
      <GroupDialog
        group={NEW_GROUP}
        users={users}
        onSaved={handleGroupCreated}
        onClose={() => setIsCreatingGroup(false)}
      />
    );
  }
  return (
    <Dialog
      title={t('share.title')}
      message={t('share.message')}
      width={480}
      error={sharing.error}
      onClose={onClose}
      actions={[
        { title: t('share.later'), onPress: onClose },
        {
          title: t('share.submit'),
          isDisabled: selectedIds.length === 0,
          isLoading: sharing.isPending,
          onPress: sharing.run,
        },
      ]}
    >
      {isLoading && <SkeletonList isPlain rowCount={3} />}
      {error && <ErrorState isCompact error={error} onRetry={reload} />}
      {!error && groups?.length === 0 && (
        <NoGroups isCompact onCreate={() => setIsCreatingGroup(true)} />
      )}
      {groups?.length > 0 && (
        <View role="group" aria-label={t('tabs.groups')} style={styles.groups}>
          {groups.map(group => (
            <Checkbox
              key={group.id}
              label={group.name}
              description={
                group.hasAccess
                  ? t('share.alreadyShared')
                  : t('groups.userCount', { count: group.memberIds.length })
              }
              isChecked={group.hasAccess || selectedIds.includes(group.id)}
              isDisabled={group.hasAccess}
              onChange={isChecked => setSelected(group.id, isChecked)}
            />
          ))}
        </View>
      )}
    </Dialog>
  );
};

/** Lets an admin choose the groups that may use a form, and create the first group if there is none. */
const ShareFormDialog = ({ isVisible = true, ...props }) =>
  isVisible ? <OpenShareFormDialog {...props} /> : null;

const useStyles = makeStyles(({ spacing }) => ({
  groups: { gap: spacing.md },
}));

export default ShareFormDialog;
