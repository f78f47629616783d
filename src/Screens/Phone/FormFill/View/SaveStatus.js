import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import Icon from '../../../../Components/Icon';
import Text from '../../../../Components/Text';
import { selectDraftSaveState } from '../../../../Redux/selectors';
import { makeStyles } from '../../../../Themes';

const APPEARANCES = {
  saving: { icon: 'progress-check', color: 'textSecondary' },
  saved: { icon: 'check-circle', color: 'success' },
  failed: { icon: 'alert-circle', color: 'danger' },
};

const SaveStatus = ({ draftId }) => {
  const { t } = useTranslation('fill');
  const styles = useStyles();
  const status = useSelector(
    state => selectDraftSaveState(state, draftId).status,
  );

  if (status === 'unsaved') {
    return null;
  }
  const { icon, color } = APPEARANCES[status];
  return (
    <View style={styles.status}>
      <Icon name={icon} size={16} color={color} />
      <Text variant="captionStrong" color={color}>
        {t(`saveStatus.${status}`)}
      </Text>
    </View>
  );
};

const useStyles = makeStyles(({ spacing }) => ({
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
}));

export default SaveStatus;
