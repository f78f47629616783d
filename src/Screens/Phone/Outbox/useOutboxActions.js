import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import { correctSubmission, reopenAsDraft } from '../../../Controllers/drafts';
import { retryOutboxItem } from '../../../Controllers/outbox';
import useToast from '../../../Hooks/useToast';
import useDeleteOutboxItem from '../useDeleteOutboxItem';
import useOpenDraft from '../useOpenDraft';

/** Returns what the user can do with an outbox item. Each function takes the item. */
const useOutboxActions = () => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { showErrorToast } = useToast();
  const openDraft = useOpenDraft();
  const deletion = useDeleteOutboxItem();

  return {
    editDraft: ({ id }) => navigation.navigate('FormFill', { draftId: id }),
    viewItem: ({ id }) =>
      navigation.navigate('SubmissionDetail', { submissionId: id }),
    retryItem: ({ id }) => dispatch(retryOutboxItem(id)).catch(showErrorToast),
    reopenItem: ({ id }) => openDraft.run(reopenAsDraft(id)),
    correctItem: ({ id }) => openDraft.run(correctSubmission(id)),
    deleteItem: deletion.run,
  };
};

export default useOutboxActions;
