// Generated from server/api/openapi.yaml by `npm run generate`. Do not edit.
export class Users {
  http;
  constructor(http) {
    this.http = http;
  }
  /**
   * No description
   *
   * @tags users
   * @name ListUsers
   * @summary All users of the tenant. Admins only.
   * @request GET:/users
   * @secure
   */
  listUsers = (params = {}) =>
    this.http.request({
      path: `/users`,
      method: "GET",
      secure: true,
      format: "json",
      ...params,
    });
  /**
   * No description
   *
   * @tags users
   * @name UpdateUser
   * @summary Set the role and groups of a user. Admins only.
   * @request PUT:/users/{id}
   * @secure
   */
  updateUser = (id, data, params = {}) =>
    this.http.request({
      path: `/users/${id}`,
      method: "PUT",
      body: data,
      secure: true,
      type: "application/json",
      format: "json",
      ...params,
    });
  /**
   * No description
   *
   * @tags users
   * @name DeactivateUser
   * @summary Deactivate a user and revoke their devices. Admins only.
   * @request POST:/users/{id}/deactivate
   * @secure
   */
  deactivateUser = (id, params = {}) =>
    this.http.request({
      path: `/users/${id}/deactivate`,
      method: "POST",
      secure: true,
      format: "json",
      ...params,
    });
  /**
   * No description
   *
   * @tags users
   * @name ReactivateUser
   * @summary Let a deactivated user sign in again. Admins only.
   * @request POST:/users/{id}/reactivate
   * @secure
   */
  reactivateUser = (id, params = {}) =>
    this.http.request({
      path: `/users/${id}/reactivate`,
      method: "POST",
      secure: true,
      format: "json",
      ...params,
    });
}
