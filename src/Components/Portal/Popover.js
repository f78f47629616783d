import { useLayoutEffect, useState } from 'react';
import { Modal, Pressable, useWindowDimensions, View } from 'react-native';
import { makeStyles } from '../../Themes';
import getPopoverPosition from './getPopoverPosition';

const MIN_WIDTH = 220;

// A portal's events bubble through React's tree, and would press a table row around the anchor.
const stopPropagation = event => event.stopPropagation();

const OpenPopover = ({ anchorRef, onClose, label, width, children }) => {
  const styles = useStyles();
  const windowSize = useWindowDimensions();
  const [anchor, setAnchor] = useState(null);

  useLayoutEffect(() => {
    anchorRef.current.measureInWindow((x, y, anchorWidth, height) =>
      setAnchor({ x, y, width: anchorWidth, height }),
    );
  }, [anchorRef, windowSize]);

  const position = anchor
    ? getPopoverPosition(
        anchor,
        windowSize,
        width ?? Math.max(anchor.width, MIN_WIDTH),
      )
    : styles.unmeasured;

  return (
    <Modal transparent aria-label={label} onRequestClose={onClose}>
      <View
        onClick={stopPropagation}
        onKeyDown={stopPropagation}
        style={[styles.panel, position]}
      >
        {children}
      </View>
      {/* After the panel, so that the panel's first control receives the focus. */}
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={onClose}
        style={styles.backdrop}
      />
    </Modal>
  );
};

/** A panel beside the view of `anchorRef`; Escape or a press outside closes it. */
const Popover = ({ isVisible = true, ...props }) =>
  isVisible ? <OpenPopover {...props} /> : null;

const useStyles = makeStyles(({ colors, radii, sizes, shadows }) => ({
  backdrop: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    cursor: 'auto',
  },
  panel: {
    ...shadows.overlay,
    position: 'absolute',
    zIndex: 1,
    borderRadius: radii.card,
    borderWidth: sizes.borderWidth,
    borderColor: colors.divider,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  unmeasured: { opacity: 0, maxHeight: 320 },
}));

export default Popover;
