import { useEffect } from 'react';
import { Pressable } from 'react-native';
import { decodeQrImage } from '../../src/Platform/Browser/images';
import { pickers } from '../../src/Platform/Browser/pickers';

/**
 * Creates a scanner without a camera. It reports the text passed to `controls.scanCode`,
 * and a click on it reads a QR code from an image file.
 */
export const createFakeCodeScanner = controls => {
  const scanImageFile = async () => {
    const [file] = await pickers.pickDocuments({ extensions: ['png', 'jpg'] });
    const text = file && (await decodeQrImage(file));
    if (text) {
      controls.scanCode(text);
    }
  };

  const FakeCodeScanner = ({ onCode, style }) => {
    useEffect(() => controls.scannedCode.subscribe(onCode), [onCode]);
    return (
      <Pressable
        role="button"
        aria-label="Fake camera"
        style={style}
        onPress={scanImageFile}
      />
    );
  };
  return FakeCodeScanner;
};
