import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { makeStyles, printColors } from '../../../Themes';

/** The tenant key as a QR code, dark on white in both modes so that every scanner reads it. */
const KeyQrCode = ({ tenantKey, size = 232 }) => {
  const { t } = useTranslation('account');
  const styles = useStyles();

  return (
    <View
      accessible
      role="img"
      aria-label={t('key.qrLabel')}
      style={styles.quietZone}
    >
      <QRCode
        value={tenantKey}
        size={size}
        color={printColors.ink}
        backgroundColor={printColors.paper}
      />
    </View>
  );
};

const useStyles = makeStyles(({ colors, spacing, radii, sizes }) => ({
  quietZone: {
    alignSelf: 'center',
    padding: spacing.xl,
    borderRadius: radii.card,
    borderWidth: sizes.borderWidth,
    borderColor: colors.border,
    backgroundColor: printColors.paper,
  },
}));

export default KeyQrCode;
