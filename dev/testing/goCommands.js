import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';

// npm runs every script in the project's root directory.
const BINARY_DIRECTORY = path.resolve('.local/bin');

/**
 * Builds `server/cmd/<name>` and returns the path of the binary. SEALSHEET_BINARY_DIRECTORY
 * names a directory of prebuilt binaries to use instead, such as `dist`.
 */
export const buildGoCommand = async name => {
  if (process.env.SEALSHEET_BINARY_DIRECTORY) {
    return path.resolve(process.env.SEALSHEET_BINARY_DIRECTORY, name);
  }
  const binaryPath = path.join(BINARY_DIRECTORY, name);
  await promisify(execFile)('go', [
    'build',
    '-C',
    'server',
    '-trimpath',
    '-o',
    binaryPath,
    `./cmd/${name}`,
  ]);
  return binaryPath;
};

/**
 * Starts a process and waits for the first output line for which `parseUrl` returns a URL.
 *
 * @returns {Promise<{ url: string, pid: number, logLines: string[], stop(signal?: string): Promise<void> }>}
 */
export const startListeningProcess = async ({
  binaryPath,
  args = [],
  env,
  parseUrl,
  onLogLine,
}) => {
  const child = spawn(binaryPath, args, {
    env: { ...process.env, ...env },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  // A parent that fails must not leave its servers running.
  const killChild = () => child.kill();
  process.once('exit', killChild);
  child.once('close', () => process.off('exit', killChild));
  const closePromise = once(child, 'close');
  const logLines = [];
  const url = await new Promise((resolve, reject) => {
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on('line', line => {
        logLines.push(line);
        onLogLine?.(line);
        const parsedUrl = parseUrl(line);
        if (parsedUrl) {
          resolve(parsedUrl);
        }
      });
    }
    closePromise.then(
      ([exitCode]) =>
        reject(
          new Error(
            `${binaryPath} exited with code ${exitCode}:\n${logLines.join(
              '\n',
            )}`,
          ),
        ),
      reject,
    );
  });
  const stop = async (signal = 'SIGTERM') => {
    child.kill(signal);
    await closePromise;
  };
  return { url, pid: child.pid, logLines, stop };
};
