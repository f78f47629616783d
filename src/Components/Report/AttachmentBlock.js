import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles } from '../../Themes';
import Text from '../Text';
import AttachmentImage from './AttachmentImage';
import LabelledBlock from './LabelledBlock';
import ShowMoreButton from './ShowMoreButton';

const PHOTO_BATCH_SIZE = 12;

const Photos = ({ block: { label, attachments }, loadAttachmentUri }) => {
  const { t } = useTranslation('report');
  const styles = useStyles();
  const [shownCount, setShownCount] = useState(PHOTO_BATCH_SIZE);

  return (
    <>
      <View style={styles.photos}>
        {attachments.slice(0, shownCount).map((attachment, index) => (
          <View key={attachment.blobId} style={styles.photoCell}>
            <AttachmentImage
              attachment={attachment}
              label={t('photoNumber', { label, number: index + 1 })}
              resizeMode="cover"
              loadAttachmentUri={loadAttachmentUri}
              style={styles.photo}
            />
          </View>
        ))}
      </View>
      <ShowMoreButton
        hiddenCount={attachments.length - shownCount}
        onPress={() => setShownCount(shownCount + PHOTO_BATCH_SIZE)}
      />
    </>
  );
};

const Signature = ({ block, loadAttachmentUri }) => {
  const styles = useStyles();

  return (
    <View style={styles.signature}>
      {Boolean(block.agreementText) && (
        <Text variant="bodySmall" style={styles.agreement}>
          {block.agreementText}
        </Text>
      )}
      <AttachmentImage
        attachment={block.attachment}
        label={block.label}
        resizeMode="contain"
        loadAttachmentUri={loadAttachmentUri}
        style={styles.ink}
      />
      <View style={styles.signer}>
        <Text variant="label" align="right">
          {block.signerName}
        </Text>
        <Text variant="caption" color="textSecondary" align="right">
          {block.signedAtText}
        </Text>
      </View>
    </View>
  );
};

/** A `photos` or `signature` block of a report. */
const AttachmentBlock = ({ block, loadAttachmentUri }) => {
  const Content = block.type === 'photos' ? Photos : Signature;

  return (
    <LabelledBlock label={block.label}>
      <Content block={block} loadAttachmentUri={loadAttachmentUri} />
    </LabelledBlock>
  );
};

const useStyles = makeStyles(({ colors, spacing, radii }) => ({
  photos: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  photoCell: { width: '33.33%', padding: spacing.xs },
  photo: { aspectRatio: 1 },
  signature: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.input,
    backgroundColor: colors.inputFill,
  },
  agreement: { width: '100%' },
  ink: { width: 190, height: 76 },
  signer: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
}));

export default AttachmentBlock;
