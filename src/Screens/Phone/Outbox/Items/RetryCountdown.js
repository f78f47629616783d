import { useTranslation } from 'react-i18next';
import Text from '../../../../Components/Text';
import useNow from '../../../../Hooks/useNow';

const SECOND_MS = 1000;
const SECONDS_PER_MINUTE = 60;

const RetryCountdown = ({ retryAtMs }) => {
  const { t } = useTranslation('outbox');
  const nowMs = useNow(SECOND_MS);
  const seconds = Math.max(Math.ceil((retryAtMs - nowMs) / SECOND_MS), 1);

  return (
    <Text variant="captionStrong" color="primary">
      {seconds < SECONDS_PER_MINUTE
        ? t('retryInSeconds', { seconds })
        : t('retryInMinutes', {
            minutes: Math.ceil(seconds / SECONDS_PER_MINUTE),
          })}
    </Text>
  );
};

export default RetryCountdown;
