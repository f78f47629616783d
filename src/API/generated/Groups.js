// Generated from server/api/openapi.yaml by `npm run generate`. Do not edit.
export class Groups {
  http;
  constructor(http) {
    this.http = http;
  }
  /**
   * No description
   *
   * @tags groups
   * @name ListGroups
   * @summary All groups. Admins only.
   * @request GET:/groups
   * @secure
   */
  listGroups = (params = {}) =>
    this.http.request({
      path: `/groups`,
      method: "GET",
      secure: true,
      format: "json",
      ...params,
    });
  /**
   * No description
   *
   * @tags groups
   * @name CreateGroup
   * @summary Create a group. Admins only.
   * @request POST:/groups
   * @secure
   */
  createGroup = (data, params = {}) =>
    this.http.request({
      path: `/groups`,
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
   * @tags groups
   * @name UpdateGroup
   * @summary Set the name and members of a group. Admins only.
   * @request PUT:/groups/{id}
   * @secure
   */
  updateGroup = (id, data, params = {}) =>
    this.http.request({
      path: `/groups/${id}`,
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
   * @tags groups
   * @name DeleteGroup
   * @summary Delete a group with its permissions. Admins only.
   * @request DELETE:/groups/{id}
   * @secure
   */
  deleteGroup = (id, params = {}) =>
    this.http.request({
      path: `/groups/${id}`,
      method: "DELETE",
      secure: true,
      ...params,
    });
}
