// Generated from server/api/openapi.yaml by `npm run generate`. Do not edit.
export class Forms {
  http;
  constructor(http) {
    this.http = http;
  }
  /**
   * No description
   *
   * @tags forms
   * @name CreateForm
   * @summary Create a draft form. Admins only.
   * @request POST:/forms
   * @secure
   */
  createForm = (data, params = {}) =>
    this.http.request({
      path: `/forms`,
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
   * @tags forms
   * @name DeleteForm
   * @summary Delete a form that was never published. Needs form manage.
   * @request DELETE:/forms/{id}
   * @secure
   */
  deleteForm = (id, params = {}) =>
    this.http.request({
      path: `/forms/${id}`,
      method: "DELETE",
      secure: true,
      ...params,
    });
  /**
   * No description
   *
   * @tags forms
   * @name GetFormDraft
   * @summary The form with its unpublished schema. Needs form manage.
   * @request GET:/forms/{id}/draft
   * @secure
   */
  getFormDraft = (id, params = {}) =>
    this.http.request({
      path: `/forms/${id}/draft`,
      method: "GET",
      secure: true,
      format: "json",
      ...params,
    });
  /**
   * @description A form that has a version keeps its name until the next one is published.
   *
   * @tags forms
   * @name SaveFormDraft
   * @summary Save the unpublished name and schema. Needs form manage.
   * @request PUT:/forms/{id}/draft
   * @secure
   */
  saveFormDraft = (id, data, params = {}) =>
    this.http.request({
      path: `/forms/${id}/draft`,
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
   * @tags forms
   * @name ListFormVersions
   * @summary All versions, oldest first. Needs any permission on the form.
   * @request GET:/forms/{id}/versions
   * @secure
   */
  listFormVersions = (id, params = {}) =>
    this.http.request({
      path: `/forms/${id}/versions`,
      method: "GET",
      secure: true,
      format: "json",
      ...params,
    });
  /**
   * No description
   *
   * @tags forms
   * @name PublishForm
   * @summary Publish the next version and clear the draft. Needs form manage.
   * @request POST:/forms/{id}/versions
   * @secure
   */
  publishForm = (id, data, params = {}) =>
    this.http.request({
      path: `/forms/${id}/versions`,
      method: "POST",
      body: data,
      secure: true,
      type: "application/json",
      format: "json",
      ...params,
    });
  /**
   * @description Needs any permission on the form, or an own submission of that version.
   *
   * @tags forms
   * @name GetFormVersion
   * @summary One version, with its form.
   * @request GET:/forms/{id}/versions/{version}
   * @secure
   */
  getFormVersion = (id, version, params = {}) =>
    this.http.request({
      path: `/forms/${id}/versions/${version}`,
      method: "GET",
      secure: true,
      format: "json",
      ...params,
    });
  /**
   * No description
   *
   * @tags forms
   * @name ArchiveForm
   * @summary Withdraw a form from the phones. Needs form manage.
   * @request POST:/forms/{id}/archive
   * @secure
   */
  archiveForm = (id, params = {}) =>
    this.http.request({
      path: `/forms/${id}/archive`,
      method: "POST",
      secure: true,
      format: "json",
      ...params,
    });
  /**
   * No description
   *
   * @tags forms
   * @name RestoreForm
   * @summary Undo archiving. Needs form manage.
   * @request POST:/forms/{id}/restore
   * @secure
   */
  restoreForm = (id, params = {}) =>
    this.http.request({
      path: `/forms/${id}/restore`,
      method: "POST",
      secure: true,
      format: "json",
      ...params,
    });
}
