import { compareText } from '../../Core/format';

/**
 * Resolves to all groups of the tenant, by name.
 *
 * @returns {(...thunkArguments: unknown[]) => Promise<import('../../API/generated/data-contracts').Group[]>}
 */
export const loadGroups =
  () =>
  async (dispatch, getState, { services }) => {
    const { groups } = await services.api.groups.listGroups();
    return groups.sort((left, right) => compareText(left.name, right.name));
  };

/**
 * Updates the group `id` at `revision`, or creates one without an `id`. Resolves to the stored group.
 *
 * @param {Partial<import('../../API/generated/data-contracts').Group>} group
 */
export const saveGroup =
  ({ id, name, memberIds, revision }) =>
  (dispatch, getState, { services: { api } }) => {
    const group = { name: name.trim(), memberIds };
    return id
      ? api.groups.updateGroup(id, { ...group, revision })
      : api.groups.createGroup(group);
  };

/** Deletes a group with its permissions; its members stay. */
export const deleteGroup =
  groupId =>
  (dispatch, getState, { services }) =>
    services.api.groups.deleteGroup(groupId);
