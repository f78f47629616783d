import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { createObservableValue } from '../createObservableValue';

export const createNetwork = () => {
  // The default reachability probe contacts a Google host. Our own requests tell whether the server answers.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  // Metered until known, so that no automatic download starts on mobile data.
  const state = createObservableValue({ isOnline: true, isMetered: true });
  NetInfo.addEventListener(({ type, isConnected, details }) => {
    const isOnline = isConnected !== false;
    const isMetered =
      type === 'cellular' || details?.isConnectionExpensive === true;
    const previous = state.getValue();
    if (isOnline !== previous.isOnline || isMetered !== previous.isMetered) {
      state.setValue({ isOnline, isMetered });
    }
  });
  return { getState: state.getValue, subscribe: state.subscribe };
};

const isActiveStatus = status =>
  status !== 'background' && status !== 'inactive';

export const appState = {
  isActive: () => isActiveStatus(AppState.currentState),
  subscribe: listener => {
    const subscription = AppState.addEventListener('change', status =>
      listener(isActiveStatus(status)),
    );
    return () => subscription.remove();
  },
};
