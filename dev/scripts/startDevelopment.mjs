// Runs every process of the development environment; when one exits, all stop.
import concurrently from 'concurrently';

const { result } = concurrently(
  [
    {
      name: 'server',
      command:
        'node dev/scripts/runModule.mjs dev/scripts/runDevelopmentServer.js',
    },
    {
      name: 'portal',
      command: 'vite --config portal/vite.config.mjs --logLevel warn',
    },
    {
      name: 'preview',
      command: 'vite --config dev/preview/vite.config.mjs --logLevel warn',
    },
    { name: 'metro', command: 'react-native start --no-interactive' },
  ],
  {
    killOthersOn: ['failure', 'success'],
    prefixColors: ['blue', 'green', 'magenta', 'cyan'],
  },
);

await result.catch(() => {
  process.exitCode = 1;
});
