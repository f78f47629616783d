// Generated from server/api/openapi.yaml by `npm run generate`. Do not edit.
export class Contacts {
  http;
  constructor(http) {
    this.http = http;
  }
  /**
   * No description
   *
   * @tags contacts
   * @name CreateContactGroup
   * @summary Create a contact group. Admins only.
   * @request POST:/contact-groups
   * @secure
   */
  createContactGroup = (data, params = {}) =>
    this.http.request({
      path: `/contact-groups`,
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
   * @tags contacts
   * @name UpdateContactGroup
   * @summary Rename a contact group. Needs manage.
   * @request PUT:/contact-groups/{id}
   * @secure
   */
  updateContactGroup = (id, data, params = {}) =>
    this.http.request({
      path: `/contact-groups/${id}`,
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
   * @tags contacts
   * @name DeleteContactGroup
   * @summary Delete a contact group with its contacts. Needs manage.
   * @request DELETE:/contact-groups/{id}
   * @secure
   */
  deleteContactGroup = (id, params = {}) =>
    this.http.request({
      path: `/contact-groups/${id}`,
      method: "DELETE",
      secure: true,
      ...params,
    });
  /**
   * No description
   *
   * @tags contacts
   * @name CreateContacts
   * @summary Create 1 to 1,000 contacts, all or none. Idempotent. Needs manage.
   * @request POST:/contacts
   * @secure
   */
  createContacts = (data, params = {}) =>
    this.http.request({
      path: `/contacts`,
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
   * @tags contacts
   * @name MoveContacts
   * @summary Move all or none. Needs manage on every group involved.
   * @request POST:/contacts/move
   * @secure
   */
  moveContacts = (data, params = {}) =>
    this.http.request({
      path: `/contacts/move`,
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
   * @tags contacts
   * @name DeleteContacts
   * @summary Delete all or none; ids that are already deleted succeed. Needs manage.
   * @request POST:/contacts/delete
   * @secure
   */
  deleteContacts = (data, params = {}) =>
    this.http.request({
      path: `/contacts/delete`,
      method: "POST",
      body: data,
      secure: true,
      type: "application/json",
      ...params,
    });
  /**
   * No description
   *
   * @tags contacts
   * @name UpdateContact
   * @summary Edit or move a contact. Needs manage on both groups.
   * @request PUT:/contacts/{id}
   * @secure
   */
  updateContact = (id, data, params = {}) =>
    this.http.request({
      path: `/contacts/${id}`,
      method: "PUT",
      body: data,
      secure: true,
      type: "application/json",
      format: "json",
      ...params,
    });
}
