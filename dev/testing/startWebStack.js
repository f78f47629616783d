import { appendFileSync } from 'node:fs';
import { appendFile, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import {
  PORTAL_CONFIG_PATH,
  PREVIEW_CONFIG_PATH,
  buildWebPage,
} from './buildWebPages';
import { startListeningProcess } from './goCommands';
import { findFreePort, startServer } from './servers';
import { startMailReceiver } from './startMailReceiver';

const servePreview = async (outputDirectory, serverUrl) => {
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}/phone/`;
  return startListeningProcess({
    binaryPath: path.resolve('node_modules/.bin/vite'),
    args: [
      'preview',
      '--config',
      PREVIEW_CONFIG_PATH,
      '--outDir',
      outputDirectory,
      '--port',
      String(port),
    ],
    env: {
      API_URL: serverUrl,
      VITE_CACHE_DIRECTORY: `${outputDirectory}-cache`,
      NO_COLOR: '1',
    },
    parseUrl: line => line.includes(url) && url,
  });
};

/**
 * Starts the real server with the production build of the portal, a production build of
 * the phone preview, and an SMTP receiver that appends each mail to `mailPath` as JSON.
 */
export const startWebStack = async () => {
  const directory = await mkdtemp(path.join(tmpdir(), 'sealsheet-stack-'));
  const [portalDirectory, previewDirectory, mailPath, logPath] = [
    'portal',
    'phone',
    'mail.jsonl',
    'server.log',
  ].map(name => path.join(directory, name));
  await buildWebPage(PORTAL_CONFIG_PATH, portalDirectory);
  await buildWebPage(PREVIEW_CONFIG_PATH, previewDirectory);
  await writeFile(mailPath, '');

  const mailReceiver = await startMailReceiver({
    onMail: mail => appendFile(mailPath, `${JSON.stringify(mail)}\n`),
  });
  const server = await startServer({
    env: {
      PORTAL_DIRECTORY: portalDirectory,
      SMTP_PORT: String(mailReceiver.port),
      LOG_LEVEL: 'debug',
    },
    onLogLine: line => appendFileSync(logPath, `${line}\n`),
  });
  const preview = await servePreview(previewDirectory, server.url);

  return {
    serverUrl: server.url,
    portalUrl: `${server.url}/portal/`,
    phoneUrl: preview.url,
    databaseUrl: server.databaseUrl,
    blobDirectory: server.blobDirectory,
    mailPath,
    logPath,
    stop: async () => {
      await preview.stop();
      await server.stop();
      await mailReceiver.stop();
      await rm(directory, { recursive: true, force: true });
    },
  };
};
