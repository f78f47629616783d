import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { expect } from '@playwright/test';
import { dumpDatabaseText, queryDatabase } from '../../dev/testing/databases';

const readDirectoryText = async directory => {
  const entries = await readdir(directory, {
    recursive: true,
    withFileTypes: true,
  });
  const texts = [];
  for (const entry of entries.filter(candidate => candidate.isFile())) {
    // A test that runs in parallel can delete or rename a blob after it was listed.
    const text = await readFile(
      path.join(entry.parentPath, entry.name),
      'utf8',
    ).catch(error => {
      if (error.code !== 'ENOENT') {
        throw error;
      }
    });
    texts.push(entry.name, text);
  }
  return texts.join('\n');
};

/** Returns those of `texts` that occur in any database table, the blob directory or the server's log. */
export const findPlaintextOnServer = async (stack, texts) => {
  const storedTexts = [
    await dumpDatabaseText(stack.databaseUrl),
    await readDirectoryText(stack.blobDirectory),
    await readFile(stack.logPath, 'utf8'),
  ];
  return texts.filter(text =>
    storedTexts.some(storedText => storedText.includes(text)),
  );
};

export const expireTrial = (stack, tenantId) =>
  queryDatabase(
    stack.databaseUrl,
    "UPDATE tenants SET trial_ends_at = now() - interval '1 day' WHERE id = $1",
    [tenantId],
  );

/** Waits for the mail to `recipient` with the given index, and returns `{ subject, text, links }`. */
export const waitForMail = async (stack, recipient, mailIndex = 0) => {
  const findMail = async () =>
    (await readFile(stack.mailPath, 'utf8'))
      .split('\n')
      .slice(0, -1)
      .map(line => JSON.parse(line))
      .filter(mail => mail.recipient === recipient)[mailIndex];
  await expect.poll(findMail).toBeDefined();
  return findMail();
};
