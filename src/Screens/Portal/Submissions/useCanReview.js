import { useSelector } from 'react-redux';
import {
  selectHasPermission,
  selectIsTrialEnded,
} from '../../../Redux/selectors';

/** Tells whether the user may review and delete all of `submissions` now. */
const useCanReview = submissions =>
  useSelector(
    state =>
      !selectIsTrialEnded(state) &&
      submissions.every(({ formId }) =>
        selectHasPermission(state, 'submissions', formId, 'manage'),
      ),
  );

export default useCanReview;
