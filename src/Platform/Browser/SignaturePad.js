import { useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  SIGNATURE_INK_COLOR,
  SIGNATURE_PAPER_COLOR,
  SIGNATURE_STROKE_WIDTH,
} from '../signatureInk';

const IMAGE_SCALE = 2;
const IMAGE_MARGIN = 8;

const renderPng = async (pathData, bounds) => {
  const width = Math.ceil(bounds.width + 2 * IMAGE_MARGIN) * IMAGE_SCALE;
  const height = Math.ceil(bounds.height + 2 * IMAGE_MARGIN) * IMAGE_SCALE;
  const canvas = new OffscreenCanvas(width, height);
  const context = Object.assign(canvas.getContext('2d'), {
    fillStyle: SIGNATURE_PAPER_COLOR,
    strokeStyle: SIGNATURE_INK_COLOR,
    lineWidth: SIGNATURE_STROKE_WIDTH,
    lineCap: 'round',
    lineJoin: 'round',
  });
  context.fillRect(0, 0, width, height);
  context.scale(IMAGE_SCALE, IMAGE_SCALE);
  context.translate(IMAGE_MARGIN - bounds.x, IMAGE_MARGIN - bounds.y);
  context.stroke(new Path2D(pathData));
  const png = await canvas.convertToBlob({ type: 'image/png' });
  return { bytes: new Uint8Array(await png.arrayBuffer()), width, height };
};

const getPointerPosition = ({ currentTarget, clientX, clientY }) => {
  const { left, top } = currentTarget.getBoundingClientRect();
  return `${clientX - left} ${clientY - top}`;
};

const SignaturePad = ({ ref, label, onChange, style }) => {
  const [pathData, setPathData] = useState('');
  const pathRef = useRef(null);

  useImperativeHandle(ref, () => ({
    clear: () => {
      setPathData('');
      onChange?.(true);
    },
    readImage: async () =>
      pathData ? renderPng(pathData, pathRef.current.getBBox()) : null,
  }));

  const appendPathData = command => setPathData(current => current + command);

  const handlePointerDown = event => {
    event.currentTarget.setPointerCapture(event.pointerId);
    appendPathData(`M${getPointerPosition(event)}h0.1`);
    onChange?.(false);
  };

  const handlePointerMove = event => {
    if (event.currentTarget.hasPointerCapture(event.pointerId)) {
      appendPathData(`L${getPointerPosition(event)}`);
    }
  };

  return (
    <View style={[styles.paper, style]}>
      <svg
        className="signature-pad"
        role="img"
        aria-label={label}
        onPointerDown={handlePointerDown}
        onPointerMove={handlePointerMove}
      >
        <path
          ref={pathRef}
          d={pathData}
          fill="none"
          stroke={SIGNATURE_INK_COLOR}
          strokeWidth={SIGNATURE_STROKE_WIDTH}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </svg>
    </View>
  );
};

const styles = StyleSheet.create({
  paper: { backgroundColor: SIGNATURE_PAPER_COLOR, overflow: 'hidden' },
});

export default SignaturePad;
