// Generated from server/api/openapi.yaml by `npm run generate`. Do not edit.
export class Audit {
  http;
  constructor(http) {
    this.http = http;
  }
  /**
   * No description
   *
   * @tags audit
   * @name ListAuditEvents
   * @summary Audit events, newest first. Admins only.
   * @request GET:/audit-events
   * @secure
   */
  listAuditEvents = (query, params = {}) =>
    this.http.request({
      path: `/audit-events`,
      method: "GET",
      query: query,
      secure: true,
      format: "json",
      ...params,
    });
}
