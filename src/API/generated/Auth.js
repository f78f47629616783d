// Generated from server/api/openapi.yaml by `npm run generate`. Do not edit.
export class Auth {
  http;
  constructor(http) {
    this.http = http;
  }
  /**
   * @description An unknown address, a wrong password and a deactivated user all answer 401 invalid_credentials.
   *
   * @tags auth
   * @name CreateSession
   * @summary Sign in.
   * @request POST:/auth/login
   */
  createSession = (data, params = {}) =>
    this.http.request({
      path: `/auth/login`,
      method: "POST",
      body: data,
      type: "application/json",
      format: "json",
      ...params,
    });
  /**
   * No description
   *
   * @tags auth
   * @name DeleteSession
   * @summary End the current session.
   * @request POST:/auth/logout
   * @secure
   */
  deleteSession = (params = {}) =>
    this.http.request({
      path: `/auth/logout`,
      method: "POST",
      secure: true,
      ...params,
    });
  /**
   * @description Clients call this once half of the token lifetime has passed.
   *
   * @tags auth
   * @name RenewSession
   * @summary Issue a new token for the current session.
   * @request POST:/auth/renew
   * @secure
   */
  renewSession = (params = {}) =>
    this.http.request({
      path: `/auth/renew`,
      method: "POST",
      secure: true,
      format: "json",
      ...params,
    });
  /**
   * No description
   *
   * @tags auth
   * @name RequestPasswordReset
   * @summary Mail a reset link; 204 whether or not the address exists.
   * @request POST:/auth/password/forgot
   */
  requestPasswordReset = (data, params = {}) =>
    this.http.request({
      path: `/auth/password/forgot`,
      method: "POST",
      body: data,
      type: "application/json",
      ...params,
    });
  /**
   * No description
   *
   * @tags auth
   * @name ResetPassword
   * @summary Set a password with a mailed code and expire all sessions.
   * @request POST:/auth/password/reset
   */
  resetPassword = (data, params = {}) =>
    this.http.request({
      path: `/auth/password/reset`,
      method: "POST",
      body: data,
      type: "application/json",
      ...params,
    });
  /**
   * @description A wrong currentPassword answers 403 wrong_password.
   *
   * @tags auth
   * @name ChangePassword
   * @summary Change the password and expire all other sessions.
   * @request POST:/auth/password/change
   * @secure
   */
  changePassword = (data, params = {}) =>
    this.http.request({
      path: `/auth/password/change`,
      method: "POST",
      body: data,
      secure: true,
      type: "application/json",
      ...params,
    });
  /**
   * @description Writes an audit event. A wrong password answers 403 wrong_password.
   *
   * @tags auth
   * @name AuthorizeKeyDisplay
   * @summary Check the password before the client shows the tenant key. Admins only.
   * @request POST:/auth/key-display
   * @secure
   */
  authorizeKeyDisplay = (data, params = {}) =>
    this.http.request({
      path: `/auth/key-display`,
      method: "POST",
      body: data,
      secure: true,
      type: "application/json",
      ...params,
    });
}
