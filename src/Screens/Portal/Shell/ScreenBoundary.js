import { Suspense } from 'react';
import { useSelector } from 'react-redux';
import ErrorBoundary from '../../../Components/ErrorBoundary';
import ErrorState from '../../../Components/ErrorState';
import Spinner from '../../../Components/Spinner';
import { AppError } from '../../../Core/errors';
import { selectIsOnline } from '../../../Redux/selectors';

// Only a reload recovers from a script that failed to load, as after a deployment.
const reloadPage = () => window.location.reload();

/** Shows a spinner while a lazy screen loads, and contains its errors. */
const ScreenBoundary = ({ children }) => {
  const isOnline = useSelector(selectIsOnline);
  // Offline, a reload would replace the portal with the browser's error page.
  const fallback = isOnline ? undefined : (
    <ErrorState error={new AppError('no_connection')} />
  );

  return (
    <ErrorBoundary fallback={fallback} onRetry={reloadPage}>
      <Suspense fallback={<Spinner isFilling />}>{children}</Suspense>
    </ErrorBoundary>
  );
};

export default ScreenBoundary;
