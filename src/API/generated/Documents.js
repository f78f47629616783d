// Generated from server/api/openapi.yaml by `npm run generate`. Do not edit.
export class Documents {
  http;
  constructor(http) {
    this.http = http;
  }
  /**
   * No description
   *
   * @tags documents
   * @name CreateFolder
   * @summary Create a folder. Needs manage on the parent; admins only at the top.
   * @request POST:/folders
   * @secure
   */
  createFolder = (data, params = {}) =>
    this.http.request({
      path: `/folders`,
      method: "POST",
      body: data,
      secure: true,
      type: "application/json",
      format: "json",
      ...params,
    });
  /**
   * @description Errors: folder_cycle, folder_too_deep.
   *
   * @tags documents
   * @name UpdateFolder
   * @summary Rename or move a folder. Needs manage on it and on a new parent.
   * @request PUT:/folders/{id}
   * @secure
   */
  updateFolder = (id, data, params = {}) =>
    this.http.request({
      path: `/folders/${id}`,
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
   * @tags documents
   * @name DeleteFolder
   * @summary Delete a folder with its subfolders, files and blobs. Needs manage.
   * @request DELETE:/folders/{id}
   * @secure
   */
  deleteFolder = (id, params = {}) =>
    this.http.request({
      path: `/folders/${id}`,
      method: "DELETE",
      secure: true,
      ...params,
    });
  /**
   * No description
   *
   * @tags documents
   * @name CreateFile
   * @summary Create a file entry for an uploaded blob. Needs folder manage.
   * @request POST:/files
   * @secure
   */
  createFile = (data, params = {}) =>
    this.http.request({
      path: `/files`,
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
   * @tags documents
   * @name UpdateFile
   * @summary Rename or move a file. Needs manage on both folders.
   * @request PUT:/files/{id}
   * @secure
   */
  updateFile = (id, data, params = {}) =>
    this.http.request({
      path: `/files/${id}`,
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
   * @tags documents
   * @name DeleteFile
   * @summary Delete a file with its blob. Needs folder manage.
   * @request DELETE:/files/{id}
   * @secure
   */
  deleteFile = (id, params = {}) =>
    this.http.request({
      path: `/files/${id}`,
      method: "DELETE",
      secure: true,
      ...params,
    });
  /**
   * No description
   *
   * @tags documents
   * @name ReplaceFileContent
   * @summary Replace the blob and increment the version. Needs folder manage.
   * @request PUT:/files/{id}/content
   * @secure
   */
  replaceFileContent = (id, data, params = {}) =>
    this.http.request({
      path: `/files/${id}/content`,
      method: "PUT",
      body: data,
      secure: true,
      type: "application/json",
      format: "json",
      ...params,
    });
}
