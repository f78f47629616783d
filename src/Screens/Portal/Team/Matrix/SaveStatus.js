import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Icon from '../../../../Components/Icon';
import Text from '../../../../Components/Text';
import { makeStyles } from '../../../../Themes';

const APPEARANCES = {
  saving: { icon: 'sync', color: 'textSecondary' },
  saved: { icon: 'check-circle', color: 'success' },
  failed: { icon: 'alert-circle', color: 'danger' },
};

/** Reports the `saveStatus` of usePermissionLevels. */
const SaveStatus = ({ status }) => {
  const { t } = useTranslation('team');
  const styles = useStyles();
  const appearance = APPEARANCES[status];

  return (
    <View role="status" style={styles.row}>
      {appearance && (
        <Icon name={appearance.icon} size={16} color={appearance.color} />
      )}
      <Text variant="caption" color="textSecondary" numberOfLines={1}>
        {appearance && (
          <Text variant="captionStrong" color={appearance.color}>
            {`${t(`rights.status.${status}`)} `}
          </Text>
        )}
        {!status && t('rights.autosaveHint')}
        {status === 'saved' && t('rights.syncHint')}
      </Text>
    </View>
  );
};

const useStyles = makeStyles(({ spacing }) => ({
  row: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.xs,
  },
}));

export default SaveStatus;
