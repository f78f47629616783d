// Generated from server/api/openapi.yaml by `npm run generate`. Do not edit.
export class Devices {
  http;
  constructor(http) {
    this.http = http;
  }
  /**
   * No description
   *
   * @tags devices
   * @name ListDevices
   * @summary The sessions of a user. Admins, or that user.
   * @request GET:/users/{id}/devices
   * @secure
   */
  listDevices = (id, params = {}) =>
    this.http.request({
      path: `/users/${id}/devices`,
      method: "GET",
      secure: true,
      format: "json",
      ...params,
    });
  /**
   * No description
   *
   * @tags devices
   * @name RevokeDevice
   * @summary Revoke a session. Admins, or its user.
   * @request DELETE:/devices/{id}
   * @secure
   */
  revokeDevice = (id, params = {}) =>
    this.http.request({
      path: `/devices/${id}`,
      method: "DELETE",
      secure: true,
      ...params,
    });
}
