import { useContext, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, useWindowDimensions, View } from 'react-native';
import { OverlayFrameContext } from '../../../Context/OverlayFrameContext';
import { usePlatform } from '../../../Context/PlatformContext';
import useAction from '../../../Hooks/useAction';
import useErrorText from '../../../Hooks/useErrorText';
import { makeStyles } from '../../../Themes';
import Banner from '../../Banner';
import Button from '../../Button';
import FieldError from '../../FieldError';
import Overlay from '../../Phone/Overlay';
import Screen from '../../Phone/Screen';
import Text from '../../Text';
import TextField from '../../TextField';
import { useFormContext } from '../FormContext';

/**
 * The screen that is handed to the signer. It is no Sheet, whose drag gesture would cancel the strokes.
 * Rotation changes only styles, so the pad stays mounted and keeps its strokes.
 */
const SignatureOverlay = ({ field, onSign, onClose }) => {
  const { t } = useTranslation('fill');
  const { clock, components } = usePlatform();
  const { attachments, hasInvalidAnswers } = useFormContext();
  const getErrorText = useErrorText();
  const windowSize = useWindowDimensions();
  const { width, height } = useContext(OverlayFrameContext) ?? windowSize;
  const styles = useStyles();
  const padRef = useRef(null);
  const [isFormIncomplete] = useState(hasInvalidAnswers);
  const [signerName, setSignerName] = useState('');
  const [isPadEmpty, setIsPadEmpty] = useState(true);
  const [areErrorsShown, setAreErrorsShown] = useState(false);
  const isLandscape = width > height;
  const isNameMissing = signerName.trim() === '';

  const sign = useAction(async () => {
    const image = await padRef.current.readImage();
    if (!image || isNameMissing) {
      setAreErrorsShown(true);
      return;
    }
    onSign({
      ...(await attachments.addImage({ ...image, mime: 'image/png' })),
      signerName: signerName.trim(),
      signedAt: new Date(clock.now()).toISOString(),
    });
  });

  return (
    <Overlay label={field.label} onRequestClose={onClose}>
      <Screen
        title={field.label}
        onBack={onClose}
        isFullWidth
        footer={
          <>
            <Button
              title={t('common:clear')}
              icon="eraser"
              variant="outline"
              isDisabled={isPadEmpty}
              style={styles.button}
              onPress={() => padRef.current.clear()}
            />
            <Button
              title={t('signature.confirm')}
              icon="check"
              isLoading={sign.isPending}
              style={styles.button}
              onPress={() => sign.run()}
            />
          </>
        }
      >
        <View style={[styles.body, isLandscape && styles.landscapeBody]}>
          <ScrollView
            style={isLandscape ? styles.sideDetails : styles.topDetails}
            contentContainerStyle={styles.details}
            keyboardShouldPersistTaps="handled"
          >
            <TextField
              label={t('signature.signerName')}
              isRequired
              value={signerName}
              onChangeText={setSignerName}
              onSubmitEditing={Keyboard.dismiss}
              autoCapitalize="words"
              autoCorrect={false}
              returnKeyType="done"
              error={
                areErrorsShown && isNameMissing
                  ? t('signature.nameMissing')
                  : undefined
              }
            />
            {Boolean(field.agreementText) && <Text>{field.agreementText}</Text>}
            {isFormIncomplete && (
              <Banner tone="warning" message={t('signature.incompleteForm')} />
            )}
          </ScrollView>
          <View style={styles.padArea}>
            <components.SignaturePad
              ref={padRef}
              label={t('signature.pad')}
              onChange={setIsPadEmpty}
              style={styles.pad}
            />
            {areErrorsShown && isPadEmpty ? (
              <FieldError message={t('signature.strokesMissing')} />
            ) : (
              <Text variant="caption" color="textSecondary" align="center">
                {t('signature.hint')}
              </Text>
            )}
            {sign.error && <FieldError message={getErrorText(sign.error)} />}
          </View>
        </View>
      </Screen>
    </Overlay>
  );
};

const useStyles = makeStyles(({ colors, spacing, radii, sizes }) => ({
  body: {
    flex: 1,
    gap: spacing.lg,
    padding: spacing.lg,
    backgroundColor: colors.card,
  },
  landscapeBody: { flexDirection: 'row' },
  topDetails: { flexGrow: 0, maxHeight: '50%' },
  sideDetails: { flexGrow: 0, width: '35%' },
  details: { gap: spacing.lg },
  padArea: { flex: 1, gap: spacing.sm, maxHeight: 400 },
  pad: {
    flex: 1,
    borderRadius: radii.card,
    borderWidth: sizes.borderWidth,
    borderColor: colors.borderStrong,
  },
  button: { flex: 1 },
}));

export default SignatureOverlay;
