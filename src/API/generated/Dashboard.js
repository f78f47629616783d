// Generated from server/api/openapi.yaml by `npm run generate`. Do not edit.
export class Dashboard {
  http;
  constructor(http) {
    this.http = http;
  }
  /**
   * No description
   *
   * @tags dashboard
   * @name GetDashboard
   * @summary Counts over what the user may see.
   * @request GET:/dashboard
   * @secure
   */
  getDashboard = (query, params = {}) =>
    this.http.request({
      path: `/dashboard`,
      method: "GET",
      query: query,
      secure: true,
      format: "json",
      ...params,
    });
}
