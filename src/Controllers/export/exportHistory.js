import { selectTenant } from '../../Redux/selectors';

// The server cannot tell an export from a search, so the browser remembers it.
const getPreferenceKey = state => `hasExported:${selectTenant(state).id}`;

/** Records that this browser has exported the tenant's submissions. */
export const saveHasExported =
  () =>
  (dispatch, getState, { platform }) =>
    platform.preferences.setItem(getPreferenceKey(getState()), 'true');

/** Resolves to true once saveHasExported has run for the tenant. */
export const loadHasExported =
  () =>
  async (dispatch, getState, { platform }) =>
    (await platform.preferences.getItem(getPreferenceKey(getState()))) !== null;
