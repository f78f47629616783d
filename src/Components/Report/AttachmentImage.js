import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import useLoader from '../../Hooks/useLoader';
import { makeStyles } from '../../Themes';
import Dialog from '../Dialog';
import Icon from '../Icon';
import Text from '../Text';
import Touchable from '../Touchable';

const ENLARGED_DIALOG_WIDTH = 960;
const ENLARGED_MAX_HEIGHT = 620;

/** A photo or signature that loads itself; a press enlarges it or retries. */
const AttachmentImage = ({
  attachment: { blobId, mime, sizeBytes, width, height },
  label,
  resizeMode,
  loadAttachmentUri,
  style,
}) => {
  const { t } = useTranslation('report');
  const styles = useStyles();
  const [isEnlarged, setIsEnlarged] = useState(false);
  const loadUri = useCallback(
    () => loadAttachmentUri({ blobId, mime, sizeBytes }),
    [loadAttachmentUri, blobId, mime, sizeBytes],
  );
  const { data: uri, error, reload } = useLoader(loadUri);

  if (error) {
    return (
      <Touchable onPress={reload} style={[styles.frame, styles.failure, style]}>
        <Icon name="image-broken-variant" />
        <Text variant="caption" color="textSecondary" align="center">
          {t('imageFailed')}
        </Text>
      </Touchable>
    );
  }
  if (!uri) {
    return <View style={[styles.frame, styles.placeholder, style]} />;
  }
  return (
    <>
      <Touchable
        aria-label={t('enlarge', { label })}
        onPress={() => setIsEnlarged(true)}
        style={[styles.frame, style]}
      >
        <Image
          aria-label={label}
          source={{ uri }}
          resizeMode={resizeMode}
          style={[styles.paper, styles.thumbnail]}
        />
      </Touchable>
      <Dialog
        isVisible={isEnlarged}
        title={label}
        width={ENLARGED_DIALOG_WIDTH}
        onClose={() => setIsEnlarged(false)}
      >
        <View style={[styles.enlarged, { aspectRatio: width / height || 1 }]}>
          <Image
            aria-label={label}
            source={{ uri }}
            resizeMode="contain"
            style={[styles.paper, styles.thumbnail]}
          />
        </View>
      </Dialog>
    </>
  );
};

const useStyles = makeStyles(({ colors, radii, spacing }) => ({
  frame: { borderRadius: radii.input, overflow: 'hidden' },
  placeholder: { backgroundColor: colors.skeleton },
  failure: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xs,
    backgroundColor: colors.inputFill,
  },
  // A signature is dark ink, so it needs white paper in both themes.
  paper: { backgroundColor: '#FFFFFF' },
  thumbnail: { width: '100%', height: '100%' },
  enlarged: { width: '100%', maxHeight: ENLARGED_MAX_HEIGHT },
}));

export default AttachmentImage;
