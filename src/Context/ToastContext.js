import { createContext } from 'react';

/** The stable functions `{ showToast, hideToast, registerHost }` of ToastProvider. */
export const ToastActionsContext = createContext(null);

/** `{ toast, activeHostId }`: the current toast or null, and the ToastHost that draws it. */
export const ToastStateContext = createContext(null);
