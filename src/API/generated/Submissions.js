// Generated from server/api/openapi.yaml by `npm run generate`. Do not edit.
export class Submissions {
  http;
  constructor(http) {
    this.http = http;
  }
  /**
   * @description Covers the forms whose submissions the user may read. With the own id as userId it covers all own submissions.
   *
   * @tags submissions
   * @name ListSubmissions
   * @summary One numbered page of submissions, with the total count.
   * @request GET:/submissions
   * @secure
   */
  listSubmissions = (query, params = {}) =>
    this.http.request({
      path: `/submissions`,
      method: "GET",
      query: query,
      secure: true,
      format: "json",
      ...params,
    });
  /**
   * @description The same id with the same content succeeds again, whatever has changed since. Errors: trial_ended; form_unavailable (404, the user may not use the form); form_version_missing (409, the version does not exist or its schemaNonce differs); blob_missing; id_conflict.
   *
   * @tags submissions
   * @name CreateSubmission
   * @summary Store a submission. Idempotent. Needs form use.
   * @request POST:/submissions
   * @secure
   */
  createSubmission = (data, params = {}) =>
    this.http.request({
      path: `/submissions`,
      method: "POST",
      body: data,
      secure: true,
      type: "application/json",
      format: "json",
      ...params,
    });
  /**
   * @description A page also ends after about 4 MiB. Repeat until nextCursor is null.
   *
   * @tags submissions
   * @name ExportSubmissions
   * @summary Large keyset pages for export and search.
   * @request GET:/submissions/export
   * @secure
   */
  exportSubmissions = (query, params = {}) =>
    this.http.request({
      path: `/submissions/export`,
      method: "GET",
      query: query,
      secure: true,
      format: "json",
      ...params,
    });
  /**
   * No description
   *
   * @tags submissions
   * @name CountSubmissions
   * @summary Counts of the submissions that match the filters.
   * @request GET:/submissions/counts
   * @secure
   */
  countSubmissions = (query, params = {}) =>
    this.http.request({
      path: `/submissions/counts`,
      method: "GET",
      query: query,
      secure: true,
      format: "json",
      ...params,
    });
  /**
   * No description
   *
   * @tags submissions
   * @name ListSubmitters
   * @summary Users who sent a submission that the caller may read.
   * @request GET:/submissions/submitters
   * @secure
   */
  listSubmitters = (query, params = {}) =>
    this.http.request({
      path: `/submissions/submitters`,
      method: "GET",
      query: query,
      secure: true,
      format: "json",
      ...params,
    });
  /**
   * No description
   *
   * @tags submissions
   * @name ApproveSubmissions
   * @summary Approve all or none. Needs submissions manage.
   * @request POST:/submissions/approve
   * @secure
   */
  approveSubmissions = (data, params = {}) =>
    this.http.request({
      path: `/submissions/approve`,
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
   * @tags submissions
   * @name DeleteSubmissions
   * @summary Delete all or none, with their blobs. Needs submissions manage.
   * @request POST:/submissions/delete
   * @secure
   */
  deleteSubmissions = (data, params = {}) =>
    this.http.request({
      path: `/submissions/delete`,
      method: "POST",
      body: data,
      secure: true,
      type: "application/json",
      ...params,
    });
  /**
   * No description
   *
   * @tags submissions
   * @name GetSubmission
   * @summary One submission. Needs submissions read, or to be its submitter.
   * @request GET:/submissions/{id}
   * @secure
   */
  getSubmission = (id, params = {}) =>
    this.http.request({
      path: `/submissions/${id}`,
      method: "GET",
      secure: true,
      format: "json",
      ...params,
    });
  /**
   * No description
   *
   * @tags submissions
   * @name ReviewSubmission
   * @summary Set the review state and comment. Needs submissions manage.
   * @request PUT:/submissions/{id}/review
   * @secure
   */
  reviewSubmission = (id, data, params = {}) =>
    this.http.request({
      path: `/submissions/${id}/review`,
      method: "PUT",
      body: data,
      secure: true,
      type: "application/json",
      format: "json",
      ...params,
    });
}
