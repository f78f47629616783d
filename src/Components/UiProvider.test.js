import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { createNodePlatform } from '../../dev/fakes/createNodePlatform';
import {
  renderHookWithProviders,
  renderWithProviders,
} from '../../dev/testing/renderWithProviders';
import useConfirm from '../Hooks/useConfirm';
import useFormatters from '../Hooks/useFormatters';
import usePreferences from '../Hooks/usePreferences';
import useToast from '../Hooks/useToast';
import { useTheme } from '../Themes';

const pressButton = name =>
  fireEvent.press(screen.getByRole('button', { name }));

describe('UiProvider', () => {
  test('applies the appearance and language of the previous run', async () => {
    const platform = createNodePlatform();
    const preferences = await renderHookWithProviders(usePreferences, {
      platform,
    });
    await act(async () => {
      preferences.current.setAppearance('dark');
      preferences.current.setLanguage('de');
    });
    screen.unmount();

    const actual = await renderHookWithProviders(
      () => [useTheme().mode, useFormatters().formatNumber(2.5)],
      { platform },
    );
    expect(actual.current).toEqual(['dark', '2,5']);
  });

  test('answers overlapping confirmations one after another', async () => {
    const confirm = await renderHookWithProviders(useConfirm);
    let answers;
    act(() => {
      answers = Promise.all(
        ['First', 'Second'].map(title =>
          confirm.current({ title, confirmTitle: 'Yes' }),
        ),
      );
    });
    pressButton('Yes');
    pressButton('Cancel');

    expect(await answers).toEqual([true, false]);
  });

  test('runs the action of a toast and hides it', async () => {
    const onPress = jest.fn();
    const toast = await renderHookWithProviders(useToast);
    act(() =>
      toast.current.showToast('Row deleted', {
        action: { title: 'Undo', onPress },
      }),
    );
    pressButton('Undo');

    expect(onPress).toHaveBeenCalledTimes(1);
    expect(screen.queryByText('Row deleted')).toBeNull();
  });

  test('moves a toast into a dialog while the dialog is open', async () => {
    const hooks = await renderHookWithProviders(() => ({
      ...useToast(),
      confirm: useConfirm(),
    }));
    act(() => hooks.current.showToast('Published'));
    act(() => {
      hooks.current.confirm({ title: 'Share?', confirmTitle: 'Yes' });
    });
    expect(
      within(screen.UNSAFE_getByType(Modal)).getByText('Published'),
    ).toBeOnTheScreen();

    pressButton('Yes');
    expect(screen.getByText('Published')).toBeOnTheScreen();
  });

  test('reports a render error and offers to retry', async () => {
    const consoleError = jest
      .spyOn(console, 'error')
      .mockImplementation(() => {});
    const error = new Error('render failed');
    const FailingScreen = () => {
      throw error;
    };
    const { platform } = await renderWithProviders(<FailingScreen />);
    consoleError.mockRestore();

    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
    expect(platform.controls.capturedErrors).toEqual([error]);
  });
});
