import { useLayoutEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import useAction from '../../Hooks/useAction';
import Banner from '../Banner';
import ActionMenu from '../Phone/ActionMenu';
import { useFormContext } from './FormContext';
import DeviceError from './Parts/DeviceError';
import FieldFrame from './Parts/FieldFrame';
import PhotoGrid from './Parts/PhotoGrid';
import PhotoViewer from './Parts/PhotoViewer';
import useValueText from './useValueText';

const MAX_PHOTOS_PER_PICK = 20;

const PhotoField = props => {
  const { field, state, target, onChange } = props;
  const { t } = useTranslation('fill');
  const { attachments, interruptedCapture } = useFormContext();
  const { formatAnswer } = useValueText();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [viewedPhoto, setViewedPhoto] = useState(null);
  const [hasCaptured, setHasCaptured] = useState(false);
  const photos = state.value ?? [];
  const wasInterrupted = ['fieldId', 'rowId', 'columnId'].every(
    name => interruptedCapture?.[name] === target[name],
  );

  // Photos can be removed while new ones are still being encrypted.
  const latestPhotosRef = useRef(photos);
  useLayoutEffect(() => {
    latestPhotosRef.current = photos;
  });

  const capture = useAction(async source => {
    const result = await attachments.capturePhotos({
      source,
      limit: MAX_PHOTOS_PER_PICK,
      target,
    });
    if (result.attachments.length > 0) {
      setHasCaptured(true);
      onChange([...latestPhotosRef.current, ...result.attachments]);
    }
    if (result.rejectedErrors.length > 0) {
      throw result.rejectedErrors[0];
    }
  });

  return (
    <FieldFrame {...props} detail={formatAnswer(field, photos)}>
      {wasInterrupted && !hasCaptured && (
        <Banner tone="warning" message={t('photo.interrupted')} />
      )}
      <PhotoGrid
        label={field.label}
        photos={photos}
        isAdding={capture.isPending}
        onAdd={() => setIsMenuOpen(true)}
        onView={setViewedPhoto}
        onChange={onChange}
      />
      <DeviceError error={capture.error} deniedMessage={t('photo.denied')} />
      {isMenuOpen && (
        <ActionMenu
          title={t('photo.addTitle')}
          subtitle={field.label}
          onClose={() => setIsMenuOpen(false)}
          actions={[
            {
              icon: 'camera-outline',
              label: t('photo.take'),
              onPress: () => capture.run('camera'),
            },
            {
              icon: 'image-multiple-outline',
              label: t('photo.pick'),
              onPress: () => capture.run('library'),
            },
          ]}
        />
      )}
      {viewedPhoto && (
        <PhotoViewer
          title={field.label}
          photo={viewedPhoto}
          onClose={() => setViewedPhoto(null)}
        />
      )}
    </FieldFrame>
  );
};

export default PhotoField;
