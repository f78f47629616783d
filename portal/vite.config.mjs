import { mergeConfig } from 'vite';
import { createViteConfig } from './createViteConfig.mjs';

export default ({ mode }) =>
  mergeConfig(
    createViteConfig({
      name: 'portal',
      root: import.meta.dirname,
      mode,
      port: 5173,
    }),
    {
      // Vite does not scan workers, and reloads the page when it finds their packages later.
      optimizeDeps: {
        entries: ['index.html', '../src/Controllers/export/exportWorker.js'],
      },
    },
  );
