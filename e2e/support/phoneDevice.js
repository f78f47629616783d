/** Switches airplane mode on or off. */
export const setOffline = (page, isOffline) =>
  page.context().setOffline(isOffline);

/** Kills and restarts the app; its disk survives. Works offline too, as the app's code is on the device. */
export const restartPhone = async page => {
  await page.route('**/phone/**', async route =>
    route.fulfill({ response: await route.fetch() }),
  );
  await page.reload();
};

/** Shows `text` to the open code scanner. */
export const scanCode = async (page, text) => {
  await page.getByLabel('Fake camera').waitFor();
  await page.evaluate(code => window.phoneControls.scanCode(code), text);
};

/** Runs `action`, which opens a picker, and chooses `files` ({ name, mimeType, buffer }) in it. */
export const chooseFiles = async (page, action, files) => {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    action(),
  ]);
  await chooser.setFiles(files);
};

/** Returns all files and databases on the phone's disk as Latin-1 text, for searches for plaintext. */
export const readPhoneStoreText = page =>
  page.evaluate(() => {
    const { files, databases } = window.phoneControls.disk;
    const decoder = new TextDecoder('latin1');
    const chunks = [
      ...[...files.values()].flat(),
      ...[...databases.values()].map(database => database.export()),
    ];
    return [
      ...files.keys(),
      ...chunks.map(chunk => decoder.decode(chunk)),
    ].join('\n');
  });
