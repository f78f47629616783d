import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import Button from '../../../../Components/Button';
import Text from '../../../../Components/Text';
import useErrorText from '../../../../Hooks/useErrorText';
import {
  selectIsOnline,
  selectIsSessionExpired,
  selectTenant,
} from '../../../../Redux/selectors';
import { makeStyles } from '../../../../Themes';
import RetryCountdown from './RetryCountdown';

/** Says why an item is not finished, and offers the next step. */
const OutboxCardFooter = ({ item, actions }) => {
  const { t } = useTranslation('outbox');
  const getErrorText = useErrorText();
  const styles = useStyles();
  const isOnline = useSelector(selectIsOnline);
  const isSessionExpired = useSelector(selectIsSessionExpired);
  const { operatorContact } = useSelector(selectTenant);
  const { state, errorCode, nextRetryAt, review } = item;
  const cause =
    errorCode &&
    getErrorText({ code: errorCode, details: { operatorContact } });

  const renderFooter = (message, buttonProps) => (
    <View style={styles.footer}>
      <View style={styles.message}>{message}</View>
      {buttonProps && <Button variant="text" {...buttonProps} />}
    </View>
  );
  const retryButton = {
    title: t('common:retry'),
    icon: 'refresh',
    onPress: () => actions.retryItem(item),
  };

  if (state === 'failed') {
    return renderFooter(
      <Text variant="captionStrong" color="danger">
        {cause}
      </Text>,
      retryButton,
    );
  }
  if (state === 'returned') {
    return renderFooter(
      <Text variant="caption" style={styles.comment}>
        <Text variant="captionStrong" color="warning">
          {`${review.reviewerName ?? t('office')}: `}
        </Text>
        {review.comment}
      </Text>,
      {
        title: t('actions.correct'),
        icon: 'pencil-outline',
        onPress: () => actions.correctItem(item),
      },
    );
  }
  if (state === 'draft' && cause) {
    return renderFooter(
      <Text variant="captionStrong" color="warning">
        {cause}
      </Text>,
    );
  }
  if (state !== 'queued') {
    return null;
  }
  if (!isOnline || isSessionExpired) {
    return renderFooter(
      <Text variant="captionStrong" color="primary">
        {isOnline ? t('waitingForSignIn') : t('waitingForConnection')}
      </Text>,
    );
  }
  return cause
    ? renderFooter(
        <>
          <Text variant="caption" color="textSecondary">
            {cause}
          </Text>
          {nextRetryAt !== null && <RetryCountdown retryAtMs={nextRetryAt} />}
        </>,
        retryButton,
      )
    : null;
};

const useStyles = makeStyles(({ colors, spacing, radii, sizes }) => ({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.xs,
    marginLeft: sizes.iconCircle + 2 * spacing.md,
    marginRight: spacing.sm,
    borderTopWidth: sizes.borderWidth,
    borderTopColor: colors.border,
  },
  message: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 140,
    gap: 2,
    paddingVertical: spacing.sm,
  },
  comment: {
    padding: spacing.sm,
    borderRadius: radii.input,
    overflow: 'hidden',
    backgroundColor: colors.warningTint,
  },
}));

export default OutboxCardFooter;
