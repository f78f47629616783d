// Generated from server/api/openapi.yaml by `npm run generate`. Do not edit.
export class Tenants {
  http;
  constructor(http) {
    this.http = http;
  }
  /**
   * @description Errors: email_taken, sign_up_closed, invalid_code, invalid_password.
   *
   * @tags tenants
   * @name CreateTenant
   * @summary Create a tenant with its first admin and start the trial.
   * @request POST:/tenants
   */
  createTenant = (data, params = {}) =>
    this.http.request({
      path: `/tenants`,
      method: "POST",
      body: data,
      type: "application/json",
      format: "json",
      ...params,
    });
  /**
   * No description
   *
   * @tags tenants
   * @name UpdateTenantProfile
   * @summary Replace the encrypted address and logo. Admins only.
   * @request PUT:/tenant/profile
   * @secure
   */
  updateTenantProfile = (data, params = {}) =>
    this.http.request({
      path: `/tenant/profile`,
      method: "PUT",
      body: data,
      secure: true,
      type: "application/json",
      format: "json",
      ...params,
    });
}
