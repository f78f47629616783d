import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePlatform } from '../../../Context/PlatformContext';
import useModalDismissal from '../../../Hooks/useModalDismissal';
import { makeStyles } from '../../../Themes';
import Overlay from '../../Phone/Overlay';
import Screen from '../../Phone/Screen';
import Text from '../../Text';

const ScannerOverlay = ({ title, onCode, onError, onClose }) => {
  const { t } = useTranslation('fill');
  const { CodeScanner } = usePlatform().components;
  const styles = useStyles();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const { dismissModal, modalProps } = useModalDismissal();

  return (
    <Overlay label={title} onRequestClose={onClose} {...modalProps}>
      <Screen
        title={title}
        onBack={onClose}
        isFullWidth
        actions={[
          {
            icon: isTorchOn ? 'flashlight-off' : 'flashlight',
            label: isTorchOn ? t('barcode.torchOff') : t('barcode.torchOn'),
            onPress: () => setIsTorchOn(!isTorchOn),
          },
        ]}
      >
        <CodeScanner
          formats="all"
          isTorchOn={isTorchOn}
          onCode={code => dismissModal(() => onCode(code))}
          onError={onError}
          style={styles.scanner}
        />
        <View style={styles.guide}>
          <View style={styles.frame} />
          <Text variant="label" color="onInverseSurface" style={styles.hint}>
            {t('barcode.hint')}
          </Text>
        </View>
      </Screen>
    </Overlay>
  );
};

const useStyles = makeStyles(({ colors, spacing, radii }) => ({
  scanner: { flex: 1, backgroundColor: colors.inverseSurface },
  guide: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    padding: spacing.xl,
    pointerEvents: 'none',
  },
  frame: {
    width: 264,
    height: 176,
    borderWidth: 3,
    borderRadius: radii.sheet,
    borderColor: colors.onInverseSurface,
  },
  hint: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
    overflow: 'hidden',
    backgroundColor: colors.inverseSurface,
  },
}));

export default ScannerOverlay;
