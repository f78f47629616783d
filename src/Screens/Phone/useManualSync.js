import { useDispatch } from 'react-redux';
import { sendOutboxNow } from '../../Controllers/outbox';
import { syncNow } from '../../Controllers/sync';
import useAction from '../../Hooks/useAction';

/** Returns the action behind a pull or a sync button: fetch changes, and send what is queued. */
const useManualSync = () => {
  const dispatch = useDispatch();

  return useAction(
    () => Promise.all([dispatch(syncNow()), dispatch(sendOutboxNow())]),
    { isErrorToasted: true },
  );
};

export default useManualSync;
