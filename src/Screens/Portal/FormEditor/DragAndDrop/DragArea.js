import {
  DndContext,
  DragOverlay,
  KeyboardSensor,
  PointerSensor,
  useSensor,
  useSensors,
} from '@dnd-kit/core';
import { useState } from 'react';
import { createPortal } from 'react-dom';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles } from '../../../../Themes';
import FieldSummary from '../Items/FieldSummary';
import {
  findNearestSlot,
  getDropIndex,
  getNextSlotCoordinates,
} from './dropSlots';

// The distance keeps a click from starting a drag. Enter is left for the same purpose.
const POINTER_OPTIONS = { activationConstraint: { distance: 5 } };
const KEYBOARD_OPTIONS = {
  coordinateGetter: getNextSlotCoordinates,
  keyboardCodes: {
    start: ['Space'],
    cancel: ['Escape', 'Tab'],
    end: ['Space', 'Enter'],
  },
  scrollBehavior: 'auto',
};

const createAnnouncements = t => {
  const announce = (name, { active, over }) =>
    t(`drag.${name}`, {
      label: active.data.current.label,
      position: over && getDropIndex(active, over) + 1,
    });
  return {
    onDragStart: event => announce('started', event),
    onDragOver: event => announce(event.over ? 'moved' : 'outside', event),
    onDragEnd: event => announce(event.over ? 'dropped' : 'cancelled', event),
    onDragCancel: event => announce('cancelled', event),
  };
};

/**
 * Lets the draggables inside be dropped on the DropSlots inside, by pointer and
 * by keyboard. A draggable's data is `{ type, label, field?, index? }`, and
 * `onDrop(data, index)` is called unless the item stays where it was.
 */
const DragArea = ({ onDrop, children }) => {
  const { t } = useTranslation('editor');
  const styles = useStyles();
  const [draggedItem, setDraggedItem] = useState(null);
  const sensors = useSensors(
    useSensor(PointerSensor, POINTER_OPTIONS),
    useSensor(KeyboardSensor, KEYBOARD_OPTIONS),
  );

  const handleDragEnd = ({ active, over }) => {
    setDraggedItem(null);
    if (over && getDropIndex(active, over) !== active.data.current.index) {
      onDrop(active.data.current, getDropIndex(active, over));
    }
  };

  return (
    <DndContext
      sensors={sensors}
      collisionDetection={findNearestSlot}
      accessibility={{
        announcements: createAnnouncements(t),
        screenReaderInstructions: { draggable: t('drag.instructions') },
      }}
      onDragStart={({ active }) => setDraggedItem(active.data.current)}
      onDragEnd={handleDragEnd}
      onDragCancel={() => setDraggedItem(null)}
    >
      {children}
      {/* A transformed ancestor, such as a scroll view, would offset the fixed overlay. */}
      {createPortal(
        <DragOverlay dropAnimation={null}>
          {draggedItem && (
            <View aria-hidden style={styles.overlayFrame}>
              <View style={styles.overlay}>
                <FieldSummary
                  field={draggedItem.field ?? draggedItem}
                  isDetailShown={Boolean(draggedItem.field)}
                />
              </View>
            </View>
          )}
        </DragOverlay>,
        document.body,
      )}
    </DndContext>
  );
};

const useStyles = makeStyles(({ colors, spacing, radii, sizes, shadows }) => ({
  overlayFrame: {
    height: '100%',
    justifyContent: 'center',
    cursor: 'grabbing',
  },
  overlay: {
    ...shadows.overlay,
    flexDirection: 'row',
    maxWidth: 420,
    marginLeft: spacing.xl,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    borderWidth: sizes.borderWidth,
    borderColor: colors.primary,
    backgroundColor: colors.card,
    opacity: 0.94,
    transform: [{ rotate: '-1deg' }],
  },
}));

export default DragArea;
