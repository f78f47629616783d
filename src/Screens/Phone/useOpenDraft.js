import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import useAction from '../../Hooks/useAction';

/** Returns an action whose `run(thunk)` dispatches a thunk that resolves to a draft id, and opens that draft. */
const useOpenDraft = () => {
  const dispatch = useDispatch();
  const navigation = useNavigation();

  return useAction(
    async thunk =>
      navigation.navigate('FormFill', { draftId: await dispatch(thunk) }),
    { isErrorToasted: true },
  );
};

export default useOpenDraft;
