import { createContext } from 'react';

/** Tells the portal's navigator whether the current screen has unsaved changes. */
export const LeaveGuardContext = createContext(() => {});
