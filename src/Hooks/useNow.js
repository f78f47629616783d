import { useEffect, useState } from 'react';
import { usePlatform } from '../Context/PlatformContext';

/** Returns the current time in ms, and re-renders the caller every `intervalMs`. */
const useNow = intervalMs => {
  const { clock } = usePlatform();
  const [tickCount, setTickCount] = useState(0);

  useEffect(() => {
    const handle = clock.setTimeout(
      () => setTickCount(tickCount + 1),
      intervalMs,
    );
    return () => clock.clearTimeout(handle);
  }, [clock, intervalMs, tickCount]);

  return clock.now();
};

export default useNow;
