import { useCallback } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { loadSubmissionCounts } from '../../../Controllers/submissions/load';
import useLoader from '../../../Hooks/useLoader';
import { selectNotificationCount } from '../../../Redux/selectors';

/** Returns how many submissions wait for review, or 0 while that is unknown. */
const useReviewCount = () => {
  const dispatch = useDispatch();
  const loadCounts = useCallback(
    () => dispatch(loadSubmissionCounts({ reviewState: 'pending' })),
    [dispatch],
  );
  const { data } = useLoader(loadCounts, useSelector(selectNotificationCount));
  return data?.pendingCount ?? 0;
};

export default useReviewCount;
