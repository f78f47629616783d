import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useStore } from 'react-redux';
import { saveDraft } from '../../../Controllers/drafts';
import useConfirm from '../../../Hooks/useConfirm';
import useErrorText from '../../../Hooks/useErrorText';
import useToast from '../../../Hooks/useToast';
import { selectDraftSaveState } from '../../../Redux/selectors';

const UNWRITTEN_STATUSES = ['saving', 'failed'];

/**
 * Writes pending changes before the screen is left, and asks first if that fails.
 * While `isCapturing`, the screen cannot be left, because the photos are not yet in the draft.
 *
 * @returns {() => void} Call it before a navigation that needs no saved draft.
 */
const useUnsavedDraftGuard = (navigation, draftId, { isCapturing }) => {
  const { t } = useTranslation('fill');
  const dispatch = useDispatch();
  const store = useStore();
  const confirm = useConfirm();
  const getErrorText = useErrorText();
  const { showToast } = useToast();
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
      const hasPendingWork = isCapturing || UNWRITTEN_STATUSES.includes(status);
      if (isLeaveAllowedRef.current || !hasPendingWork) {
        return;
      }
      event.preventDefault();
      if (isCapturing) {
        showToast(t('photo.pending'), { isError: true });
        return;
      }
      if ((await saveOrConfirm()) && !isLeaveAllowedRef.current) {
        isLeaveAllowedRef.current = true;
        navigation.dispatch(event.data.action);
      }
    });
  }, [
    navigation,
    draftId,
    isCapturing,
    showToast,
    dispatch,
    store,
    confirm,
    getErrorText,
    t,
  ]);

  return () => {
    isLeaveAllowedRef.current = true;
  };
};

export default useUnsavedDraftGuard;
