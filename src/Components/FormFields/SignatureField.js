import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import useFormatters from '../../Hooks/useFormatters';
import { makeStyles } from '../../Themes';
import Button from '../Button';
import Dialog from '../Dialog';
import Text from '../Text';
import AttachmentImage from './Parts/AttachmentImage';
import FieldFrame from './Parts/FieldFrame';
import SignatureOverlay from './Parts/SignatureOverlay';

const SignatureField = props => {
  const { field, state, onChange } = props;
  const { t } = useTranslation('fill');
  const { formatRecentDateTime } = useFormatters();
  const styles = useStyles();
  const [openModal, setOpenModal] = useState(null);
  const signature = state.value;
  const closeModal = () => setOpenModal(null);

  const changeSignature = value => {
    closeModal();
    onChange(value);
  };

  return (
    <FieldFrame {...props}>
      {Boolean(field.agreementText) && (
        <Text variant="bodySmall" color="textSecondary">
          {field.agreementText}
        </Text>
      )}
      {signature ? (
        <View style={styles.box}>
          <View style={styles.paper}>
            <AttachmentImage
              attachment={signature}
              label={t('signature.image', { name: signature.signerName })}
              resizeMode="contain"
              style={styles.image}
            />
          </View>
          <View style={styles.caption}>
            <Text variant="caption" color="textSecondary" style={styles.signer}>
              {`${signature.signerName} · ${formatRecentDateTime(
                signature.signedAt,
              )}`}
            </Text>
            <Button
              title={t('common:clear')}
              label={t('clearField', { label: field.label })}
              icon="eraser"
              variant="text"
              onPress={() => setOpenModal('clear')}
            />
          </View>
        </View>
      ) : (
        <Button
          title={t('signature.start')}
          icon="draw-pen"
          variant="tonal"
          onPress={() => setOpenModal('pad')}
        />
      )}
      {openModal === 'pad' && (
        <SignatureOverlay
          field={field}
          onSign={changeSignature}
          onClose={closeModal}
        />
      )}
      {openModal === 'clear' && (
        <Dialog
          isVisible
          title={t('signature.clearTitle')}
          message={t('signature.clearMessage', { name: signature.signerName })}
          onClose={closeModal}
          actions={[
            {
              title: t('common:cancel'),
              variant: 'neutral',
              onPress: closeModal,
            },
            {
              title: t('signature.clear'),
              variant: 'danger',
              onPress: () => changeSignature(undefined),
            },
          ]}
        />
      )}
    </FieldFrame>
  );
};

const useStyles = makeStyles(({ colors, spacing, radii, sizes }) => ({
  box: {
    borderRadius: radii.input,
    borderWidth: sizes.borderWidth,
    borderColor: colors.border,
    backgroundColor: colors.inputFill,
    overflow: 'hidden',
  },
  // The image has dark ink on opaque white in both themes.
  paper: { padding: spacing.md, backgroundColor: 'white' },
  image: { height: 64 },
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
  },
  signer: { flex: 1 },
}));

export default SignatureField;
