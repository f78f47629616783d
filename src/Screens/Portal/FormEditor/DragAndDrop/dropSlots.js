// A list of n items has n + 1 droppable slots. A slot's id is its index, as a
// string. A draggable's data has `index` if it is in the list already.

const SIDE_TOLERANCE = 32;

/**
 * @param {{ data: { current: { index?: number } } }} active
 * @param {{ id: string }} slot
 * @returns {number} The index that the dragged item has after a drop on `slot`.
 */
export const getDropIndex = (active, slot) => {
  const slotIndex = Number(slot.id);
  return slotIndex > active.data.current.index ? slotIndex - 1 : slotIndex;
};

/**
 * Finds the slot that is vertically nearest. A pointer beside the list finds
 * none, so releasing it there cancels the drag.
 * @type {import('@dnd-kit/core').CollisionDetection}
 */
export const findNearestSlot = ({
  collisionRect,
  droppableRects,
  pointerCoordinates: pointer,
}) => {
  const y = pointer?.y ?? collisionRect.top + collisionRect.height / 2;
  const isInReach = ({ left, right }) =>
    !pointer ||
    (pointer.x > left - SIDE_TOLERANCE && pointer.x < right + SIDE_TOLERANCE);
  return [...droppableRects]
    .filter(([, rect]) => isInReach(rect))
    .map(([id, rect]) => ({
      id,
      data: { distance: Math.abs(rect.top + rect.height / 2 - y) },
    }))
    .sort((first, second) => first.data.distance - second.data.distance);
};

/**
 * Moves the dragged item by one position for the up and down arrow keys.
 * @type {import('@dnd-kit/core').KeyboardCoordinateGetter}
 */
export const getNextSlotCoordinates = (event, { context }) => {
  const { active, over, collisionRect, droppableRects } = context;
  const step = { ArrowUp: -1, ArrowDown: 1 }[event.code];
  if (!step || !over) {
    return undefined;
  }
  event.preventDefault();
  const dropIndex = getDropIndex(active, over) + step;
  const slotIndex =
    dropIndex > active.data.current.index ? dropIndex + 1 : dropIndex;
  const rect = droppableRects.get(String(slotIndex));
  return (
    rect && {
      x: rect.left,
      y: rect.top + (rect.height - collisionRect.height) / 2,
    }
  );
};
