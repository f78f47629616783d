import { act, fireEvent, screen } from '@testing-library/react-native';
import { ScrollView, View } from 'react-native';
import { createNodePlatform } from '../../../../dev/fakes/createNodePlatform';
import { renderWithProviders } from '../../../../dev/testing/renderWithProviders';
import { AppError } from '../../../Core/errors';
import DeviceKeyUnlock from './DeviceKeyUnlock';

const COMPONENTS = {
  CodeScanner: props => <View testID="scanner" {...props} />,
  KeyboardContainer: ScrollView,
  KeyboardFooter: View,
};

const renderUnlock = async ({ isCameraPermitted = true } = {}) => {
  const platform = createNodePlatform({ components: COMPONENTS });
  platform.controls.isCameraPermitted = isCameraPermitted;
  const onUnlock = jest.fn().mockRejectedValue(new AppError('key_mismatch'));
  await renderWithProviders(
    <DeviceKeyUnlock
      tenantName="Nordlicht"
      onUnlock={onUnlock}
      onSignOut={jest.fn()}
    />,
    { platform },
  );
  return { controls: platform.controls, onUnlock };
};

const getScannerProps = () => screen.getByTestId('scanner').props;
const pressButton = name =>
  act(async () => fireEvent.press(screen.getByRole('button', { name })));

describe('DeviceKeyUnlock', () => {
  test('checks a wrong code once while it stays in view', async () => {
    const { onUnlock } = await renderUnlock();
    for (const code of ['wrong', 'wrong', 'other']) {
      await act(() => getScannerProps().onCode(code));
    }

    expect(onUnlock.mock.calls).toEqual([
      [{ key: 'wrong' }],
      [{ key: 'other' }],
    ]);
    expect(
      screen.getByText('This key does not match your organisation.'),
    ).toBeOnTheScreen();
  });

  test('unlocks with the key from the clipboard', async () => {
    const { controls, onUnlock } = await renderUnlock();
    controls.clipboardText = 'pasted key\n';
    await pressButton('Paste');
    await pressButton('Unlock');

    expect(onUnlock).toHaveBeenCalledWith({ key: 'pasted key' });
  });

  test('switches the torch on', async () => {
    await renderUnlock();
    await pressButton('Turn torch on');

    expect(getScannerProps().isTorchOn).toBe(true);
  });

  test('starts the camera once it has been enabled in the settings', async () => {
    const { controls } = await renderUnlock({ isCameraPermitted: false });
    expect(screen.queryByTestId('scanner')).toBeNull();

    await pressButton('Open settings');
    controls.isCameraPermitted = true;
    await act(async () => {
      controls.setActive(false);
      controls.setActive(true);
    });
    expect(screen.getByTestId('scanner')).toBeOnTheScreen();
  });

  test('leaves the paste field when the camera fails', async () => {
    await renderUnlock();
    act(() => getScannerProps().onError(new Error('no back camera')));

    expect(
      screen.getByText('The camera is not available on this device.'),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Organisation key')).toBeOnTheScreen();
  });
});
