const ANCHOR_GAP = 4;
const WINDOW_MARGIN = 8;
const PREFERRED_HEIGHT = 320;
const MAX_HEIGHT = 420;

/**
 * Places a panel below its anchor, or above it where there is more room, and
 * inside the window.
 * @param {{ x: number, y: number, width: number, height: number }} anchor
 * @param {{ width: number, height: number }} windowSize
 * @param {number} panelWidth
 * @returns {object} Style properties of an absolutely positioned view.
 */
const getPopoverPosition = (anchor, windowSize, panelWidth) => {
  const anchorBottom = anchor.y + anchor.height;
  const spaceBelow =
    windowSize.height - anchorBottom - ANCHOR_GAP - WINDOW_MARGIN;
  const spaceAbove = anchor.y - ANCHOR_GAP - WINDOW_MARGIN;
  const isBelow = spaceBelow >= Math.min(PREFERRED_HEIGHT, spaceAbove);
  const fitsLeftAligned =
    anchor.x + panelWidth + WINDOW_MARGIN <= windowSize.width;
  const left = fitsLeftAligned
    ? anchor.x
    : anchor.x + anchor.width - panelWidth;

  return {
    width: panelWidth,
    left: Math.max(WINDOW_MARGIN, left),
    maxHeight: Math.min(MAX_HEIGHT, isBelow ? spaceBelow : spaceAbove),
    ...(isBelow
      ? { top: anchorBottom + ANCHOR_GAP }
      : { bottom: windowSize.height - anchor.y + ANCHOR_GAP }),
  };
};

export default getPopoverPosition;
