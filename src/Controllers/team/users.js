import { compareText } from '../../Core/format';

/**
 * Resolves to all users of the tenant, by name.
 *
 * @returns {(...thunkArguments: unknown[]) => Promise<import('../../API/generated/data-contracts').TeamUser[]>}
 */
export const loadUsers =
  () =>
  async (dispatch, getState, { services }) => {
    const { users } = await services.api.users.listUsers();
    return users.sort((left, right) =>
      compareText(left.displayName, right.displayName),
    );
  };

/**
 * Sets a user's role and groups; rejects with `revision_conflict` if `revision` is stale.
 *
 * @param {string} userId
 * @param {import('../../API/generated/data-contracts').UpdateUserRequest} changes
 */
export const updateUser =
  (userId, { role, groupIds, revision }) =>
  (dispatch, getState, { services }) =>
    services.api.users.updateUser(userId, { role, groupIds, revision });

/** Reactivates a user, or deactivates one and revokes their devices. */
export const setUserActive =
  (userId, isActive) =>
  (dispatch, getState, { services: { api } }) =>
    isActive
      ? api.users.reactivateUser(userId)
      : api.users.deactivateUser(userId);

/**
 * Resolves to a user's signed-in devices.
 *
 * @returns {(...thunkArguments: unknown[]) => Promise<import('../../API/generated/data-contracts').Device[]>}
 */
export const loadDevices =
  userId =>
  async (dispatch, getState, { services }) =>
    (await services.api.devices.listDevices(userId)).devices;

/** Ends a device's session; the device deletes its key and cache when it next connects. */
export const revokeDevice =
  deviceId =>
  (dispatch, getState, { services }) =>
    services.api.devices.revokeDevice(deviceId);
