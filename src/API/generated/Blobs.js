// Generated from server/api/openapi.yaml by `npm run generate`. Do not edit.
export class Blobs {
  http;
  constructor(http) {
    this.http = http;
  }
  /**
   * @description With Content-Range the body is one part, and parts are consecutive. The client continues at the receivedBytes of the response. A part that starts after the stored bytes answers 409 blob_offset_mismatch with receivedBytes. Errors: payload_too_large, storage_limit_reached, storage_full, trial_ended, id_conflict.
   *
   * @tags blobs
   * @name UploadBlob
   * @summary Upload a whole blob, or its next part. Idempotent.
   * @request PUT:/blobs/{id}
   * @secure
   */
  uploadBlob = (id, data, params = {}) =>
    this.http.request({
      path: `/blobs/${id}`,
      method: "PUT",
      body: data,
      secure: true,
      format: "json",
      ...params,
    });
  /**
   * No description
   *
   * @tags blobs
   * @name DownloadBlob
   * @summary Download a blob, or a range of it, through the permissions of its owning record.
   * @request GET:/blobs/{id}
   * @secure
   */
  downloadBlob = (id, params = {}) =>
    this.http.request({
      path: `/blobs/${id}`,
      method: "GET",
      secure: true,
      ...params,
    });
}
