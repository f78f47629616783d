import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import ErrorBanner from '../../../Components/ErrorBanner';
import IconButton from '../../../Components/IconButton';
import Text from '../../../Components/Text';
import { usePlatform } from '../../../Context/PlatformContext';
import { makeStyles, useTheme } from '../../../Themes';

const CORNERS_PATH =
  'M2 40V16A14 14 0 0 1 16 2H40M160 2H184A14 14 0 0 1 198 16V40M198 160V184A14 14 0 0 1 184 198H160M40 198H16A14 14 0 0 1 2 184V160';
const MIN_HEIGHT = 240;
const MAX_HEIGHT = 420;

/** The camera picture with a frame, a torch button and the result of the last scan. */
const Viewfinder = ({ isCameraOn, error, onCode, onCameraError }) => {
  const { t } = useTranslation('account');
  const { CodeScanner } = usePlatform().components;
  const { colors } = useTheme();
  const styles = useStyles();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const height = Math.min(
    Math.max(useWindowDimensions().height * 0.4, MIN_HEIGHT),
    MAX_HEIGHT,
  );

  return (
    <View style={[styles.viewfinder, { height }]}>
      {isCameraOn && (
        <CodeScanner
          formats="qr"
          isTorchOn={isTorchOn}
          onCode={onCode}
          onError={onCameraError}
          style={StyleSheet.absoluteFill}
        />
      )}
      <View aria-hidden style={styles.frame}>
        <Svg width={height * 0.62} height={height * 0.62} viewBox="0 0 200 200">
          <Path
            d={CORNERS_PATH}
            fill="none"
            stroke={colors.onInverseSurface}
            strokeWidth={4}
            strokeLinecap="round"
          />
        </Svg>
      </View>
      <View style={styles.caption}>
        {error ? (
          <ErrorBanner error={error} />
        ) : (
          <Text
            variant="label"
            color="onInverseSurface"
            align="center"
            style={styles.hint}
          >
            {t('unlock.holdInFrame')}
          </Text>
        )}
      </View>
      <IconButton
        icon={isTorchOn ? 'flashlight-off' : 'flashlight'}
        label={t(isTorchOn ? 'unlock.torchOff' : 'unlock.torchOn')}
        color="onInverseSurface"
        isDisabled={!isCameraOn}
        onPress={() => setIsTorchOn(!isTorchOn)}
        style={styles.torch}
      />
    </View>
  );
};

const useStyles = makeStyles(({ colors, spacing, radii, sizes }) => ({
  viewfinder: {
    borderRadius: radii.sheet,
    backgroundColor: colors.inverseSurface,
    overflow: 'hidden',
  },
  frame: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingBottom: spacing.xxl,
    pointerEvents: 'none',
  },
  caption: {
    position: 'absolute',
    right: spacing.md,
    bottom: spacing.md,
    left: spacing.md,
    pointerEvents: 'none',
  },
  hint: {
    alignSelf: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.inverseSurface,
  },
  torch: {
    position: 'absolute',
    top: spacing.md,
    right: spacing.md,
    borderRadius: sizes.minTouchTarget / 2,
    backgroundColor: colors.scrim,
  },
}));

export default Viewfinder;
