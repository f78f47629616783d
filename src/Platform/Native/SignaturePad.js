import { useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { toByteArray } from 'react-native-quick-base64';
import SignatureCanvas from 'react-native-signature-canvas';
import { makeStyles } from '../../Themes';
import {
  SIGNATURE_INK_COLOR,
  SIGNATURE_PAPER_COLOR,
  SIGNATURE_STROKE_WIDTH,
} from '../signatureInk';

// Hides the library's own buttons and lets its canvas fill the view.
const PAGE_STYLE = `
  html, body, .rotated-false { height: 100%; margin: 0; }
  .m-signature-pad { position: fixed; inset: 0; width: 100%; height: 100%; margin: 0; border: 0; box-shadow: none; }
  .m-signature-pad::before, .m-signature-pad::after, .m-signature-pad--footer { display: none; }
  .m-signature-pad--body { position: absolute; inset: 0; height: 100%; border: 0; }
  .m-signature-pad--body canvas { box-shadow: none; }
`;

const PNG_WIDTH_OFFSET = 16;
const PNG_HEIGHT_OFFSET = 20;

const decodePngDataUri = dataUri => {
  const bytes = toByteArray(dataUri.slice(dataUri.indexOf(',') + 1));
  const header = new DataView(bytes.buffer, bytes.byteOffset);
  return {
    bytes,
    width: header.getUint32(PNG_WIDTH_OFFSET),
    height: header.getUint32(PNG_HEIGHT_OFFSET),
  };
};

const getCanvasStyle = (canvasSize, frameSize) => ({
  ...canvasSize,
  transform: [
    {
      scale: Math.min(
        frameSize.width / canvasSize.width,
        frameSize.height / canvasSize.height,
      ),
    },
  ],
});

/**
 * A resized canvas clips the strokes outside its new bounds. So the canvas keeps its size
 * from the first stroke on, and is scaled into its frame after a rotation.
 */
const SignaturePad = ({ ref, label, onChange, style }) => {
  const styles = useStyles();
  const canvasRef = useRef(null);
  const pendingReadRef = useRef(null);
  const [frameSize, setFrameSize] = useState(null);
  const [signedSize, setSignedSize] = useState(null);

  useImperativeHandle(ref, () => ({
    clear: () => canvasRef.current.clearSignature(),
    // A web view that is still loading would never answer.
    readImage: async () =>
      signedSize &&
      new Promise((resolve, reject) => {
        pendingReadRef.current = { resolve, reject };
        canvasRef.current.readSignature();
      }),
  }));

  const handleLayout = event => {
    const { width, height } = event.nativeEvent.layout;
    if (width > 0 && height > 0) {
      setFrameSize({ width, height });
    }
  };

  const handleBegin = () => {
    setSignedSize(signedSize ?? frameSize);
    onChange?.(false);
  };

  const handleClear = () => {
    setSignedSize(null);
    onChange?.(true);
  };

  return (
    <View aria-label={label} style={[styles.pad, style]}>
      <View
        style={[StyleSheet.absoluteFill, styles.frame]}
        onLayout={handleLayout}
      >
        {frameSize && (
          <View
            style={[
              styles.paper,
              getCanvasStyle(signedSize ?? frameSize, frameSize),
            ]}
          >
            <SignatureCanvas
              ref={canvasRef}
              trimWhitespace
              nestedScrollEnabled
              penColor={SIGNATURE_INK_COLOR}
              backgroundColor={SIGNATURE_PAPER_COLOR}
              minWidth={SIGNATURE_STROKE_WIDTH / 2}
              maxWidth={SIGNATURE_STROKE_WIDTH}
              webStyle={PAGE_STYLE}
              onBegin={handleBegin}
              onClear={handleClear}
              onOK={dataUri =>
                pendingReadRef.current?.resolve(decodePngDataUri(dataUri))
              }
              onEmpty={() => pendingReadRef.current?.resolve(null)}
              onError={error => pendingReadRef.current?.reject(error)}
            />
          </View>
        )}
      </View>
    </View>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  pad: { backgroundColor: colors.neutralTint, overflow: 'hidden' },
  frame: { alignItems: 'center', justifyContent: 'center' },
  paper: { backgroundColor: SIGNATURE_PAPER_COLOR },
}));

export default SignaturePad;
