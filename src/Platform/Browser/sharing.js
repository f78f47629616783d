// The browser reads the object URL asynchronously after the click.
const OBJECT_URL_LIFETIME_MS = 60000;

const downloadBlob = (blob, fileName) => {
  const href = URL.createObjectURL(blob);
  Object.assign(document.createElement('a'), {
    href,
    download: fileName,
  }).click();
  setTimeout(() => URL.revokeObjectURL(href), OBJECT_URL_LIFETIME_MS);
};

export const sharing = {
  /** @returns {Promise<import('../types').FileWriter>} */
  createFileWriter: async ({ name }) => {
    // Blob parts live outside the JavaScript heap, and the browser can page them to disk.
    let parts = [];
    return {
      write: async bytes => {
        parts.push(new Blob([bytes]));
      },
      // The generic type keeps an uploaded HTML or SVG file from rendering in this origin.
      finish: async () =>
        downloadBlob(
          new Blob(parts, { type: 'application/octet-stream' }),
          name,
        ),
      abort: async () => {
        parts = [];
      },
    };
  },
};
