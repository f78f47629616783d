/**
 * Resolves to the invitations that are not yet accepted.
 *
 * @returns {(...thunkArguments: unknown[]) => Promise<import('../../API/generated/data-contracts').Invitation[]>}
 */
export const loadInvitations =
  () =>
  async (dispatch, getState, { services }) =>
    (await services.api.invitations.listInvitations()).invitations;

/**
 * Mails an invitation in `locale` to each address. Resolves to `{ invitations, skipped }`.
 *
 * @param {import('../../API/generated/data-contracts').CreateInvitationsRequest} request
 */
export const inviteUsers =
  ({ emails, role, groupIds, locale }) =>
  (dispatch, getState, { services }) =>
    services.api.invitations.createInvitations({
      emails,
      role,
      groupIds,
      locale,
    });

/** Mails a new code. */
export const resendInvitation =
  invitationId =>
  (dispatch, getState, { services }) =>
    services.api.invitations.resendInvitation(invitationId);

/** Issues a new code and resolves to `{ url, expiresAt }`. */
export const createInvitationLink =
  invitationId =>
  (dispatch, getState, { services }) =>
    services.api.invitations.createInvitationLink(invitationId);

/** Deletes an invitation, so that its link stops working. */
export const cancelInvitation =
  invitationId =>
  (dispatch, getState, { services }) =>
    services.api.invitations.cancelInvitation(invitationId);
