import { createViteConfig } from '../../portal/createViteConfig.mjs';

export default ({ mode }) =>
  createViteConfig({
    name: 'phone',
    root: import.meta.dirname,
    mode,
    port: 5174,
  });
