import { useDispatch, useSelector } from 'react-redux';
import ErrorState from '../Components/ErrorState';
import SkeletonList from '../Components/SkeletonList';
import { syncNow } from '../Controllers/sync';
import { AppError } from '../Core/errors';
import { selectSyncState } from '../Redux/selectors';

/** Renders its children once the first sync has finished; until then, its progress or failure. */
const FirstSyncGate = ({ skeletonStyle, children }) => {
  const dispatch = useDispatch();
  const { hasSynced, isSyncing, errorCode } = useSelector(selectSyncState);

  if (hasSynced) {
    return children;
  }
  return errorCode && !isSyncing ? (
    <ErrorState
      error={new AppError(errorCode)}
      onRetry={() => dispatch(syncNow())}
    />
  ) : (
    <SkeletonList rowCount={6} style={skeletonStyle} />
  );
};

export default FirstSyncGate;
