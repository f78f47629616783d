/** Resolves to the server's `PublicConfig`; needs no session. */
export const loadPublicConfig =
  () =>
  (dispatch, getState, { services }) =>
    services.api.system.getConfig();

/** Resolves to the `InvitationPreview` of a mailed code. */
export const previewInvitation =
  code =>
  (dispatch, getState, { services }) =>
    services.api.invitations.previewInvitation({ code });

/** Creates the invited user, without signing in. */
export const acceptInvitation =
  ({ code, displayName, password }) =>
  (dispatch, getState, { services }) =>
    services.api.invitations.acceptInvitation({
      code,
      displayName: displayName.trim(),
      password,
    });

/** Sets a new password with a mailed code. */
export const resetPassword =
  ({ code, password }) =>
  (dispatch, getState, { services }) =>
    services.api.auth.resetPassword({ code, password });
