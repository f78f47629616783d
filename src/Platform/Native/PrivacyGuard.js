import { useSyncExternalStore } from 'react';
import { appState } from './deviceState';

/**
 * Removes its children while the app is inactive, which on iOS precedes the snapshot for
 * the app switcher. On Android, MainActivity keeps every screen out of the switcher.
 */
const PrivacyGuard = ({ children }) =>
  useSyncExternalStore(appState.subscribe, appState.isActive) ? children : null;

export default PrivacyGuard;
