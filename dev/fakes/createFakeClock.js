const flushPendingTasks = () => new Promise(resolve => setTimeout(resolve, 0));

/**
 * Creates a clock whose time moves only through `advance`.
 *
 * @param {number} [startTimeMs]
 */
export const createFakeClock = (startTimeMs = Date.now()) => {
  const timers = new Set();
  let currentTimeMs = startTimeMs;

  const getSortedTimers = () =>
    [...timers].sort((first, second) => first.dueTimeMs - second.dueTimeMs);

  return {
    now: () => currentTimeMs,
    setTimeout: (callback, delayMs) => {
      const timer = { callback, dueTimeMs: currentTimeMs + delayMs };
      timers.add(timer);
      return timer;
    },
    clearTimeout: timer => {
      timers.delete(timer);
    },
    /** Returns the remaining delay of each pending timer, shortest first. */
    getPendingDelaysMs: () =>
      getSortedTimers().map(timer => timer.dueTimeMs - currentTimeMs),
    /** Moves the time forward and runs the timers that become due, in order. */
    advance: async durationMs => {
      const endTimeMs = currentTimeMs + durationMs;
      let [timer] = getSortedTimers();
      while (timer && timer.dueTimeMs <= endTimeMs) {
        timers.delete(timer);
        currentTimeMs = Math.max(currentTimeMs, timer.dueTimeMs);
        timer.callback();
        await flushPendingTasks();
        [timer] = getSortedTimers();
      }
      currentTimeMs = endTimeMs;
    },
  };
};
