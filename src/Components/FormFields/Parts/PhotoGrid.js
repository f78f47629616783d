import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { makeStyles, useTheme } from '../../../Themes';
import Button from '../../Button';
import Icon from '../../Icon';
import Text from '../../Text';
import Touchable from '../../Touchable';
import AttachmentImage from './AttachmentImage';
import UndoBar from './UndoBar';

// Each thumbnail holds its decrypted photo in memory, so older ones load on request.
const PHOTO_BATCH_SIZE = 11;

const PhotoGrid = ({ label, photos, isAdding, onAdd, onView, onChange }) => {
  const { t } = useTranslation('fill');
  const { colors } = useTheme();
  const styles = useStyles();
  const [shownCount, setShownCount] = useState(PHOTO_BATCH_SIZE);
  const [removal, setRemoval] = useState(null);
  const firstIndex = Math.max(photos.length - shownCount, 0);

  const removePhoto = (photo, index) => {
    setRemoval({ photo, index });
    onChange(photos.filter(candidate => candidate !== photo));
  };

  const restorePhoto = ({ photo, index }) =>
    onChange([...photos.slice(0, index), photo, ...photos.slice(index)]);

  const renderPhoto = (photo, offset) => {
    const index = firstIndex + offset;
    const number = index + 1;
    return (
      <View key={photo.blobId} style={styles.cell}>
        <Touchable
          aria-label={t('photo.view', { number })}
          onPress={() => onView(photo)}
        >
          <AttachmentImage attachment={photo} style={styles.tile} />
        </Touchable>
        <Touchable
          aria-label={t('photo.remove', { number })}
          style={styles.removeTarget}
          onPress={() => removePhoto(photo, index)}
        >
          <View style={styles.removeBadge}>
            <Icon name="close" size={16} color="onInverseSurface" />
          </View>
        </Touchable>
      </View>
    );
  };

  return (
    <>
      {firstIndex > 0 && (
        <Button
          title={t('photo.showEarlier', { count: firstIndex })}
          variant="text"
          onPress={() => setShownCount(shownCount + PHOTO_BATCH_SIZE)}
        />
      )}
      <View style={styles.grid}>
        {photos.slice(firstIndex).map(renderPhoto)}
        <View style={styles.cell}>
          <Touchable
            aria-label={t('photo.addTo', { label })}
            disabled={isAdding}
            style={[styles.tile, styles.addTile]}
            onPress={onAdd}
          >
            {isAdding ? (
              <ActivityIndicator
                aria-label={t('common:loading')}
                color={colors.primary}
              />
            ) : (
              <Icon name="camera-plus-outline" color="primary" />
            )}
            <Text variant="captionStrong" color="primary" numberOfLines={1}>
              {t('photo.add')}
            </Text>
          </Touchable>
        </View>
      </View>
      {removal && !photos.includes(removal.photo) && (
        <UndoBar
          message={t('photo.removed')}
          onUndo={() => restorePhoto(removal)}
        />
      )}
    </>
  );
};

const useStyles = makeStyles(({ colors, spacing, radii, sizes }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '25%', maxWidth: 128, padding: spacing.xs },
  tile: {
    aspectRatio: 1,
    borderRadius: radii.input,
    backgroundColor: colors.inputFill,
  },
  addTile: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    backgroundColor: colors.primaryTint,
  },
  removeTarget: {
    position: 'absolute',
    top: -spacing.xs,
    right: -spacing.xs,
    width: sizes.minTouchTarget,
    height: sizes.minTouchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: sizes.minTouchTarget / 2,
  },
  removeBadge: {
    width: sizes.photoRemoveButton,
    height: sizes.photoRemoveButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: sizes.photoRemoveButton / 2,
    backgroundColor: colors.inverseSurface,
  },
}));

export default PhotoGrid;
