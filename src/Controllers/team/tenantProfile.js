import { toBase64 } from '@exodus/bytes/base64.js';
import { getRecordAssociatedData } from '../../Core/crypto';
import { selectTenant } from '../../Redux/selectors';
import { storeRecord } from '../records';

// The logo is inline in a record that every device syncs and every report embeds.
const MAX_LOGO_EDGE_PIXELS = 900;

/** Lets the user choose a picture. Resolves to it as a data URI, or to null on cancel. */
export const pickLogo =
  () =>
  async (dispatch, getState, { platform }) => {
    const [photo] = await platform.pickers.pickPhotos({
      source: 'library',
      limit: 1,
      maxEdgePixels: MAX_LOGO_EDGE_PIXELS,
    });
    if (!photo) {
      return null;
    }
    const bytes = await photo
      .readBytes(0, photo.sizeBytes)
      .finally(photo.dispose);
    return `data:${photo.mime};base64,${toBase64(bytes)}`;
  };

/**
 * Encrypts and stores the letterhead of the reports.
 * @param {{ address: string, logoUri: string|null, revision: number }} profile
 *   `revision` is that of the record being replaced, or 0 for the first.
 */
export const saveTenantProfile =
  ({ address, logoUri, revision }) =>
  async (dispatch, getState, { services: { api, cipher } }) => {
    const associatedData = getRecordAssociatedData(
      'tenantProfile',
      selectTenant(getState()).id,
    );
    const payload = await cipher.encryptRecord(associatedData, {
      address: address.trim(),
      logoUri,
    });
    const stored = await api.tenants.updateTenantProfile({ payload, revision });
    return dispatch(storeRecord('tenantProfile', stored));
  };
