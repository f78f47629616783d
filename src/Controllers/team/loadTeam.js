import { loadGroups } from './groups';
import { loadInvitations } from './invitations';
import { loadUsers } from './users';

/** Resolves to `{ users, groups, invitations }`. */
export const loadTeam = () => async dispatch => {
  const [users, groups, invitations] = await Promise.all([
    dispatch(loadUsers()),
    dispatch(loadGroups()),
    dispatch(loadInvitations()),
  ]);
  return { users, groups, invitations };
};
