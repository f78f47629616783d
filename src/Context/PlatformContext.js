import { createContext, useContext } from 'react';

const PlatformContext = createContext(null);

export const PlatformProvider = ({ platform, children }) => (
  <PlatformContext.Provider value={platform}>
    {children}
  </PlatformContext.Provider>
);

/** @returns {import('../Platform/types').Platform} */
export const usePlatform = () => useContext(PlatformContext);
