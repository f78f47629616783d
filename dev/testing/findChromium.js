import { existsSync } from 'node:fs';
import path from 'node:path';

const COMMAND_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const MACOS_PATHS = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

/** Returns the path of the system's Chromium. */
export const findChromium = () => {
  const commandPaths = COMMAND_NAMES.flatMap(name =>
    process.env.PATH.split(path.delimiter).map(directory =>
      path.join(directory, name),
    ),
  );
  const chromiumPath =
    process.env.CHROMIUM_PATH ||
    [...commandPaths, ...MACOS_PATHS].find(existsSync);
  if (!chromiumPath) {
    throw new Error(
      'Chromium is not on PATH. Install it or set CHROMIUM_PATH.',
    );
  }
  return chromiumPath;
};
