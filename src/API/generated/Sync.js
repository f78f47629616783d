// Generated from server/api/openapi.yaml by `npm run generate`. Do not edit.
export class Sync {
  http;
  constructor(http) {
    this.http = http;
  }
  /**
   * @description Send no position for a first sync, and afterwards the stored position, verbatim. Repeat while hasMore is true.
   *
   * @tags sync
   * @name GetChanges
   * @summary One page of the records that changed after a position.
   * @request GET:/sync
   * @secure
   */
  getChanges = (query, params = {}) =>
    this.http.request({
      path: `/sync`,
      method: "GET",
      query: query,
      secure: true,
      format: "json",
      ...params,
    });
}
