import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import ActionSheet from 'react-native-actions-sheet';
import { renderWithProviders } from '../../../dev/testing/renderWithProviders';
import Sheet from './Sheet';

test('a drag gesture from the first render calls the latest onClose', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const firstOnClose = jest.fn();
  const latestOnClose = jest.fn();
  await renderWithProviders(<Sheet title="Options" onClose={firstOnClose} />);
  const closeByGesture = screen.UNSAFE_getByType(ActionSheet).props.onClose;

  screen.rerender(<Sheet title="Options" onClose={latestOnClose} />);
  act(() => closeByGesture());

  expect(latestOnClose).toHaveBeenCalledTimes(1);
  expect(firstOnClose).not.toHaveBeenCalled();
});
