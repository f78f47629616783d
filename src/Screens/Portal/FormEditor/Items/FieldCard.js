import { useDraggable } from '@dnd-kit/core';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import FieldError from '../../../../Components/FieldError';
import Text from '../../../../Components/Text';
import Touchable from '../../../../Components/Touchable';
import { makeStyles } from '../../../../Themes';
import DragHandle from '../DragAndDrop/DragHandle';
import useScrollToSelection from '../useScrollToSelection';
import FieldActions from './FieldActions';
import FieldBadges from './FieldBadges';
import FieldLabel from './FieldLabel';
import FieldSummary from './FieldSummary';

/** One field of the form: a card, or a band for a section. `selectionRequest` is null unless it is selected. */
const FieldCard = ({
  field,
  index,
  sectionNumber,
  selectionRequest,
  isTitle,
  error,
  onSelect,
}) => {
  const { t } = useTranslation('editor');
  const styles = useStyles();
  const { id, type, label, columns = [] } = field;
  const draggable = useDraggable({
    id,
    data: { type, label, field, index },
    attributes: { roleDescription: t('drag.role') },
  });
  const cardRef = useScrollToSelection(selectionRequest);
  const isSelected = selectionRequest !== null;
  const isSection = type === 'section';

  // The settings come after all cards in tab order, so a key press moves the focus there.
  const handlePress = event =>
    onSelect(id, { isLabelFocused: Boolean(event.key) });

  return (
    <View
      ref={cardRef}
      style={[
        styles.card,
        isSection && styles.section,
        isSelected && styles.selected,
        Boolean(error) && styles.invalid,
        draggable.isDragging && styles.dragged,
      ]}
    >
      {isSection && <View style={styles.sectionEdge} />}
      <View ref={draggable.setNodeRef} style={styles.row}>
        <DragHandle label={label} draggable={draggable} />
        <Touchable
          aria-label={t('editNamed', { label })}
          aria-current={isSelected}
          onPress={handlePress}
          onPointerDown={draggable.listeners.onPointerDown}
          style={[styles.button, isSection && styles.sectionButton]}
        >
          {isSection ? (
            <FieldLabel
              field={field}
              variant="label"
              color="primary"
              style={styles.sectionLabel}
            />
          ) : (
            <FieldSummary field={field} isSelected={isSelected} />
          )}
          <FieldBadges field={field} isTitle={isTitle} />
          {isSection && (
            <Text variant="caption" color="primary">
              {t('sectionNumber', { number: sectionNumber })}
            </Text>
          )}
        </Touchable>
        {isSelected && <FieldActions field={field} />}
      </View>
      {columns.length > 0 && (
        <View style={styles.columns}>
          {columns.map(column => (
            <Text
              key={column.id}
              variant="captionSmallStrong"
              color="textSecondary"
              numberOfLines={1}
            >
              {column.label}
            </Text>
          ))}
        </View>
      )}
      {Boolean(error) && (
        <View style={styles.error}>
          <FieldError message={error} />
        </View>
      )}
    </View>
  );
};

const useStyles = makeStyles(({ colors, spacing, radii, sizes }) => ({
  card: {
    borderRadius: radii.card,
    borderWidth: sizes.borderWidth,
    borderColor: colors.border,
    backgroundColor: colors.card,
    overflow: 'hidden',
    scrollMarginBlock: spacing.lg,
  },
  section: {
    borderRadius: radii.input,
    borderColor: colors.primaryTint,
    backgroundColor: colors.primaryTint,
  },
  sectionEdge: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 4,
    backgroundColor: colors.primary,
  },
  selected: {
    borderColor: colors.primary,
    boxShadow: `0 0 0 1px ${colors.primary}`,
  },
  invalid: {
    borderColor: colors.danger,
    boxShadow: `0 0 0 1px ${colors.danger}`,
  },
  dragged: {
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
    boxShadow: 'none',
    opacity: 0.5,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  button: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    padding: 10,
    paddingLeft: spacing.xs,
    borderRadius: radii.input,
    outlineOffset: -2,
    userSelect: 'none',
  },
  sectionButton: {
    minHeight: 36,
    alignContent: 'center',
    paddingVertical: spacing.xs,
  },
  sectionLabel: { flex: 1, minWidth: 80 },
  columns: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
    rowGap: spacing.xs,
    marginLeft: 36,
    marginRight: spacing.md,
    marginBottom: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.input,
    backgroundColor: colors.inputFill,
  },
  error: { paddingLeft: 36, paddingRight: spacing.md, paddingBottom: 10 },
}));

export default memo(FieldCard);
