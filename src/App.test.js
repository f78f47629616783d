import { act, render, screen, waitFor } from '@testing-library/react-native';
import { useDispatch } from 'react-redux';
import { createNodePlatform } from '../dev/fakes/createNodePlatform';
import App from './App';

test('unmounting the app stops its services', async () => {
  let dispatch;
  const Navigator = () => {
    dispatch = useDispatch();
    return null;
  };
  render(
    <App
      platform={createNodePlatform({ kind: 'phone' })}
      navigator={Navigator}
    />,
  );
  await act(async () => {});
  const signal = dispatch(
    (_dispatch, _getState, { services }) => services.sessionSignal,
  );
  expect(signal.aborted).toBe(false);

  screen.unmount();

  await waitFor(() => expect(signal.aborted).toBe(true));
});
