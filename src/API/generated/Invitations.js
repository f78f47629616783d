// Generated from server/api/openapi.yaml by `npm run generate`. Do not edit.
export class Invitations {
  http;
  constructor(http) {
    this.http = http;
  }
  /**
   * No description
   *
   * @tags invitations
   * @name CreateInvitations
   * @summary Invite up to 100 addresses. Admins only.
   * @request POST:/auth/invite
   * @secure
   */
  createInvitations = (data, params = {}) =>
    this.http.request({
      path: `/auth/invite`,
      method: "POST",
      body: data,
      secure: true,
      type: "application/json",
      format: "json",
      ...params,
    });
  /**
   * No description
   *
   * @tags invitations
   * @name PreviewInvitation
   * @summary Describe the invitation that a code belongs to.
   * @request POST:/auth/invitation/preview
   */
  previewInvitation = (data, params = {}) =>
    this.http.request({
      path: `/auth/invitation/preview`,
      method: "POST",
      body: data,
      type: "application/json",
      format: "json",
      ...params,
    });
  /**
   * No description
   *
   * @tags invitations
   * @name AcceptInvitation
   * @summary Create the invited user. Does not sign in.
   * @request POST:/auth/invitation/accept
   */
  acceptInvitation = (data, params = {}) =>
    this.http.request({
      path: `/auth/invitation/accept`,
      method: "POST",
      body: data,
      type: "application/json",
      format: "json",
      ...params,
    });
  /**
   * No description
   *
   * @tags invitations
   * @name ListInvitations
   * @summary Invitations that are not yet accepted. Admins only.
   * @request GET:/invitations
   * @secure
   */
  listInvitations = (params = {}) =>
    this.http.request({
      path: `/invitations`,
      method: "GET",
      secure: true,
      format: "json",
      ...params,
    });
  /**
   * No description
   *
   * @tags invitations
   * @name CancelInvitation
   * @summary Cancel an invitation. Admins only.
   * @request DELETE:/invitations/{id}
   * @secure
   */
  cancelInvitation = (id, params = {}) =>
    this.http.request({
      path: `/invitations/${id}`,
      method: "DELETE",
      secure: true,
      ...params,
    });
  /**
   * No description
   *
   * @tags invitations
   * @name ResendInvitation
   * @summary Mail a new code. Admins only.
   * @request POST:/invitations/{id}/resend
   * @secure
   */
  resendInvitation = (id, params = {}) =>
    this.http.request({
      path: `/invitations/${id}/resend`,
      method: "POST",
      secure: true,
      format: "json",
      ...params,
    });
  /**
   * No description
   *
   * @tags invitations
   * @name CreateInvitationLink
   * @summary Issue a new code and return its link. Admins only.
   * @request POST:/invitations/{id}/link
   * @secure
   */
  createInvitationLink = (id, params = {}) =>
    this.http.request({
      path: `/invitations/${id}/link`,
      method: "POST",
      secure: true,
      format: "json",
      ...params,
    });
}
