import { readFile } from 'node:fs/promises';

/** Runs `action` and returns the file that it downloads. */
export const captureDownload = async (page, action) => {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    action(),
  ]);
  return {
    name: download.suggestedFilename(),
    bytes: await readFile(await download.path()),
  };
};
