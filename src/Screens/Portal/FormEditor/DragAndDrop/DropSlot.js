import { useDroppable } from '@dnd-kit/core';
import { memo } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../../../../Themes';
import { getDropIndex } from './dropSlots';

/** The gap before item `index`. It draws a line while a drop would insert there. */
const DropSlot = ({ index, height }) => {
  const styles = useStyles();
  const { setNodeRef, isOver, active, over } = useDroppable({
    id: String(index),
  });
  const isTarget =
    isOver && getDropIndex(active, over) !== active.data.current.index;

  return (
    <View ref={setNodeRef} style={[styles.slot, { height }]}>
      {isTarget && (
        <View style={styles.line}>
          <View style={styles.dot} />
        </View>
      )}
    </View>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  slot: { justifyContent: 'center', zIndex: 1 },
  line: {
    height: 3,
    justifyContent: 'center',
    borderRadius: 2,
    backgroundColor: colors.primary,
  },
  dot: {
    width: 12,
    height: 12,
    marginLeft: -4,
    borderRadius: 6,
    borderWidth: 3,
    borderColor: colors.primary,
    backgroundColor: colors.card,
  },
}));

export default memo(DropSlot);
