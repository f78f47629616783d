import { Suspense } from 'react';
import ErrorBoundary from '../../../Components/ErrorBoundary';
import Spinner from '../../../Components/Spinner';

// Only a reload recovers from a script that failed to load, as after a deployment.
const reloadPage = () => window.location.reload();

/** Shows a spinner while a lazy screen loads, and contains its errors. */
const ScreenBoundary = ({ children }) => (
  <ErrorBoundary onRetry={reloadPage}>
    <Suspense fallback={<Spinner isFilling />}>{children}</Suspense>
  </ErrorBoundary>
);

export default ScreenBoundary;
