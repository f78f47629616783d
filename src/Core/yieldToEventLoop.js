/** Resolves in a later task, so that input and rendering can run during long work. */
export const yieldToEventLoop = () =>
  new Promise(resolve => setTimeout(resolve, 0));
