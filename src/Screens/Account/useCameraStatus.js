import { useCallback, useEffect, useRef, useState } from 'react';
import { usePlatform } from '../../Context/PlatformContext';

/**
 * Requests the camera permission, and again after the user has visited the system settings.
 * @returns {{ status: 'pending'|'granted'|'denied'|'unavailable', openSettings: Function, markUnavailable: Function }}
 */
const useCameraStatus = () => {
  const { camera, appState } = usePlatform();
  const [status, setStatus] = useState('pending');
  const isInSettingsRef = useRef(false);
  const markUnavailable = useCallback(() => setStatus('unavailable'), []);

  useEffect(() => {
    const requestPermission = () =>
      camera
        .requestPermission()
        .then(
          isGranted => setStatus(isGranted ? 'granted' : 'denied'),
          markUnavailable,
        );

    requestPermission();
    // Android's permission prompt itself changes the app state, so asking on every change would loop.
    return appState.subscribe(isActive => {
      if (isActive && isInSettingsRef.current) {
        isInSettingsRef.current = false;
        requestPermission();
      }
    });
  }, [camera, appState, markUnavailable]);

  const openSettings = () => {
    isInSettingsRef.current = true;
    camera.openSettings();
  };

  return { status, openSettings, markUnavailable };
};

export default useCameraStatus;
