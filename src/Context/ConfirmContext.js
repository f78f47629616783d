import { createContext } from 'react';

/** The function that opens the confirmation dialog; read through `useConfirm`. */
export const ConfirmContext = createContext(null);
