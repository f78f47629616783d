import dayjs from 'dayjs';
import { throwIfAborted } from '../../Core/errors';
import { toFileName } from '../../Core/export/names';
import { createZipWriter, ZIP_MIME } from '../../Core/export/zip';
import { selectRecord } from '../../Redux/selectors';

/** Returns the name, without extension, of today's export of `filter`. */
export const getExportName =
  ({ filter, t }) =>
  (dispatch, getState, { platform }) => {
    const formName = selectRecord(getState(), 'form', filter?.formId)?.name;
    const date = dayjs(platform.clock.now()).format('YYYY-MM-DD');
    return `${toFileName(formName || t('report:allForms'))} ${date}`;
  };

/**
 * Hands a file to the user once `writeContent` has written all of it. Nothing
 * is handed over after a failure, after a cancellation or without content.
 *
 * @param {{ name: string, mime: string, signal?: AbortSignal }} file
 * @param {(write: (bytes: Uint8Array) => Promise<void>) => Promise<void>} writeContent
 */
export const saveFile =
  ({ name, mime, signal }, writeContent) =>
  async (dispatch, getState, { platform, services }) => {
    const { sessionSignal } = services;
    const writer = await platform.sharing.createFileWriter({ name, mime });
    let isEmpty = true;
    try {
      await writeContent(async bytes => {
        throwIfAborted(signal, sessionSignal);
        isEmpty = false;
        await writer.write(bytes);
      });
    } catch (error) {
      await writer.abort();
      throw error;
    }
    await (isEmpty ? writer.abort() : writer.finish());
  };

/** Like saveFile, for an archive that `addFiles(zipWriter)` fills. */
export const saveZip = ({ name, signal }, addFiles) =>
  saveFile({ name: `${name}.zip`, mime: ZIP_MIME, signal }, async write => {
    const zip = createZipWriter(write);
    await addFiles(zip);
    await zip.finish();
  });
