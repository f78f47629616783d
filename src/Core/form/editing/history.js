const MAX_UNDO_STEPS = 200;

/**
 * @template T
 * @typedef {{ past: T[], present: T, future: T[], mergeKey?: string }} History
 */

/** @returns {History<unknown>} */
export const createHistory = present => ({ past: [], present, future: [] });

/**
 * Records an edit. Consecutive edits with the same `mergeKey` (the keystrokes
 * in one input) are one undo step, and each is applied to the state before the
 * first, so half-typed text has no lasting effect on keys or conditions.
 * @param {History<unknown>} history
 * @param {(state: unknown) => unknown} edit
 * @param {string} [mergeKey]
 */
export const recordEdit = (history, edit, mergeKey) => {
  const isMerged = mergeKey !== undefined && mergeKey === history.mergeKey;
  const past = isMerged
    ? history.past
    : [...history.past, history.present].slice(-MAX_UNDO_STEPS);
  return { past, present: edit(past[past.length - 1]), future: [], mergeKey };
};

/** @param {History<unknown>} history */
export const undoEdit = history => {
  const { past, present, future } = history;
  return past.length === 0
    ? history
    : {
        past: past.slice(0, -1),
        present: past[past.length - 1],
        future: [present, ...future],
      };
};

/** @param {History<unknown>} history */
export const redoEdit = history => {
  const { past, present, future } = history;
  return future.length === 0
    ? history
    : { past: [...past, present], present: future[0], future: future.slice(1) };
};
