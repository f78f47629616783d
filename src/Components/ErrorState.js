import { useTranslation } from 'react-i18next';
import { isConnectionError } from '../Core/errors';
import useErrorText from '../Hooks/useErrorText';
import EmptyState from './EmptyState';

/** Takes the place of content that failed to load; shows `message` or the text of `error`. */
const ErrorState = ({ error, message, title, onRetry, ...emptyStateProps }) => {
  const { t } = useTranslation('common');
  const getErrorText = useErrorText();
  const isOffline = Boolean(error) && isConnectionError(error);

  return (
    <EmptyState
      icon={isOffline ? 'cloud-off-outline' : 'exclamation-thick'}
      tone={isOffline ? 'neutral' : 'danger'}
      title={title ?? t('loadFailed')}
      message={message ?? getErrorText(error)}
      action={
        onRetry && { title: t('retry'), icon: 'refresh', onPress: onRetry }
      }
      {...emptyStateProps}
    />
  );
};

export default ErrorState;
