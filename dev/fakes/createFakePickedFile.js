/**
 * @param {{ name: string, mime: string, bytes: Uint8Array, width?: number, height?: number }} file
 * @returns {import('../../src/Platform/types').PickedFile & { isDisposed: boolean }}
 */
export const createFakePickedFile = ({ bytes, ...metadata }) => {
  const pickedFile = {
    ...metadata,
    sizeBytes: bytes.length,
    isDisposed: false,
    readBytes: async (offset, length) =>
      new Uint8Array(bytes.subarray(offset, offset + length)),
    dispose: async () => {
      pickedFile.isDisposed = true;
    },
  };
  return pickedFile;
};
