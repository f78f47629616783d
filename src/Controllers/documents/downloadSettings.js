import {
  selectCopiesByFileId,
  selectDownloadSettings,
} from '../../Redux/documentSelectors';
import { downloadSettingsChanged } from '../../Redux/downloadsSlice';
import {
  listDocumentFiles,
  writeDownloadSettings,
} from '../../Storage/documentStorage';
import { runAutomaticDownloads } from './automaticDownloads';
import { removeCopies } from './copies';
import { abortDownloads } from './downloads';

/**
 * Stores changed settings and applies them. Resolves when the resulting downloads end.
 *
 * @param {{ isMobileDataAllowed?: boolean, storageCapBytes?: number }} changes
 */
export const changeDownloadSettings =
  changes =>
  async (dispatch, getState, { platform }) => {
    const settings = { ...selectDownloadSettings(getState()), ...changes };
    await writeDownloadSettings(platform.preferences, settings);
    dispatch(downloadSettingsChanged(changes));
    await dispatch(runAutomaticDownloads());
  };

/** Deletes every complete and partial download from this device. */
export const removeAllDownloads =
  () =>
  async (dispatch, getState, { platform, services }) => {
    const { files } = platform;
    services.documents.downloadQueue = [];
    await dispatch(abortDownloads(() => true));
    await dispatch(removeCopies(Object.keys(selectCopiesByFileId(getState()))));
    for (const { path } of await listDocumentFiles(
      files,
      services.userDirectory,
    )) {
      await files.remove(path);
    }
  };
