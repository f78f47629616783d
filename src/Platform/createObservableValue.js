/** Holds a value and notifies subscribers each time that it is set. */
export const createObservableValue = initialValue => {
  const listeners = new Set();
  let value = initialValue;
  return {
    getValue: () => value,
    setValue: nextValue => {
      value = nextValue;
      listeners.forEach(listener => listener(value));
    },
    subscribe: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
};
