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
    const { children, title, message, onRetry } = this.props;
    if (!this.state.hasFailed) {
      return children;
    }
    return (
      <ErrorState
        title={title}
        message={message}
        onRetry={onRetry ?? (() => this.setState({ hasFailed: false }))}
      />
    );
  }
}

/** Reports a render error and offers to retry: by `onRetry`, or by rendering again. */
const ErrorBoundary = ({ onRetry, children }) => {
  const { t } = useTranslation('common');
  const { errorReporter } = usePlatform();

  return (
    <RenderErrorCatcher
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
