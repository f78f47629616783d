import { useTranslation } from 'react-i18next';
import { makeStyles } from '../../Themes';
import IconCircle from '../IconCircle';
import Text from '../Text';
import Touchable from '../Touchable';

/** The dashed target of a file drop (see useFileDrop); a press opens the file picker. */
const DropZone = ({ title, hint, isDragging, onPress, ref, style }) => {
  const { t } = useTranslation('documents');
  const styles = useStyles();

  return (
    <Touchable
      ref={ref}
      onPress={onPress}
      hoverStyle={styles.active}
      style={[styles.zone, isDragging && styles.active, style]}
    >
      <IconCircle
        icon="tray-arrow-up"
        isSolid={isDragging}
        style={styles.icon}
      />
      <Text variant="bodyStrong" align="center">
        {title}{' '}
        <Text variant="bodyStrong" color="primary">
          {t('drop.browse')}
        </Text>
      </Text>
      <Text variant="caption" color="textSecondary" align="center">
        {hint}
      </Text>
    </Touchable>
  );
};

const useStyles = makeStyles(({ colors, spacing, radii, sizes }) => ({
  zone: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: 148,
    padding: spacing.lg,
    borderWidth: sizes.borderWidth,
    borderStyle: 'dashed',
    borderColor: colors.primaryMuted,
    borderRadius: radii.card,
  },
  active: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
  icon: { marginBottom: spacing.xs },
}));

export default DropZone;
