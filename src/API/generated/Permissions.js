// Generated from server/api/openapi.yaml by `npm run generate`. Do not edit.
export class Permissions {
  http;
  constructor(http) {
    this.http = http;
  }
  /**
   * No description
   *
   * @tags permissions
   * @name ListPermissions
   * @summary All permissions of all groups. Admins only.
   * @request GET:/permissions
   * @secure
   */
  listPermissions = (params = {}) =>
    this.http.request({
      path: `/permissions`,
      method: "GET",
      secure: true,
      format: "json",
      ...params,
    });
  /**
   * No description
   *
   * @tags permissions
   * @name SetPermission
   * @summary Set or remove the level of one group on one target. Admins only.
   * @request PUT:/permissions
   * @secure
   */
  setPermission = (data, params = {}) =>
    this.http.request({
      path: `/permissions`,
      method: "PUT",
      body: data,
      secure: true,
      type: "application/json",
      ...params,
    });
}
