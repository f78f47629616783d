import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import IconButton from '../../../../Components/IconButton';
import ListRow from '../../../../Components/Phone/ListRow';
import ProgressBar from '../../../../Components/ProgressBar';
import StatusPill from '../../../../Components/StatusPill';
import Text from '../../../../Components/Text';
import useFormatters from '../../../../Hooks/useFormatters';
import { makeStyles } from '../../../../Themes';
import { getStateAppearance } from '../../outboxStates';
import OutboxCardFooter from './OutboxCardFooter';

const OutboxCard = ({ item, actions, onOpenMenu }) => {
  const { t } = useTranslation('outbox');
  const { formatRecentDateTime } = useFormatters();
  const styles = useStyles();
  const { icon, tone, labelKey } = getStateAppearance(item);
  const { state, progress } = item;
  const name = item.formName || t('unnamed');
  const details = [
    item.isUnreadable && `${t('common:unreadable')} ${item.id}`,
    item.isCorrection && t('correction'),
    item.title,
    formatRecentDateTime(item.sentAt ?? item.updatedAt),
  ];
  const openItem =
    { draft: actions.editDraft, failed: onOpenMenu }[state] ?? actions.viewItem;

  return (
    <ListRow
      testID="outbox-item"
      position="single"
      icon={icon}
      tone={tone}
      title={name}
      titleColor="text"
      subtitle={details.filter(Boolean).join(' · ')}
      trailing={<StatusPill tone={tone} label={t(labelKey)} />}
      onPress={() => openItem(item)}
      action={
        state === 'draft' && (
          <IconButton
            icon="trash-can-outline"
            label={t('actions.deleteNamedDraft', { name: item.title || name })}
            onPress={() => actions.deleteItem(item)}
          />
        )
      }
      footer={
        state === 'sending' && progress?.totalCount > 0 ? (
          <View style={styles.progress}>
            <ProgressBar
              label={t('states.sending')}
              value={progress.uploadedCount / progress.totalCount}
              style={styles.progressBar}
            />
            <Text variant="captionSmall" color="textSecondary">
              {t('progress', {
                uploadedCount: progress.uploadedCount,
                count: progress.totalCount,
              })}
            </Text>
          </View>
        ) : (
          <OutboxCardFooter item={item} actions={actions} />
        )
      }
    />
  );
};

const useStyles = makeStyles(({ spacing, sizes }) => ({
  progress: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginLeft: sizes.iconCircle + spacing.md,
    padding: spacing.md,
    paddingTop: 0,
  },
  progressBar: { flex: 1 },
}));

export default OutboxCard;
