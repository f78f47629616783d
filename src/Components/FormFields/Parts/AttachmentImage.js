import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import useLoader from '../../../Hooks/useLoader';
import Icon from '../../Icon';
import { useFormContext } from '../FormContext';

/** Decrypts and draws an attachment within `style`. */
const AttachmentImage = ({ attachment, label, resizeMode, style }) => {
  const { t } = useTranslation('fill');
  const { attachments } = useFormContext();
  const { data: uri, error } = useLoader(
    useCallback(
      () => attachments.loadUri(attachment),
      [attachments, attachment],
    ),
  );

  return (
    <View style={[styles.container, style]}>
      {Boolean(uri) && (
        <Image
          source={{ uri }}
          aria-label={label}
          resizeMode={resizeMode}
          resizeMethod="resize"
          style={StyleSheet.absoluteFill}
        />
      )}
      {Boolean(error) && (
        <Icon
          name="image-broken-variant"
          color="danger"
          label={t('photo.unreadable')}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
});

export default AttachmentImage;
