import { useCallback, useLayoutEffect, useRef, useState } from 'react';
import { isCancelled } from '../Core/errors';
import useToast from './useToast';

const IDLE_STATE = { isPending: false, error: null };

/**
 * Tracks an asynchronous action. `run` keeps its identity, never rejects,
 * ignores a call while one is pending, and resolves to `{ isSuccess, value, error }`.
 * @param {(...args: any[]) => Promise<any>} action
 * @param {{ isErrorToasted?: boolean }} [options]
 */
const useAction = (action, { isErrorToasted = false } = {}) => {
  const { showErrorToast } = useToast();
  const [state, setState] = useState(IDLE_STATE);
  const isPendingRef = useRef(false);
  const actionRef = useRef(action);

  useLayoutEffect(() => {
    actionRef.current = action;
  });

  const run = useCallback(
    async (...args) => {
      if (isPendingRef.current) {
        return { isSuccess: false };
      }
      isPendingRef.current = true;
      setState({ isPending: true, error: null });
      try {
        const value = await actionRef.current(...args);
        setState(IDLE_STATE);
        return { isSuccess: true, value };
      } catch (error) {
        const isReported = !isCancelled(error);
        setState({ isPending: false, error: isReported ? error : null });
        if (isReported && isErrorToasted) {
          showErrorToast(error);
        }
        return { isSuccess: false, error };
      } finally {
        isPendingRef.current = false;
      }
    },
    [isErrorToasted, showErrorToast],
  );

  const clearError = useCallback(
    () => setState(current => (current.error ? IDLE_STATE : current)),
    [],
  );

  return { ...state, run, clearError };
};

export default useAction;
