import { fireEvent, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { StyleSheet } from 'react-native';
import SignatureCanvas from 'react-native-signature-canvas';
import { renderWithProviders } from '../../../dev/testing/renderWithProviders';
import SignaturePad from './SignaturePad';

jest.mock('react-native-quick-base64', () => require('base64-js'));
jest.mock('react-native-signature-canvas', () => () => null);

const PORTRAIT_FRAME = { width: 320, height: 400 };
const LANDSCAPE_FRAME = { width: 480, height: 200 };

const getCanvas = () => screen.UNSAFE_getByType(SignatureCanvas);
const getCanvasStyle = () => StyleSheet.flatten(getCanvas().parent.props.style);

const resizeFrame = layout =>
  fireEvent(screen.getByLabelText('Pad').children[0], 'layout', {
    nativeEvent: { layout },
  });

const renderPad = async () => {
  const ref = createRef();
  await renderWithProviders(<SignaturePad ref={ref} label="Pad" />);
  resizeFrame(PORTRAIT_FRAME);
  return ref;
};

test('an empty canvas follows its frame', async () => {
  await renderPad();

  resizeFrame(LANDSCAPE_FRAME);

  expect(getCanvasStyle()).toMatchObject(LANDSCAPE_FRAME);
});

test('a canvas with strokes keeps its size and is scaled into its frame', async () => {
  await renderPad();
  fireEvent(getCanvas(), 'begin');

  resizeFrame(LANDSCAPE_FRAME);

  expect(getCanvasStyle()).toMatchObject({
    ...PORTRAIT_FRAME,
    transform: [{ scale: 0.5 }],
  });
});

test('a pad without strokes has no image, even before its web view has loaded', async () => {
  const ref = await renderPad();

  expect(await ref.current.readImage()).toBeNull();
});
