import { useDispatch } from 'react-redux';
import { syncNow } from '../../Controllers/sync';
import useAction from '../../Hooks/useAction';

/** Returns the list props that make a pull start a sync. Only that sync shows the spinner. */
const usePullToSync = () => {
  const dispatch = useDispatch();
  const { isPending, run } = useAction(() => dispatch(syncNow()));
  return { refreshing: isPending, onRefresh: run };
};

export default usePullToSync;
