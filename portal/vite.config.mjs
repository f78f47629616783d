import { createViteConfig } from './createViteConfig.mjs';

export default ({ mode }) =>
  createViteConfig({
    name: 'portal',
    root: import.meta.dirname,
    mode,
    port: 5173,
  });
