import { useDispatch } from 'react-redux';
import { runInBackground } from '../../Controllers/background';
import { sendOutboxNow } from '../../Controllers/outbox';
import { syncNow } from '../../Controllers/sync';
import useAction from '../../Hooks/useAction';

/** Returns the action behind a pull or a sync button: fetch changes, and send what is queued. */
const useManualSync = () => {
  const dispatch = useDispatch();

  return useAction(() => {
    // An upload can take minutes, and shows its own progress.
    dispatch(runInBackground(sendOutboxNow()));
    return dispatch(syncNow());
  });
};

export default useManualSync;
