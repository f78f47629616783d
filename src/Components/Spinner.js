import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { makeStyles, useTheme } from '../Themes';

/** Indeterminate progress; `isFilling` centres a large one in the free space. */
const Spinner = ({ label, color = 'primary', isFilling, style }) => {
  const { t } = useTranslation('common');
  const { colors } = useTheme();
  const styles = useStyles();

  return (
    <ActivityIndicator
      aria-label={label ?? t('loading')}
      color={colors[color]}
      size={isFilling ? 'large' : 'small'}
      style={[isFilling && styles.filling, style]}
    />
  );
};

const useStyles = makeStyles(({ spacing }) => ({
  filling: { flex: 1, padding: spacing.xl },
}));

export default Spinner;
