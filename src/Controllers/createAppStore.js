import { configureStore } from '@reduxjs/toolkit';
import { networkChanged } from '../Redux/networkSlice';
import rootReducer from '../Redux/rootReducer';
import { createServices } from './createServices';

/** Creates the Redux store. Thunks receive `{ platform, services }`. */
export const createAppStore = platform => {
  const store = configureStore({
    reducer: rootReducer,
    // The state holds decrypted data, which no browser extension should get.
    devTools: false,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {
          extraArgument: { platform, services: createServices(platform) },
        },
        // These checks traverse every synced record on every action.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  const updateNetworkState = () =>
    store.dispatch(networkChanged(platform.network.getState()));
  updateNetworkState();
  platform.network.subscribe(updateNetworkState);
  return store;
};
