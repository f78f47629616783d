// Generated from server/api/openapi.yaml by `npm run generate`. Do not edit.
export class System {
  http;
  constructor(http) {
    this.http = http;
  }
  /**
   * No description
   *
   * @tags system
   * @name GetHealth
   * @summary Liveness probe.
   * @request GET:/healthz
   */
  getHealth = (params = {}) =>
    this.http.request({
      path: `/healthz`,
      method: "GET",
      format: "json",
      ...params,
    });
  /**
   * No description
   *
   * @tags system
   * @name GetReadiness
   * @summary Readiness probe; 503 while the database is unreachable.
   * @request GET:/readyz
   */
  getReadiness = (params = {}) =>
    this.http.request({
      path: `/readyz`,
      method: "GET",
      format: "json",
      ...params,
    });
  /**
   * No description
   *
   * @tags system
   * @name GetConfig
   * @summary Public settings of this server.
   * @request GET:/config
   */
  getConfig = (params = {}) =>
    this.http.request({
      path: `/config`,
      method: "GET",
      format: "json",
      ...params,
    });
}
