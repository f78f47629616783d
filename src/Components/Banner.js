import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getToneColors, makeStyles, useTheme } from '../Themes';
import Button from './Button';
import Icon from './Icon';
import IconButton from './IconButton';
import Text from './Text';

const TONE_ICONS = {
  primary: 'information',
  neutral: 'information',
  success: 'check-circle',
  warning: 'alert',
  danger: 'alert-circle',
};

/** A tinted notice with an optional `action` ({ title, onPress }). */
const Banner = ({
  tone = 'primary',
  icon = TONE_ICONS[tone],
  title,
  message,
  action,
  onDismiss,
  style,
}) => {
  const { t } = useTranslation('common');
  const { colors } = useTheme();
  const styles = useStyles();
  const { foreground, background } = getToneColors(colors, tone);

  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.banner, { backgroundColor: background }, style]}
    >
      <View style={styles.notice}>
        <Icon name={icon} size={20} style={{ color: foreground }} />
        <View style={styles.texts}>
          {Boolean(title) && (
            <Text variant="bodyStrong" style={{ color: foreground }}>
              {title}
            </Text>
          )}
          {Boolean(message) && <Text variant="bodySmall">{message}</Text>}
        </View>
      </View>
      {action && <Button variant="neutral" size="small" {...action} />}
      {onDismiss && (
        <IconButton
          icon="close"
          size="small"
          label={t('close')}
          onPress={onDismiss}
        />
      )}
    </View>
  );
};

const useStyles = makeStyles(({ spacing, radii }) => ({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.card,
  },
  notice: {
    flexDirection: 'row',
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 200,
    gap: spacing.md,
  },
  texts: { flex: 1, gap: 2 },
}));

export default Banner;
