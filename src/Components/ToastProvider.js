import { useEffect, useMemo, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import {
  ToastActionsContext,
  ToastStateContext,
} from '../Context/ToastContext';

const SHORT_DURATION_MS = 3500;
const LONG_DURATION_MS = 8000;

/**
 * Holds the current toast. A Modal covers every view outside it, so the
 * ToastHost that mounted last draws the toast, which outlives its host.
 */
const ToastProvider = ({ children }) => {
  const [toast, setToast] = useState(null);
  const [hostIds, setHostIds] = useState([]);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    const timer = setTimeout(
      () => setToast(null),
      toast.action || toast.isError ? LONG_DURATION_MS : SHORT_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  const actions = useMemo(
    () => ({
      showToast: (message, { action, isError = false } = {}) => {
        AccessibilityInfo.announceForAccessibility(message);
        setToast({ message, action, isError });
      },
      hideToast: () => setToast(null),
      registerHost: hostId => {
        setHostIds(ids => [...ids, hostId]);
        return () => setHostIds(ids => ids.filter(id => id !== hostId));
      },
    }),
    [],
  );
  const activeHostId = hostIds[hostIds.length - 1];
  const state = useMemo(() => ({ toast, activeHostId }), [toast, activeHostId]);

  return (
    <ToastActionsContext value={actions}>
      <ToastStateContext value={state}>{children}</ToastStateContext>
    </ToastActionsContext>
  );
};

export default ToastProvider;
