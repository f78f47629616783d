import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import Button from '../../../../Components/Button';
import Menu from '../../../../Components/Portal/Menu';
import PromptDialog from '../../../../Components/PromptDialog';
import { downloadReport } from '../../../../Controllers/export';
import useAction from '../../../../Hooks/useAction';
import { makeStyles } from '../../../../Themes';
import useCanReview from '../useCanReview';
import useReviewActions from '../useReviewActions';

const MAX_COMMENT_LENGTH = 2000;

/** The footer of the drawer: PDF, and for a reviewer return, approve and delete. */
const DrawerActions = ({ submission, onChanged, onDeleted }) => {
  const { t, i18n } = useTranslation('submissions');
  const dispatch = useDispatch();
  const styles = useStyles();
  const [isReturning, setIsReturning] = useState(false);
  const canReview = useCanReview([submission]);
  const { approval, reopening, deletion, returnWithComment } =
    useReviewActions(onChanged);
  const download = useAction(
    () => dispatch(downloadReport(submission, { t, locale: i18n.language })),
    { isErrorToasted: true },
  );
  const { reviewState, isCurrent, errorCode, userName } = submission;
  const canChangeState = canReview && isCurrent;

  return (
    <>
      <View style={styles.leadingActions}>
        <Button
          variant="neutral"
          icon="tray-arrow-down"
          title={t('detail.pdf')}
          isDisabled={Boolean(errorCode)}
          isLoading={download.isPending}
          onPress={download.run}
        />
        {canReview && (
          <Menu
            label={t('detail.more')}
            items={[
              isCurrent &&
                reviewState !== 'pending' && {
                  title: t('review.reopen'),
                  icon: 'eye-outline',
                  onPress: () => reopening.run(submission),
                },
              {
                title: t('common:delete'),
                icon: 'trash-can-outline',
                isDanger: true,
                onPress: () => deletion.run([submission], onDeleted),
              },
            ]}
          />
        )}
      </View>
      {canChangeState && reviewState !== 'returned' && (
        <Button
          variant="outline"
          icon="arrow-u-left-top"
          title={t('review.return')}
          onPress={() => setIsReturning(true)}
        />
      )}
      {canChangeState && reviewState === 'pending' && !errorCode && (
        <Button
          icon="check"
          title={t('review.approve')}
          isLoading={approval.isPending}
          onPress={() => approval.run([submission])}
        />
      )}
      <PromptDialog
        multiline
        isVisible={isReturning}
        title={t('review.returnTitle', { name: userName })}
        label={t('review.comment')}
        submitTitle={t('review.return')}
        maxLength={MAX_COMMENT_LENGTH}
        onSubmit={comment => returnWithComment(submission, comment)}
        onClose={() => setIsReturning(false)}
      />
    </>
  );
};

const useStyles = makeStyles(({ spacing }) => ({
  leadingActions: {
    flexDirection: 'row',
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xs,
  },
}));

export default DrawerActions;
