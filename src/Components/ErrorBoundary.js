import { Component } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlatform } from '../Context/PlatformContext';
import ErrorState from './ErrorState';

// React offers error boundaries to class components only.
class RenderErrorCatcher extends Component {
  state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  componentDidCatch(error) {
    this.props.onError(error);
  }

  render() {
    const { children, fallback, title, message, onRetry } = this.props;
    if (!this.state.hasFailed) {
      return children;
    }
    return (
      fallback ?? (
        <ErrorState
          title={title}
          message={message}
          onRetry={onRetry ?? (() => this.setState({ hasFailed: false }))}
        />
      )
    );
  }
}

/** Reports a render error, and shows `fallback` or offers to retry: by `onRetry`, or by rendering again. */
const ErrorBoundary = ({ fallback, onRetry, children }) => {
  const { t } = useTranslation('common');
  const { errorReporter } = usePlatform();

  return (
    <RenderErrorCatcher
      fallback={fallback}
      title={t('crash.title')}
      message={t('crash.message')}
      onRetry={onRetry}
      onError={error => errorReporter.captureError(error)}
    >
      {children}
    </RenderErrorCatcher>
  );
};

export default ErrorBoundary;
