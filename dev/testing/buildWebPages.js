import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

export const PORTAL_CONFIG_PATH = 'portal/vite.config.mjs';
export const PREVIEW_CONFIG_PATH = 'dev/preview/vite.config.mjs';

/** Makes the production build of the page that `configPath` configures. */
export const buildWebPage = (configPath, outputDirectory) =>
  promisify(execFile)(
    'npx',
    ['vite', 'build', '--config', configPath, '--outDir', outputDirectory],
    {
      env: { ...process.env, NODE_ENV: 'production' },
    },
  );
