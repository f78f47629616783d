import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import {
  approveSubmissions,
  deleteSubmissions,
  reopenReview,
  returnSubmission,
} from '../../../Controllers/submissions/review';
import useAction from '../../../Hooks/useAction';
import useConfirm from '../../../Hooks/useConfirm';
import useToast from '../../../Hooks/useToast';

const TOAST_ERRORS = { isErrorToasted: true };

/**
 * The review actions of the drawer and of the selection bar. `refresh` also
 * runs after a refusal, which usually means that a colleague was faster.
 */
const useReviewActions = refresh => {
  const { t } = useTranslation('submissions');
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const { showToast } = useToast();

  const applyChange = async (thunk, message) => {
    try {
      await dispatch(thunk);
      showToast(message);
    } finally {
      refresh();
    }
  };

  const approval = useAction(
    submissions =>
      applyChange(
        approveSubmissions(submissions),
        t('review.approvedToast', { count: submissions.length }),
      ),
    TOAST_ERRORS,
  );

  const reopening = useAction(
    submission =>
      applyChange(reopenReview(submission), t('review.reopenedToast')),
    TOAST_ERRORS,
  );

  const deletion = useAction(async (submissions, onDeleted) => {
    const count = submissions.length;
    const isConfirmed = await confirm({
      title: t('review.deleteTitle', { count }),
      message: t('review.deleteMessage', { count }),
      confirmTitle: t('common:delete'),
      isDanger: true,
    });
    if (isConfirmed) {
      const message = t('review.deletedToast', { count });
      await applyChange(deleteSubmissions(submissions), message);
      onDeleted(submissions.map(({ id }) => id));
    }
  }, TOAST_ERRORS);

  const returnWithComment = (submission, comment) =>
    applyChange(
      returnSubmission(submission, comment),
      t('review.returnedToast', { name: submission.userName }),
    );

  return { approval, reopening, deletion, returnWithComment };
};

export default useReviewActions;
