import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import StatusPill from '../../../../Components/StatusPill';
import { makeStyles } from '../../../../Themes';

const FieldBadges = ({ field, isTitle }) => {
  const { t } = useTranslation('editor');
  const styles = useStyles();

  return (
    <View style={styles.badges}>
      {isTitle && <StatusPill tone="primary" label={t('badges.title')} />}
      {field.isInternal && (
        <StatusPill icon="eye-off-outline" label={t('badges.internal')} />
      )}
      {Boolean(field.visibleIf || field.requiredIf) && (
        <StatusPill
          tone="warning"
          icon="source-branch"
          label={t('badges.conditional')}
        />
      )}
    </View>
  );
};

const useStyles = makeStyles(({ spacing }) => ({
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    gap: spacing.xs,
  },
}));

export default FieldBadges;
