// Generated from server/api/openapi.yaml by `npm run generate`. Do not edit.
export class Tasks {
  http;
  constructor(http) {
    this.http = http;
  }
  /**
   * No description
   *
   * @tags tasks
   * @name ListAssignees
   * @summary Active users who may use the form. Needs submissions manage.
   * @request GET:/forms/{id}/assignees
   * @secure
   */
  listAssignees = (id, params = {}) =>
    this.http.request({
      path: `/forms/${id}/assignees`,
      method: "GET",
      secure: true,
      format: "json",
      ...params,
    });
  /**
   * @description Errors: assignee_not_permitted, invalid_state (the form is not published).
   *
   * @tags tasks
   * @name CreateTask
   * @summary Assign a published form. Needs submissions manage.
   * @request POST:/tasks
   * @secure
   */
  createTask = (data, params = {}) =>
    this.http.request({
      path: `/tasks`,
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
   * @tags tasks
   * @name UpdateTask
   * @summary Edit or reassign an open task. Needs submissions manage.
   * @request PUT:/tasks/{id}
   * @secure
   */
  updateTask = (id, data, params = {}) =>
    this.http.request({
      path: `/tasks/${id}`,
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
   * @tags tasks
   * @name CancelTask
   * @summary Cancel an open task. Needs submissions manage.
   * @request POST:/tasks/{id}/cancel
   * @secure
   */
  cancelTask = (id, params = {}) =>
    this.http.request({
      path: `/tasks/${id}/cancel`,
      method: "POST",
      secure: true,
      format: "json",
      ...params,
    });
}
