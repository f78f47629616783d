import { useDraggable } from '@dnd-kit/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Icon from '../../../../Components/Icon';
import IconCircle from '../../../../Components/IconCircle';
import Text from '../../../../Components/Text';
import { FIELD_TYPES } from '../../../../Core/form';
import { makeStyles } from '../../../../Themes';

/** A field type to drag into the form. A click or Enter calls `onAdd(type)`. */
const PaletteItem = ({ type, isCompact, onAdd }) => {
  const { t } = useTranslation('editor');
  const styles = useStyles();
  const label = t(`form:fieldTypes.${type}`);
  const { setNodeRef, attributes, listeners } = useDraggable({
    id: `palette:${type}`,
    data: { type, label },
    attributes: { roleDescription: t('drag.role') },
  });

  // Not a Touchable, which would also treat the Space that starts a drag as a press.
  return (
    <View
      ref={setNodeRef}
      {...attributes}
      {...listeners}
      aria-label={t('palette.add', { label })}
      onClick={() => onAdd(type)}
      style={styles.item}
    >
      <IconCircle icon={FIELD_TYPES[type].icon} size={isCompact ? 24 : 28} />
      <Text
        variant={isCompact ? 'caption' : 'bodySmall'}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </Text>
      {!isCompact && <Icon name="drag-vertical" size={18} />}
    </View>
  );
};

const useStyles = makeStyles(({ colors, spacing, radii, sizes }) => ({
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    height: 38,
    paddingLeft: 6,
    paddingRight: 2,
    borderRadius: radii.input,
    borderWidth: sizes.borderWidth,
    borderColor: colors.border,
    cursor: 'grab',
    touchAction: 'pan-y',
    userSelect: 'none',
  },
  label: { flex: 1 },
}));

export default PaletteItem;
