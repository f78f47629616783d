import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { deleteOutboxItem } from '../../Controllers/drafts';
import useAction from '../../Hooks/useAction';
import useConfirm from '../../Hooks/useConfirm';

/** Returns an action whose `run({ id, state, formName, title })` asks, deletes, and then calls `onDeleted`. */
const useDeleteOutboxItem = onDeleted => {
  const { t } = useTranslation('outbox');
  const dispatch = useDispatch();
  const confirm = useConfirm();

  return useAction(
    async ({ id, state, formName, title }) => {
      const isConfirmed = await confirm({
        title: t(
          state === 'draft' ? 'delete.draftTitle' : 'delete.failedTitle',
        ),
        message: t('delete.message', {
          name: [formName, title].filter(Boolean).join(', ') || t('unnamed'),
        }),
        confirmTitle: t('common:delete'),
        isDanger: true,
      });
      if (isConfirmed) {
        await dispatch(deleteOutboxItem(id));
        onDeleted?.();
      }
    },
    { isErrorToasted: true },
  );
};

export default useDeleteOutboxItem;
