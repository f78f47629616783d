import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useStore } from 'react-redux';
import { saveDraft } from '../../../Controllers/drafts';
import useConfirm from '../../../Hooks/useConfirm';
import useErrorText from '../../../Hooks/useErrorText';
import { selectDraftSaveState } from '../../../Redux/selectors';

const UNWRITTEN_STATUSES = ['saving', 'failed'];

/**
 * Writes pending changes before the screen is left, and asks first if that fails.
 *
 * @returns {() => void} Call it before a navigation that needs no saved draft.
 */
const useUnsavedDraftGuard = (navigation, draftId) => {
  const { t } = useTranslation('fill');
  const dispatch = useDispatch();
  const store = useStore();
  const confirm = useConfirm();
  const getErrorText = useErrorText();
  const isLeaveAllowedRef = useRef(false);

  useEffect(() => {
    const saveOrConfirm = () =>
      dispatch(saveDraft(draftId)).then(
        () => true,
        error =>
          confirm({
            title: t('unsaved.title'),
            message: `${getErrorText(error)} ${t('unsaved.message')}`,
            confirmTitle: t('unsaved.leave'),
            cancelTitle: t('unsaved.stay'),
            isDanger: true,
          }),
      );

    return navigation.addListener('beforeRemove', async event => {
      const { status } = selectDraftSaveState(store.getState(), draftId);
      if (isLeaveAllowedRef.current || !UNWRITTEN_STATUSES.includes(status)) {
        return;
      }
      event.preventDefault();
      if ((await saveOrConfirm()) && !isLeaveAllowedRef.current) {
        isLeaveAllowedRef.current = true;
        navigation.dispatch(event.data.action);
      }
    });
  }, [navigation, draftId, dispatch, store, confirm, getErrorText, t]);

  return () => {
    isLeaveAllowedRef.current = true;
  };
};

export default useUnsavedDraftGuard;
