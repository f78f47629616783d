import useErrorText from '../Hooks/useErrorText';
import Banner from './Banner';

/** The translated text of `error` in a red banner; renders nothing without one. */
const ErrorBanner = ({ error, ...bannerProps }) => {
  const getErrorText = useErrorText();
  return error ? (
    <Banner tone="danger" message={getErrorText(error)} {...bannerProps} />
  ) : null;
};

export default ErrorBanner;
