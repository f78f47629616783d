import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import Menu from '../../../../Components/Portal/Menu';
import {
  archiveForm,
  deleteForm,
  restoreForm,
} from '../../../../Controllers/forms';
import useAction from '../../../../Hooks/useAction';
import useConfirm from '../../../../Hooks/useConfirm';
import useToast from '../../../../Hooks/useToast';
import {
  selectHasPermission,
  selectIsAdmin,
  selectIsTrialEnded,
} from '../../../../Redux/selectors';

const FormMenu = ({
  form,
  name,
  onEdit,
  onShowSubmissions,
  onShare,
  onDuplicate,
}) => {
  const { t } = useTranslation('editor');
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const { showToast } = useToast();
  const isAdmin = useSelector(selectIsAdmin);
  const isDisabled = useSelector(selectIsTrialEnded);
  const canReadSubmissions = useSelector(state =>
    selectHasPermission(state, 'submissions', form.id, 'read'),
  );
  const isArchived = form.status === 'archived';
  const hasVersion = form.version > 0;

  const { run } = useAction(
    async (actionName, createThunk, { isConfirmed, isDanger }) => {
      const isAccepted =
        !isConfirmed ||
        (await confirm({
          title: t(`list.${actionName}.question`, { name }),
          message: t(`list.${actionName}.message`),
          confirmTitle: t(`list.${actionName}.action`),
          isDanger,
        }));
      if (isAccepted) {
        await dispatch(createThunk(form.id));
        showToast(t(`list.${actionName}.done`, { name }));
      }
    },
    { isErrorToasted: true },
  );

  const createItem = (actionName, icon, createThunk, options = {}) => ({
    title: t(`list.${actionName}.action`),
    icon,
    isDisabled,
    isDanger: options.isDanger,
    onPress: () => run(actionName, createThunk, options),
  });

  return (
    <Menu
      label={t('common:moreActions', { name })}
      items={[
        { title: t('common:edit'), icon: 'pencil-outline', onPress: onEdit },
        hasVersion &&
          canReadSubmissions && {
            title: t('list.showSubmissions'),
            icon: 'inbox-arrow-down-outline',
            onPress: onShowSubmissions,
          },
        isAdmin &&
          form.status === 'published' && {
            title: t('list.share'),
            icon: 'account-multiple-plus-outline',
            isDisabled,
            onPress: onShare,
          },
        isAdmin && {
          title: t('common:duplicate'),
          icon: 'content-copy',
          isDisabled,
          onPress: onDuplicate,
        },
        isArchived
          ? createItem('restore', 'archive-arrow-up-outline', restoreForm)
          : createItem('archive', 'archive-outline', archiveForm, {
              isConfirmed: hasVersion,
            }),
        !hasVersion &&
          createItem('delete', 'trash-can-outline', deleteForm, {
            isConfirmed: true,
            isDanger: true,
          }),
      ]}
    />
  );
};

export default FormMenu;
