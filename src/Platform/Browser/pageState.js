const subscribeToEvents = (target, eventNames, listener) => {
  eventNames.forEach(name => target.addEventListener(name, listener));
  return () =>
    eventNames.forEach(name => target.removeEventListener(name, listener));
};

export const network = {
  getState: () => ({ isOnline: navigator.onLine, isMetered: false }),
  subscribe: listener =>
    subscribeToEvents(window, ['online', 'offline'], () =>
      listener(network.getState()),
    ),
};

export const appState = {
  isActive: () => document.visibilityState === 'visible',
  subscribe: listener =>
    subscribeToEvents(document, ['visibilitychange'], () =>
      listener(appState.isActive()),
    ),
};
