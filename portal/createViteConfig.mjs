import path from 'node:path';
import react from '@vitejs/plugin-react';
import { transformWithOxc } from 'vite';
import { subsetIconFont } from './subsetIconFont.mjs';

const PROJECT_DIRECTORY = path.resolve(import.meta.dirname, '..');

// Libraries ship their browser builds as `.web.js` files. The app has none.
const EXTENSIONS = ['.web.mjs', '.web.js', '.mjs', '.js', '.json'];
const MODULE_TYPES = { '.js': 'jsx' };

/** React Native projects keep JSX in `.js` files, which Vite parses without it. */
const transformJsx = isDevelopment => ({
  name: 'transform-jsx',
  enforce: 'pre',
  transform: {
    filter: { id: { include: /\.js$/, exclude: /node_modules/ } },
    handler: (code, id) =>
      transformWithOxc(code, id, {
        lang: 'jsx',
        jsx: { runtime: 'automatic', development: isDevelopment },
      }),
  },
});

/** The start page's address has no trailing slash, which Vite alone answers with an error. */
const redirectToBase = name => ({
  name: 'redirect-to-base',
  configureServer: server => {
    server.middlewares.use((request, response, next) => {
      if (request.url === `/${name}`) {
        response.writeHead(302, { location: `/${name}/` }).end();
      } else {
        next();
      }
    });
  },
});

/**
 * Returns the Vite configuration of a react-native-web page that is served under
 * `/<name>/`. While Vite serves it, every other path goes to the API server.
 */
export const createViteConfig = ({ name, root, mode, port }) => {
  const isDevelopment = mode === 'development';
  const define = { __DEV__: String(isDevelopment), global: 'globalThis' };
  return {
    root,
    base: `/${name}/`,
    // Vite allows one server per cache directory, so each test stack names its own.
    cacheDir:
      process.env.VITE_CACHE_DIRECTORY ??
      path.join(PROJECT_DIRECTORY, 'node_modules/.vite', name),
    define,
    plugins: [
      transformJsx(isDevelopment),
      react(),
      redirectToBase(name),
      subsetIconFont(path.join(PROJECT_DIRECTORY, 'src')),
    ],
    resolve: {
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      extensions: EXTENSIONS,
    },
    optimizeDeps: {
      rolldownOptions: {
        moduleTypes: MODULE_TYPES,
        resolve: { extensions: EXTENSIONS },
        transform: { define },
      },
    },
    worker: { format: 'es' },
    build: {
      outDir: path.join(PROJECT_DIRECTORY, 'dist', name),
      emptyOutDir: true,
      chunkSizeWarningLimit: 2000,
      // The content security policy allows no data: fonts.
      assetsInlineLimit: 0,
      rolldownOptions: { moduleTypes: MODULE_TYPES },
    },
    server: {
      host: '127.0.0.1',
      port,
      strictPort: true,
      proxy: {
        [`^/(?!${name}/|$)`]: {
          target: process.env.API_URL ?? 'http://127.0.0.1:8080',
          ws: true,
        },
      },
    },
  };
};
