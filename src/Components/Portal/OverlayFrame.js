import { useCallback, useLayoutEffect, useRef, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { OverlayFrameContext } from '../../Context/OverlayFrameContext';

/** Confines the sheets and overlays of the phone components in `children` to this view. It must not scroll. */
const OverlayFrame = ({ borderRadius, style, children }) => {
  const viewRef = useRef(null);
  const windowSize = useWindowDimensions();
  const [frame, setFrame] = useState(null);

  const measureFrame = useCallback(() => {
    viewRef.current?.measureInWindow((left, top, width, height) =>
      setFrame({ left, top, width, height, borderRadius }),
    );
  }, [borderRadius]);

  // In a browser, onLayout reports a change of size but not of position.
  useLayoutEffect(measureFrame, [measureFrame, windowSize]);

  return (
    <View ref={viewRef} onLayout={measureFrame} style={style}>
      <OverlayFrameContext value={frame}>{children}</OverlayFrameContext>
    </View>
  );
};

export default OverlayFrame;
