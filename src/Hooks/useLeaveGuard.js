import { useCallback, useContext, useLayoutEffect } from 'react';
import { LeaveGuardContext } from '../Context/LeaveGuardContext';

/**
 * Makes the portal ask before a navigation or a closed tab discards the screen.
 * @param {boolean} isBlocked
 * @returns {() => void} Lifts the guard, for a navigation that the screen starts itself.
 */
const useLeaveGuard = isBlocked => {
  const setIsBlocked = useContext(LeaveGuardContext);

  useLayoutEffect(() => {
    setIsBlocked(isBlocked);
    return () => setIsBlocked(false);
  }, [isBlocked, setIsBlocked]);

  return useCallback(() => setIsBlocked(false), [setIsBlocked]);
};

export default useLeaveGuard;
