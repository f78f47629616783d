import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '../../../../Components/Button';
import IconButton from '../../../../Components/IconButton';
import Text from '../../../../Components/Text';
import { makeStyles } from '../../../../Themes';
import useCanReview from '../useCanReview';
import useReviewActions from '../useReviewActions';

const isApprovable = ({ isCurrent, reviewState, errorCode }) =>
  isCurrent && reviewState === 'pending' && !errorCode;

/** Actions for the ticked submissions. Approve skips those not waiting for it. */
const SelectionBar = ({
  submissions,
  onChanged,
  onDeleted,
  onExportReports,
  onClear,
}) => {
  const { t } = useTranslation('submissions');
  const styles = useStyles();
  const canReview = useCanReview(submissions);
  const { approval, deletion } = useReviewActions(onChanged);
  const approvable = submissions.filter(isApprovable);

  const handleApprove = async () => {
    if ((await approval.run(approvable)).isSuccess) {
      onClear();
    }
  };

  return (
    <View style={styles.bar}>
      <Text variant="label" aria-live="polite" style={styles.count}>
        {t('selection.count', { count: submissions.length })}
      </Text>
      {canReview && (
        <Button
          variant="dangerOutline"
          size="small"
          icon="trash-can-outline"
          title={t('common:delete')}
          onPress={() => deletion.run(submissions, onDeleted)}
        />
      )}
      <Button
        variant="neutral"
        size="small"
        icon="tray-arrow-down"
        title={t('selection.reports')}
        onPress={() => onExportReports(submissions)}
      />
      {canReview && approvable.length > 0 && (
        <Button
          size="small"
          icon="check"
          title={t('selection.approve', { count: approvable.length })}
          isLoading={approval.isPending}
          onPress={handleApprove}
        />
      )}
      <IconButton
        icon="close"
        size="small"
        label={t('selection.clear')}
        onPress={onClear}
      />
    </View>
  );
};

const useStyles = makeStyles(({ colors, spacing }) => ({
  // Covers the column titles, so that no row moves when the first is ticked.
  bar: {
    position: 'absolute',
    zIndex: 1,
    top: 0,
    right: 0,
    left: 48,
    height: 41,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    backgroundColor: colors.card,
  },
  count: { flexGrow: 1 },
}));

export default SelectionBar;
