import { useSelector } from 'react-redux';
import { selectCanManage } from '../../../Redux/selectors';

/** Tells whether the user may review and delete all of `submissions` now. */
const useCanReview = submissions =>
  useSelector(state =>
    submissions.every(({ formId }) =>
      selectCanManage(state, 'submissions', formId),
    ),
  );

export default useCanReview;
