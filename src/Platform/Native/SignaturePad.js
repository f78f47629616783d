import { useImperativeHandle, useRef } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { toByteArray } from 'react-native-quick-base64';
import SignatureCanvas from 'react-native-signature-canvas';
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
const HORIZONTAL_MARGIN = 32;

const decodePngDataUri = dataUri => {
  const bytes = toByteArray(dataUri.slice(dataUri.indexOf(',') + 1));
  const header = new DataView(bytes.buffer, bytes.byteOffset);
  return {
    bytes,
    width: header.getUint32(PNG_WIDTH_OFFSET),
    height: header.getUint32(PNG_HEIGHT_OFFSET),
  };
};

const SignaturePad = ({ ref, label, onChange, style }) => {
  const canvasRef = useRef(null);
  const pendingReadRef = useRef(null);
  const { width, height } = useWindowDimensions();
  // The canvas redraws its strokes on rotation, and would clip those beyond the portrait width.
  const widthLimit = { maxWidth: Math.min(width, height) - HORIZONTAL_MARGIN };

  useImperativeHandle(ref, () => ({
    clear: () => canvasRef.current.clearSignature(),
    readImage: () =>
      new Promise((resolve, reject) => {
        pendingReadRef.current = { resolve, reject };
        canvasRef.current.readSignature();
      }),
  }));

  return (
    <View aria-label={label} style={[styles.paper, style, widthLimit]}>
      <SignatureCanvas
        ref={canvasRef}
        trimWhitespace
        nestedScrollEnabled
        penColor={SIGNATURE_INK_COLOR}
        backgroundColor={SIGNATURE_PAPER_COLOR}
        minWidth={SIGNATURE_STROKE_WIDTH / 2}
        maxWidth={SIGNATURE_STROKE_WIDTH}
        webStyle={PAGE_STYLE}
        onBegin={() => onChange?.(false)}
        onClear={() => onChange?.(true)}
        onOK={dataUri =>
          pendingReadRef.current?.resolve(decodePngDataUri(dataUri))
        }
        onEmpty={() => pendingReadRef.current?.resolve(null)}
        onError={error => pendingReadRef.current?.reject(error)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  paper: { backgroundColor: SIGNATURE_PAPER_COLOR, overflow: 'hidden' },
});

export default SignaturePad;
