import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import useAction from '../../Hooks/useAction';

/** Returns an action whose `run(thunk)` dispatches a thunk that resolves to a draft id, and opens that draft. */
const useOpenDraft = () => {
  const dispatch = useDispatch();
  const navigation = useNavigation();

  return useAction(
    async thunk => {
      try {
        navigation.navigate('FormFill', { draftId: await dispatch(thunk) });
      } catch (error) {
        if (error.code !== 'update_required') {
          throw error;
        }
        navigation.navigate('UpdateRequired');
      }
    },
    { isErrorToasted: true },
  );
};

export default useOpenDraft;
