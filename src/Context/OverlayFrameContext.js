import { createContext } from 'react';

/** The style `{ left, top, width, height, borderRadius }` that confines an Overlay, or null for the whole window. */
export const OverlayFrameContext = createContext(null);
