openapi: 3.0.3
info:
  title: Sealsheet API
  version: 1.0.0
  description: >-
    Properties that name associated data are envelopes of the form
    v1:<base64 nonce>:<base64 ciphertext and tag>, at most 8 MiB long. The
    client generates the id of every encrypted record, and repeating a create
    request returns the stored record. An update carries the revision that was
    read, and answers 409 revision_conflict when it is stale. What a user may
    not see answers 404.
security: [bearerAuth: []]

paths:
  /healthz:
    get:
      operationId: getHealth
      tags: [system]
      summary: Liveness probe.
      security: []
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Health' }
        default: { $ref: '#/components/responses/Error' }
  /readyz:
    get:
      operationId: getReadiness
      tags: [system]
      summary: Readiness probe; 503 while the database is unreachable.
      security: []
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Health' }
        default: { $ref: '#/components/responses/Error' }
  /config:
    get:
      operationId: getConfig
      tags: [system]
      summary: Public settings of this server.
      security: []
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PublicConfig' }
        default: { $ref: '#/components/responses/Error' }
  /tenants:
    post:
      operationId: createTenant
      tags: [tenants]
      summary: Create a tenant with its first admin and start the trial.
      description: >-
        Errors: email_taken, sign_up_closed, invalid_code, invalid_password.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CreateTenantRequest' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Error' }
  /tenant/profile:
    put:
      operationId: updateTenantProfile
      tags: [tenants]
      summary: Replace the encrypted address and logo. Admins only.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/UpdateTenantProfileRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TenantProfile' }
        default: { $ref: '#/components/responses/Error' }
  /auth/login:
    post:
      operationId: createSession
      tags: [auth]
      summary: Sign in.
      description: >-
        An unknown address, a wrong password and a deactivated user all answer
        401 invalid_credentials.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CreateSessionRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Error' }
  /auth/logout:
    post:
      operationId: deleteSession
      tags: [auth]
      summary: End the current session.
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }
  /auth/renew:
    post:
      operationId: renewSession
      tags: [auth]
      summary: Issue a new token for the current session.
      description: >-
        Clients call this once half of the token lifetime has passed.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Error' }
  /auth/password/forgot:
    post:
      operationId: requestPasswordReset
      tags: [auth]
      summary: Mail a reset link; 204 whether or not the address exists.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RequestPasswordResetRequest' }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }
  /auth/password/reset:
    post:
      operationId: resetPassword
      tags: [auth]
      summary: Set a password with a mailed code and expire all sessions.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ResetPasswordRequest' }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }
  /auth/password/change:
    post:
      operationId: changePassword
      tags: [auth]
      summary: Change the password and expire all other sessions.
      description: >-
        A wrong currentPassword answers 403 wrong_password.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ChangePasswordRequest' }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }
  /auth/key-display:
    post:
      operationId: authorizeKeyDisplay
      tags: [auth]
      summary: Check the password before the client shows the tenant key. Admins only.
      description: >-
        Writes an audit event. A wrong password answers 403 wrong_password.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AuthorizeKeyDisplayRequest' }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }
  /auth/invite:
    post:
      operationId: createInvitations
      tags: [invitations]
      summary: Invite up to 100 addresses. Admins only.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CreateInvitationsRequest' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CreateInvitationsResult' }
        default: { $ref: '#/components/responses/Error' }
  /auth/invitation/preview:
    post:
      operationId: previewInvitation
      tags: [invitations]
      summary: Describe the invitation that a code belongs to.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PreviewInvitationRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/InvitationPreview' }
        default: { $ref: '#/components/responses/Error' }
  /auth/invitation/accept:
    post:
      operationId: acceptInvitation
      tags: [invitations]
      summary: Create the invited user. Does not sign in.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AcceptInvitationRequest' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Error' }
  /invitations:
    get:
      operationId: listInvitations
      tags: [invitations]
      summary: Invitations that are not yet accepted. Admins only.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/InvitationList' }
        default: { $ref: '#/components/responses/Error' }
  /invitations/{id}:
    parameters: [$ref: '#/components/parameters/Id']
    delete:
      operationId: cancelInvitation
      tags: [invitations]
      summary: Cancel an invitation. Admins only.
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }
  /invitations/{id}/resend:
    parameters: [$ref: '#/components/parameters/Id']
    post:
      operationId: resendInvitation
      tags: [invitations]
      summary: Mail a new code. Admins only.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Invitation' }
        default: { $ref: '#/components/responses/Error' }
  /invitations/{id}/link:
    parameters: [$ref: '#/components/parameters/Id']
    post:
      operationId: createInvitationLink
      tags: [invitations]
      summary: Issue a new code and return its link. Admins only.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/InvitationLink' }
        default: { $ref: '#/components/responses/Error' }
  /users:
    get:
      operationId: listUsers
      tags: [users]
      summary: All users of the tenant. Admins only.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/UserList' }
        default: { $ref: '#/components/responses/Error' }
  /users/{id}:
    parameters: [$ref: '#/components/parameters/Id']
    put:
      operationId: updateUser
      tags: [users]
      summary: Set the role and groups of a user. Admins only.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/UpdateUserRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TeamUser' }
        default: { $ref: '#/components/responses/Error' }
  /users/{id}/deactivate:
    parameters: [$ref: '#/components/parameters/Id']
    post:
      operationId: deactivateUser
      tags: [users]
      summary: Deactivate a user and revoke their devices. Admins only.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TeamUser' }
        default: { $ref: '#/components/responses/Error' }
  /users/{id}/reactivate:
    parameters: [$ref: '#/components/parameters/Id']
    post:
      operationId: reactivateUser
      tags: [users]
      summary: Let a deactivated user sign in again. Admins only.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TeamUser' }
        default: { $ref: '#/components/responses/Error' }
  /users/{id}/devices:
    parameters: [$ref: '#/components/parameters/Id']
    get:
      operationId: listDevices
      tags: [devices]
      summary: The sessions of a user. Admins, or that user.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DeviceList' }
        default: { $ref: '#/components/responses/Error' }
  /devices/{id}:
    parameters: [$ref: '#/components/parameters/Id']
    delete:
      operationId: revokeDevice
      tags: [devices]
      summary: Revoke a session. Admins, or its user.
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }
  /groups:
    get:
      operationId: listGroups
      tags: [groups]
      summary: All groups. Admins only.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/GroupList' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createGroup
      tags: [groups]
      summary: Create a group. Admins only.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CreateGroupRequest' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Group' }
        default: { $ref: '#/components/responses/Error' }
  /groups/{id}:
    parameters: [$ref: '#/components/parameters/Id']
    put:
      operationId: updateGroup
      tags: [groups]
      summary: Set the name and members of a group. Admins only.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/UpdateGroupRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Group' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteGroup
      tags: [groups]
      summary: Delete a group with its permissions. Admins only.
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }
  /permissions:
    get:
      operationId: listPermissions
      tags: [permissions]
      summary: All permissions of all groups. Admins only.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PermissionList' }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: setPermission
      tags: [permissions]
      summary: Set or remove the level of one group on one target. Admins only.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SetPermissionRequest' }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }
  /audit-events:
    get:
      operationId: listAuditEvents
      tags: [audit]
      summary: Audit events, newest first. Admins only.
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - { name: limit, in: query, schema: { type: integer, minimum: 1, maximum: 200, default: 50 } }
        - { name: action, in: query, schema: { $ref: '#/components/schemas/AuditAction' } }
        - { name: actorId, in: query, schema: { type: string, format: uuid } }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AuditEventPage' }
        default: { $ref: '#/components/responses/Error' }
  /sync:
    get:
      operationId: getChanges
      tags: [sync]
      summary: One page of the records that changed after a position.
      description: >-
        Send no position for a first sync, and afterwards the stored position,
        verbatim. Repeat while hasMore is true.
      parameters:
        - { name: since, in: query, schema: { type: string, format: date-time } }
        - { name: afterId, in: query, schema: { type: string, format: uuid } }
        - { name: epoch, in: query, schema: { type: string, format: uuid } }
        - { name: limit, in: query, schema: { type: integer, minimum: 1, maximum: 5000, default: 5000 } }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SyncPage' }
        default: { $ref: '#/components/responses/Error' }
  /notifications:
    get:
      operationId: openNotificationSocket
      tags: [notifications]
      summary: WebSocket that announces changes, without their content.
      description: >-
        The client sends one SocketAuthentication within 10 seconds and
        nothing after it. The server sends SocketMessage values: ready once,
        then a topic name whenever that topic changes. It closes with 4401
        when the session is not valid; any HTTP call then tells why.
      security: []
      responses:
        '101': { description: Switching protocols }
        default: { $ref: '#/components/responses/Error' }
  /forms:
    post:
      operationId: createForm
      tags: [forms]
      summary: Create a draft form. Admins only.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CreateFormRequest' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Form' }
        default: { $ref: '#/components/responses/Error' }
  /forms/{id}:
    parameters: [$ref: '#/components/parameters/Id']
    delete:
      operationId: deleteForm
      tags: [forms]
      summary: Delete a form that was never published. Needs form manage.
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }
  /forms/{id}/draft:
    parameters: [$ref: '#/components/parameters/Id']
    get:
      operationId: getFormDraft
      tags: [forms]
      summary: The form with its unpublished schema. Needs form manage.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/FormDraft' }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: saveFormDraft
      tags: [forms]
      summary: Save the unpublished name and schema. Needs form manage.
      description: A form that has a version keeps its name until the next one is published.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SaveFormDraftRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Form' }
        default: { $ref: '#/components/responses/Error' }
  /forms/{id}/versions:
    parameters: [$ref: '#/components/parameters/Id']
    get:
      operationId: listFormVersions
      tags: [forms]
      summary: All versions, oldest first. Needs any permission on the form.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/FormVersionList' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: publishForm
      tags: [forms]
      summary: Publish the next version and clear the draft. Needs form manage.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PublishFormRequest' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PublishedForm' }
        default: { $ref: '#/components/responses/Error' }
  /forms/{id}/versions/{version}:
    parameters: [$ref: '#/components/parameters/Id', $ref: '#/components/parameters/Version']
    get:
      operationId: getFormVersion
      tags: [forms]
      summary: One version, with its form.
      description: >-
        Needs any permission on the form, or an own submission of that version.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PublishedForm' }
        default: { $ref: '#/components/responses/Error' }
  /forms/{id}/archive:
    parameters: [$ref: '#/components/parameters/Id']
    post:
      operationId: archiveForm
      tags: [forms]
      summary: Withdraw a form from the phones. Needs form manage.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Form' }
        default: { $ref: '#/components/responses/Error' }
  /forms/{id}/restore:
    parameters: [$ref: '#/components/parameters/Id']
    post:
      operationId: restoreForm
      tags: [forms]
      summary: Undo archiving. Needs form manage.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Form' }
        default: { $ref: '#/components/responses/Error' }
  /forms/{id}/assignees:
    parameters: [$ref: '#/components/parameters/Id']
    get:
      operationId: listAssignees
      tags: [tasks]
      summary: Active users who may use the form. Needs submissions manage.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/UserNameList' }
        default: { $ref: '#/components/responses/Error' }
  /submissions:
    get:
      operationId: listSubmissions
      tags: [submissions]
      summary: One numbered page of submissions, with the total count.
      description: >-
        Covers the forms whose submissions the user may read. With the own id as
        userId it covers all own submissions.
      parameters:
        - $ref: '#/components/parameters/FormIdFilter'
        - $ref: '#/components/parameters/UserIdFilter'
        - $ref: '#/components/parameters/ReviewStateFilter'
        - $ref: '#/components/parameters/ReceivedFromFilter'
        - $ref: '#/components/parameters/ReceivedBeforeFilter'
        - $ref: '#/components/parameters/IsCurrentFilter'
        - { name: rootId, in: query, schema: { type: string, format: uuid } }
        - $ref: '#/components/parameters/Order'
        - { name: offset, in: query, schema: { type: integer, minimum: 0, maximum: 100000000, default: 0 } }
        - { name: limit, in: query, schema: { type: integer, minimum: 1, maximum: 100, default: 50 } }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SubmissionPage' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createSubmission
      tags: [submissions]
      summary: Store a submission. Idempotent. Needs form use.
      description: >-
        The same id with the same content succeeds again, whatever has changed
        since. Errors: trial_ended; form_unavailable (404, the user may not use
        the form); form_version_missing (409, the version does not exist or its
        schemaNonce differs); blob_missing; id_conflict.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CreateSubmissionRequest' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SubmissionReceipt' }
        default: { $ref: '#/components/responses/Error' }
  /submissions/export:
    get:
      operationId: exportSubmissions
      tags: [submissions]
      summary: Large keyset pages for export and search.
      description: >-
        A page also ends after about 4 MiB. Repeat until nextCursor is null.
      parameters:
        - $ref: '#/components/parameters/FormIdFilter'
        - $ref: '#/components/parameters/UserIdFilter'
        - $ref: '#/components/parameters/ReviewStateFilter'
        - $ref: '#/components/parameters/ReceivedFromFilter'
        - $ref: '#/components/parameters/ReceivedBeforeFilter'
        - $ref: '#/components/parameters/IsCurrentFilter'
        - { name: isFinal, in: query, description: Only submissions that are current and not returned., schema: { type: boolean } }
        - $ref: '#/components/parameters/Order'
        - $ref: '#/components/parameters/Cursor'
        - { name: limit, in: query, schema: { type: integer, minimum: 1, maximum: 5000, default: 2000 } }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SubmissionExportPage' }
        default: { $ref: '#/components/responses/Error' }
  /submissions/counts:
    get:
      operationId: countSubmissions
      tags: [submissions]
      summary: Counts of the submissions that match the filters.
      parameters:
        - $ref: '#/components/parameters/FormIdFilter'
        - $ref: '#/components/parameters/UserIdFilter'
        - $ref: '#/components/parameters/ReviewStateFilter'
        - $ref: '#/components/parameters/ReceivedFromFilter'
        - $ref: '#/components/parameters/ReceivedBeforeFilter'
        - $ref: '#/components/parameters/IsCurrentFilter'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SubmissionCounts' }
        default: { $ref: '#/components/responses/Error' }
  /submissions/submitters:
    get:
      operationId: listSubmitters
      tags: [submissions]
      summary: Users who sent a submission that the caller may read.
      parameters:
        - $ref: '#/components/parameters/FormIdFilter'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/UserNameList' }
        default: { $ref: '#/components/responses/Error' }
  /submissions/approve:
    post:
      operationId: approveSubmissions
      tags: [submissions]
      summary: Approve all or none. Needs submissions manage.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ApproveSubmissionsRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ReviewList' }
        default: { $ref: '#/components/responses/Error' }
  /submissions/delete:
    post:
      operationId: deleteSubmissions
      tags: [submissions]
      summary: Delete all or none, with their blobs. Needs submissions manage.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/IdList' }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }
  /submissions/{id}:
    parameters: [$ref: '#/components/parameters/Id']
    get:
      operationId: getSubmission
      tags: [submissions]
      summary: One submission. Needs submissions read, or to be its submitter.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Submission' }
        default: { $ref: '#/components/responses/Error' }
  /submissions/{id}/review:
    parameters: [$ref: '#/components/parameters/Id']
    put:
      operationId: reviewSubmission
      tags: [submissions]
      summary: Set the review state and comment. Needs submissions manage.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReviewSubmissionRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Review' }
        default: { $ref: '#/components/responses/Error' }
  /tasks:
    post:
      operationId: createTask
      tags: [tasks]
      summary: Assign a published form. Needs submissions manage.
      description: >-
        Errors: assignee_not_permitted, invalid_state (the form is not
        published).
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CreateTaskRequest' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Task' }
        default: { $ref: '#/components/responses/Error' }
  /tasks/{id}:
    parameters: [$ref: '#/components/parameters/Id']
    put:
      operationId: updateTask
      tags: [tasks]
      summary: Edit or reassign an open task. Needs submissions manage.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/UpdateTaskRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Task' }
        default: { $ref: '#/components/responses/Error' }
  /tasks/{id}/cancel:
    parameters: [$ref: '#/components/parameters/Id']
    post:
      operationId: cancelTask
      tags: [tasks]
      summary: Cancel an open task. Needs submissions manage.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Task' }
        default: { $ref: '#/components/responses/Error' }
  /folders:
    post:
      operationId: createFolder
      tags: [documents]
      summary: Create a folder. Needs manage on the parent; admins only at the top.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CreateFolderRequest' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Folder' }
        default: { $ref: '#/components/responses/Error' }
  /folders/{id}:
    parameters: [$ref: '#/components/parameters/Id']
    put:
      operationId: updateFolder
      tags: [documents]
      summary: Rename or move a folder. Needs manage on it and on a new parent.
      description: >-
        Errors: folder_cycle, folder_too_deep.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/UpdateFolderRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Folder' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteFolder
      tags: [documents]
      summary: Delete a folder with its subfolders, files and blobs. Needs manage.
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }
  /files:
    post:
      operationId: createFile
      tags: [documents]
      summary: Create a file entry for an uploaded blob. Needs folder manage.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CreateFileRequest' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/FileEntry' }
        default: { $ref: '#/components/responses/Error' }
  /files/{id}:
    parameters: [$ref: '#/components/parameters/Id']
    put:
      operationId: updateFile
      tags: [documents]
      summary: Rename or move a file. Needs manage on both folders.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/UpdateFileRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/FileEntry' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteFile
      tags: [documents]
      summary: Delete a file with its blob. Needs folder manage.
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }
  /files/{id}/content:
    parameters: [$ref: '#/components/parameters/Id']
    put:
      operationId: replaceFileContent
      tags: [documents]
      summary: Replace the blob and increment the version. Needs folder manage.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReplaceFileContentRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/FileEntry' }
        default: { $ref: '#/components/responses/Error' }
  /contact-groups:
    post:
      operationId: createContactGroup
      tags: [contacts]
      summary: Create a contact group. Admins only.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CreateContactGroupRequest' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ContactGroup' }
        default: { $ref: '#/components/responses/Error' }
  /contact-groups/{id}:
    parameters: [$ref: '#/components/parameters/Id']
    put:
      operationId: updateContactGroup
      tags: [contacts]
      summary: Rename a contact group. Needs manage.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/UpdateContactGroupRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ContactGroup' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteContactGroup
      tags: [contacts]
      summary: Delete a contact group with its contacts. Needs manage.
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }
  /contacts:
    post:
      operationId: createContacts
      tags: [contacts]
      summary: Create 1 to 1,000 contacts, all or none. Idempotent. Needs manage.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CreateContactsRequest' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ContactList' }
        default: { $ref: '#/components/responses/Error' }
  /contacts/move:
    post:
      operationId: moveContacts
      tags: [contacts]
      summary: Move all or none. Needs manage on every group involved.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/MoveContactsRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ContactList' }
        default: { $ref: '#/components/responses/Error' }
  /contacts/delete:
    post:
      operationId: deleteContacts
      tags: [contacts]
      summary: Delete all or none; ids that are already deleted succeed. Needs manage.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/IdList' }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }
  /contacts/{id}:
    parameters: [$ref: '#/components/parameters/Id']
    put:
      operationId: updateContact
      tags: [contacts]
      summary: Edit or move a contact. Needs manage on both groups.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/UpdateContactRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Contact' }
        default: { $ref: '#/components/responses/Error' }
  /dashboard:
    get:
      operationId: getDashboard
      tags: [dashboard]
      summary: Counts over what the user may see.
      parameters:
        - { name: timeZone, in: query, required: true, schema: { type: string, maxLength: 64, example: Europe/Berlin } }
        - { name: dayCount, in: query, schema: { type: integer, minimum: 1, maximum: 366, default: 14 } }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Dashboard' }
        default: { $ref: '#/components/responses/Error' }
  /blobs/{id}:
    parameters: [$ref: '#/components/parameters/Id']
    put:
      operationId: uploadBlob
      tags: [blobs]
      summary: Upload a whole blob, or its next part. Idempotent.
      description: >-
        With Content-Range the body is one part, and parts are consecutive.
        The client continues at the receivedBytes of the response. A part that
        starts after the stored bytes answers 409 blob_offset_mismatch with
        receivedBytes. Errors: payload_too_large, storage_limit_reached,
        storage_full, trial_ended, id_conflict.
      parameters:
        - { name: Content-Range, in: header, schema: { type: string, example: bytes 0-1048575/5242880 } }
      requestBody:
        required: true
        content:
          application/octet-stream:
            schema: { type: string, format: binary }
      responses:
        '200':
          description: The received bytes are durable
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BlobStatus' }
        default: { $ref: '#/components/responses/Error' }
    get:
      operationId: downloadBlob
      tags: [blobs]
      summary: Download a blob, or a range of it, through the permissions of its owning record.
      parameters:
        - { name: Range, in: header, schema: { type: string, example: bytes=0-1048575 } }
      responses:
        '200':
          description: The whole blob
          content:
            application/octet-stream:
              schema: { type: string, format: binary }
        '206':
          description: The requested range
          content:
            application/octet-stream:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Error' }

components:
  securitySchemes:
    bearerAuth: { type: http, scheme: bearer, bearerFormat: JWT }

  parameters:
    Id: { name: id, in: path, required: true, schema: { type: string, format: uuid } }
    Version: { name: version, in: path, required: true, schema: { type: integer, minimum: 1, maximum: 2147483647 } }
    Cursor: { name: cursor, in: query, schema: { type: string, maxLength: 100 } }
    Order: { name: order, in: query, description: By receivedAt; newest first when absent., schema: { $ref: '#/components/schemas/SortOrder' } }
    FormIdFilter: { name: formId, in: query, schema: { type: string, format: uuid } }
    UserIdFilter: { name: userId, in: query, schema: { type: string, format: uuid } }
    ReviewStateFilter: { name: reviewState, in: query, schema: { $ref: '#/components/schemas/ReviewState' } }
    ReceivedFromFilter: { name: receivedFrom, in: query, description: Inclusive., schema: { type: string, format: date-time } }
    ReceivedBeforeFilter: { name: receivedBefore, in: query, description: Exclusive., schema: { type: string, format: date-time } }
    IsCurrentFilter: { name: isCurrent, in: query, schema: { type: boolean } }

  responses:
    Error:
      description: The request failed; clients branch on code
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }

  schemas:
    ErrorCode:
      type: string
      enum:
        - invalid_request # 400
        - invalid_envelope # 400: an encrypted property is not an envelope
        - invalid_password # 400: under 10 characters or over 72 bytes
        - invalid_code # 400: unknown, used or expired
        - invalid_credentials # 401: sign-in failed
        - session_expired # 401: token missing, unknown or expired, or password changed
        - session_revoked # 401: device revoked or user deactivated
        - forbidden # 403: the user sees the target but lacks the level
        - wrong_password # 403: a signed-in user entered a wrong password
        - trial_ended # 403
        - sign_up_closed # 403
        - not_found # 404: missing, or not visible to the user
        - form_unavailable # 404: the user may not submit this form
        - method_not_allowed # 405
        - request_timeout # 408: the request body stalled or broke off
        - revision_conflict # 409: the record changed since it was read
        - id_conflict # 409: the id exists with different content
        - invalid_state # 409: the status of the record rules the action out
        - email_taken # 409
        - name_taken # 409: group name
        - last_admin # 409
        - form_version_missing # 409
        - blob_missing # 409: see blobIds
        - blob_offset_mismatch # 409: see receivedBytes
        - folder_cycle # 409
        - folder_too_deep # 409
        - assignee_not_permitted # 409
        - payload_too_large # 413
        - storage_limit_reached # 413: the blob storage limit of the tenant
        - range_not_satisfiable # 416
        - rate_limited # 429: see the Retry-After header
        - internal_error # 500
        - unavailable # 503: the database is unreachable
        - storage_full # 507: the disk of the server is full
    Error:
      type: object
      required: [code, message]
      properties:
        code: { $ref: '#/components/schemas/ErrorCode' }
        message: { type: string, description: 'Technical English, not for display.' }
        blobIds: { type: array, items: { type: string, format: uuid } }
        receivedBytes: { type: integer, format: int64 }
    IdList:
      type: object
      required: [ids]
      properties:
        ids: { type: array, items: { type: string, format: uuid }, minItems: 1, maxItems: 1000 }

    # System
    Health:
      type: object
      required: [status]
      properties:
        status: { type: string, enum: [ok] }
    PublicConfig:
      type: object
      required: [isSignUpOpen, operatorContact, appStoreUrl, playStoreUrl, sentryDsn]
      properties:
        isSignUpOpen: { type: boolean, description: 'When false, createTenant needs a signUpCode.' }
        operatorContact: { type: string }
        appStoreUrl: { type: string, nullable: true }
        playStoreUrl: { type: string, nullable: true }
        sentryDsn: { type: string, nullable: true, description: 'For the portal.' }

    # Tenants and sessions
    Locale: { type: string, enum: [en, de] }
    Role: { type: string, enum: [admin, member] }
    TenantStatus: { type: string, enum: [trial, active, expired] }
    DevicePlatform: { type: string, enum: [android, ios, web] }
    Tenant:
      type: object
      required: [id, name, keyCheck, keySalt, status, trialEndsAt, createdAt, operatorContact]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        keyCheck: { type: string }
        keySalt: { type: string }
        status: { $ref: '#/components/schemas/TenantStatus' }
        trialEndsAt: { type: string, format: date-time }
        createdAt: { type: string, format: date-time }
        operatorContact: { type: string }
    User:
      type: object
      required: [id, tenantId, email, displayName, role, active]
      properties:
        id: { type: string, format: uuid }
        tenantId: { type: string, format: uuid }
        email: { type: string }
        displayName: { type: string }
        role: { $ref: '#/components/schemas/Role' }
        active: { type: boolean }
    DeviceInfo:
      type: object
      required: [name, platform]
      properties:
        name: { type: string, minLength: 1, maxLength: 200 }
        platform: { $ref: '#/components/schemas/DevicePlatform' }
    Session:
      type: object
      required: [token, expiresAt, user, tenant]
      properties:
        token: { type: string }
        expiresAt: { type: string, format: date-time }
        user: { $ref: '#/components/schemas/User' }
        tenant: { $ref: '#/components/schemas/Tenant' }
    CreateTenantRequest:
      type: object
      required: [name, email, displayName, password, keyCheck, keySalt, device]
      properties:
        name: { type: string, minLength: 1, maxLength: 200 }
        email: { type: string, minLength: 3, maxLength: 254 }
        displayName: { type: string, minLength: 1, maxLength: 200 }
        password: { type: string, maxLength: 1024 }
        keyCheck: { type: string, pattern: '^[A-Za-z0-9+/]{43}=$' }
        keySalt: { type: string, pattern: '^[A-Za-z0-9+/]{22}==$' }
        locale: { $ref: '#/components/schemas/Locale' }
        signUpCode: { type: string, minLength: 1, maxLength: 200, nullable: true }
        device: { $ref: '#/components/schemas/DeviceInfo' }
    CreateSessionRequest:
      type: object
      required: [email, password, device]
      properties:
        email: { type: string, minLength: 3, maxLength: 254 }
        password: { type: string, maxLength: 1024 }
        device: { $ref: '#/components/schemas/DeviceInfo' }
        locale: { $ref: '#/components/schemas/Locale' }
        previousToken: { type: string, maxLength: 1024, nullable: true, description: 'The expired token of this device. Its session is replaced, so the device is listed once.' }
    RequestPasswordResetRequest:
      type: object
      required: [email]
      properties:
        email: { type: string, minLength: 3, maxLength: 254 }
        locale: { $ref: '#/components/schemas/Locale' }
    ResetPasswordRequest:
      type: object
      required: [code, password]
      properties:
        code: { type: string, minLength: 1, maxLength: 200 }
        password: { type: string, maxLength: 1024 }
    ChangePasswordRequest:
      type: object
      required: [currentPassword, newPassword]
      properties:
        currentPassword: { type: string, maxLength: 1024 }
        newPassword: { type: string, maxLength: 1024 }
    AuthorizeKeyDisplayRequest:
      type: object
      required: [password]
      properties:
        password: { type: string, maxLength: 1024 }
    TenantProfile:
      type: object
      required: [id, payload, revision, updatedAt]
      properties:
        id: { type: string, format: uuid, description: 'The tenant id.' }
        payload: { type: string, description: 'Associated data tenantProfile:<id>. Holds the address and the logo.' }
        revision: { type: integer }
        updatedAt: { type: string, format: date-time }
    UpdateTenantProfileRequest:
      type: object
      required: [payload, revision]
      properties:
        payload: { type: string }
        revision: { type: integer, minimum: 0, maximum: 2147483647, description: '0 while the tenant has no profile.' }

    # Team
    DeliveryState: { type: string, enum: [pending, sent, failed] }
    Invitation:
      type: object
      required: [id, email, role, groupIds, locale, deliveryState, expiresAt, createdAt]
      properties:
        id: { type: string, format: uuid }
        email: { type: string }
        role: { $ref: '#/components/schemas/Role' }
        groupIds: { type: array, items: { type: string, format: uuid } }
        locale: { $ref: '#/components/schemas/Locale' }
        deliveryState: { $ref: '#/components/schemas/DeliveryState' }
        expiresAt: { type: string, format: date-time }
        createdAt: { type: string, format: date-time }
    InvitationList:
      type: object
      required: [invitations]
      properties:
        invitations: { type: array, items: { $ref: '#/components/schemas/Invitation' } }
    CreateInvitationsRequest:
      type: object
      required: [emails, role, groupIds]
      properties:
        emails: { type: array, items: { type: string, minLength: 3, maxLength: 254 }, minItems: 1, maxItems: 100 }
        role: { $ref: '#/components/schemas/Role' }
        groupIds: { type: array, items: { type: string, format: uuid }, maxItems: 1000 }
        locale: { $ref: '#/components/schemas/Locale' }
    SkippedInvitation:
      type: object
      required: [email, reason]
      properties:
        email: { type: string }
        reason: { type: string, enum: [invalid_email, already_member, already_invited] }
    CreateInvitationsResult:
      type: object
      required: [invitations, skipped]
      properties:
        invitations: { type: array, items: { $ref: '#/components/schemas/Invitation' } }
        skipped: { type: array, items: { $ref: '#/components/schemas/SkippedInvitation' } }
    InvitationLink:
      type: object
      required: [url, expiresAt]
      properties:
        url: { type: string }
        expiresAt: { type: string, format: date-time }
    PreviewInvitationRequest:
      type: object
      required: [code]
      properties:
        code: { type: string, minLength: 1, maxLength: 200 }
    InvitationPreview:
      type: object
      required: [email, tenantName, role, locale]
      properties:
        email: { type: string }
        tenantName: { type: string }
        role: { $ref: '#/components/schemas/Role' }
        locale: { $ref: '#/components/schemas/Locale' }
    AcceptInvitationRequest:
      type: object
      required: [code, displayName, password]
      properties:
        code: { type: string, minLength: 1, maxLength: 200 }
        displayName: { type: string, minLength: 1, maxLength: 200 }
        password: { type: string, maxLength: 1024 }
    TeamUser:
      type: object
      required: [id, email, displayName, role, active, groupIds, deviceCount, lastSeenAt, revision, createdAt]
      properties:
        id: { type: string, format: uuid }
        email: { type: string }
        displayName: { type: string }
        role: { $ref: '#/components/schemas/Role' }
        active: { type: boolean }
        groupIds: { type: array, items: { type: string, format: uuid } }
        deviceCount: { type: integer }
        lastSeenAt: { type: string, format: date-time, nullable: true }
        revision: { type: integer }
        createdAt: { type: string, format: date-time }
    UserList:
      type: object
      required: [users]
      properties:
        users: { type: array, items: { $ref: '#/components/schemas/TeamUser' } }
    UpdateUserRequest:
      type: object
      required: [role, groupIds, revision]
      properties:
        role: { $ref: '#/components/schemas/Role' }
        groupIds: { type: array, items: { type: string, format: uuid }, maxItems: 1000 }
        revision: { type: integer, minimum: 0, maximum: 2147483647 }
    UserName:
      type: object
      required: [id, displayName]
      properties:
        id: { type: string, format: uuid }
        displayName: { type: string }
    UserNameList:
      type: object
      required: [users]
      properties:
        users: { type: array, items: { $ref: '#/components/schemas/UserName' } }
    Device:
      type: object
      required: [id, userId, name, platform, isCurrent, lastSeenAt, createdAt]
      properties:
        id: { type: string, format: uuid }
        userId: { type: string, format: uuid }
        name: { type: string }
        platform: { $ref: '#/components/schemas/DevicePlatform' }
        isCurrent: { type: boolean }
        lastSeenAt: { type: string, format: date-time, description: 'Last sync or other request, exact to a minute.' }
        createdAt: { type: string, format: date-time }
    DeviceList:
      type: object
      required: [devices]
      properties:
        devices: { type: array, items: { $ref: '#/components/schemas/Device' } }
    Group:
      type: object
      required: [id, name, memberIds, revision]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        memberIds: { type: array, items: { type: string, format: uuid } }
        revision: { type: integer }
    GroupList:
      type: object
      required: [groups]
      properties:
        groups: { type: array, items: { $ref: '#/components/schemas/Group' } }
    CreateGroupRequest:
      type: object
      required: [name]
      properties:
        name: { type: string, minLength: 1, maxLength: 200 }
        memberIds: { type: array, items: { type: string, format: uuid }, maxItems: 10000 }
    UpdateGroupRequest:
      type: object
      required: [name, memberIds, revision]
      properties:
        name: { type: string, minLength: 1, maxLength: 200 }
        memberIds: { type: array, items: { type: string, format: uuid }, maxItems: 10000 }
        revision: { type: integer, minimum: 0, maximum: 2147483647 }
    TargetType: { type: string, enum: [form, submissions, folder, contactGroup] }
    PermissionLevel: { type: string, enum: [use, read, manage] }
    Permission:
      type: object
      required: [id, groupId, targetType, targetId, level]
      properties:
        id: { type: string, format: uuid }
        groupId: { type: string, format: uuid }
        targetType: { $ref: '#/components/schemas/TargetType' }
        targetId: { type: string, format: uuid }
        level: { $ref: '#/components/schemas/PermissionLevel' }
    PermissionList:
      type: object
      required: [permissions]
      properties:
        permissions: { type: array, items: { $ref: '#/components/schemas/Permission' } }
    SetPermissionRequest:
      type: object
      required: [groupId, targetType, targetId]
      properties:
        groupId: { type: string, format: uuid }
        targetType: { $ref: '#/components/schemas/TargetType' }
        targetId: { type: string, format: uuid, description: 'The form id for the target type submissions.' }
        level: { allOf: [{ $ref: '#/components/schemas/PermissionLevel' }], nullable: true, description: 'use or manage for a form, otherwise read or manage. Null or absent removes the permission.' }
    AuditAction:
      type: string
      enum:
        - tenant_created
        - signed_in
        - password_changed
        - password_reset
        - key_displayed
        - device_revoked
        - invitation_created
        - invitation_resent
        - invitation_link_created
        - invitation_cancelled
        - invitation_accepted
        - role_changed
        - groups_changed
        - user_deactivated
        - user_reactivated
        - group_created
        - group_updated
        - group_deleted
        - permission_changed
        - form_published
        - form_archived
        - form_restored
        - form_deleted
        - submission_deleted
        - folder_deleted
        - file_deleted
        - contact_group_deleted
        - contacts_deleted
    AuditEvent:
      type: object
      required: [id, action, actorId, actorName, targetType, targetId, details, createdAt]
      properties:
        id: { type: string }
        action: { $ref: '#/components/schemas/AuditAction' }
        actorId: { type: string, format: uuid, nullable: true }
        actorName: { type: string, nullable: true }
        targetType: { type: string, nullable: true, description: 'tenant, user, device, invitation, group, form, submissions, submission, folder, file or contactGroup.' }
        targetId: { type: string, format: uuid, nullable: true }
        details: { type: object, additionalProperties: { type: string }, description: 'Such as role, level, groupId, email, version or count. Never a decrypted value.' }
        createdAt: { type: string, format: date-time }
    AuditEventPage:
      type: object
      required: [events, nextCursor]
      properties:
        events: { type: array, items: { $ref: '#/components/schemas/AuditEvent' } }
        nextCursor: { type: string, nullable: true }

    # Sync
    RecordType: { type: string, enum: [form, formVersion, folder, file, contactGroup, contact, task, review, tenantProfile] }
    SyncPosition:
      type: object
      required: [since, afterId, epoch]
      properties:
        since: { type: string, format: date-time, description: 'Has microseconds, so keep the string and never convert it to a Date.' }
        afterId: { type: string, format: uuid, nullable: true }
        epoch: { type: string, format: uuid }
    RevokedRecord:
      type: object
      required: [recordType, id]
      properties:
        recordType: { $ref: '#/components/schemas/RecordType' }
        id: { type: string, format: uuid }
    EffectivePermission:
      type: object
      required: [targetType, targetId, level]
      properties:
        targetType: { $ref: '#/components/schemas/TargetType' }
        targetId: { type: string, format: uuid }
        level: { $ref: '#/components/schemas/PermissionLevel' }
    SyncPage:
      type: object
      description: >-
        A record appears at most once in a page, and may arrive a page before
        its parent.
      required: [position, hasMore, isReset, user, tenant, forms, formVersions, folders, files, contactGroups, contacts, tasks, reviews, tenantProfiles, revoked]
      properties:
        position: { $ref: '#/components/schemas/SyncPosition' }
        hasMore: { type: boolean }
        isReset: { type: boolean, description: 'The epoch of the request is stale. This page starts a first sync, so the client drops its synced records.' }
        user: { $ref: '#/components/schemas/User' }
        tenant: { $ref: '#/components/schemas/Tenant' }
        permissions: { type: array, items: { $ref: '#/components/schemas/EffectivePermission' }, description: 'The complete list, present only when it may have changed. It names every subfolder, and for admins every target.' }
        forms: { type: array, items: { $ref: '#/components/schemas/Form' } }
        formVersions: { type: array, items: { $ref: '#/components/schemas/FormVersion' } }
        folders: { type: array, items: { $ref: '#/components/schemas/Folder' } }
        files: { type: array, items: { $ref: '#/components/schemas/FileEntry' } }
        contactGroups: { type: array, items: { $ref: '#/components/schemas/ContactGroup' } }
        contacts: { type: array, items: { $ref: '#/components/schemas/Contact' } }
        tasks: { type: array, items: { $ref: '#/components/schemas/Task' }, description: 'The own open tasks, and all tasks of forms with submissions manage.' }
        reviews: { type: array, items: { $ref: '#/components/schemas/Review' }, description: 'Own submissions that have been reviewed or superseded.' }
        tenantProfiles: { type: array, items: { $ref: '#/components/schemas/TenantProfile' }, description: 'At most one.' }
        revoked: { type: array, items: { $ref: '#/components/schemas/RevokedRecord' }, description: 'Deleted or no longer visible. May name records that the client never had.' }
    Topic: { type: string, enum: [sync, submissions] }
    SocketAuthentication:
      type: object
      required: [type, token, topics]
      properties:
        type: { type: string, enum: [authenticate] }
        token: { type: string }
        topics: { type: array, items: { $ref: '#/components/schemas/Topic' } }
    SocketMessage:
      type: object
      required: [type]
      properties:
        type: { type: string, enum: [ready, sync, submissions] }

    # Forms
    FormStatus: { type: string, enum: [draft, published, archived] }
    Form:
      type: object
      description: >-
        A form without a version is synced only with form manage. A user may
        fill a form whose status is published and on which they have a form
        permission.
      required: [id, name, status, version, templateId, hasDraft, revision, createdAt, updatedAt]
      properties:
        id: { type: string, format: uuid }
        name: { type: string, description: 'Associated data form:<id>.' }
        status: { $ref: '#/components/schemas/FormStatus' }
        version: { type: integer, description: 'The latest published version; 0 before the first.' }
        templateId: { type: string, format: uuid, nullable: true }
        hasDraft: { type: boolean, description: 'An unpublished schema exists.' }
        revision: { type: integer }
        createdAt: { type: string, format: date-time }
        updatedAt: { type: string, format: date-time }
    FormVersion:
      type: object
      required: [id, formId, version, schema, publishedAt]
      properties:
        id: { type: string, format: uuid, description: 'Generated by the server; names the version in revoked.' }
        formId: { type: string, format: uuid }
        version: { type: integer }
        schema: { type: string, description: 'Associated data formVersion:<formId>:<version>.' }
        publishedAt: { type: string, format: date-time }
    FormVersionList:
      type: object
      required: [formVersions]
      properties:
        formVersions: { type: array, items: { $ref: '#/components/schemas/FormVersion' } }
    FormDraft:
      type: object
      required: [form, draftName, draftSchema, latestVersion]
      properties:
        form: { $ref: '#/components/schemas/Form' }
        draftName: { type: string, nullable: true, description: 'Associated data form:<id>. Null whenever draftSchema is.' }
        draftSchema: { type: string, nullable: true, description: 'Associated data formDraft:<id>. Null when nothing was saved since the last publish.' }
        latestVersion: { allOf: [{ $ref: '#/components/schemas/FormVersion' }], nullable: true }
    PublishedForm:
      type: object
      required: [form, formVersion]
      properties:
        form: { $ref: '#/components/schemas/Form' }
        formVersion: { $ref: '#/components/schemas/FormVersion' }
    CreateFormRequest:
      type: object
      required: [id, name, draftSchema]
      properties:
        id: { type: string, format: uuid }
        name: { type: string, maxLength: 4096 }
        draftSchema: { type: string }
        templateId: { type: string, format: uuid, nullable: true }
    SaveFormDraftRequest:
      type: object
      required: [name, draftSchema, revision]
      properties:
        name: { type: string, maxLength: 4096 }
        draftSchema: { type: string }
        revision: { type: integer, minimum: 0, maximum: 2147483647 }
    PublishFormRequest:
      type: object
      required: [name, version, schema, revision]
      properties:
        name: { type: string, maxLength: 4096 }
        version: { type: integer, minimum: 1, maximum: 2147483647, description: 'The version of the form plus 1.' }
        schema: { type: string }
        revision: { type: integer, minimum: 0, maximum: 2147483647 }

    # Submissions
    ReviewState: { type: string, enum: [pending, approved, returned] }
    SortOrder: { type: string, enum: [newest, oldest] }
    CreateSubmissionRequest:
      type: object
      required: [id, formId, formVersion, payload, attachments, createdAt]
      properties:
        id: { type: string, format: uuid }
        formId: { type: string, format: uuid }
        formVersion: { type: integer, minimum: 1, maximum: 2147483647 }
        payload: { type: string, description: 'Associated data submission:<id>:<formId>:<formVersion>:<userId>.' }
        attachments: { type: array, items: { type: string, format: uuid }, maxItems: 1000 }
        createdAt: { type: string, format: date-time, description: 'When the draft was started, by the clock of the device.' }
        taskId: { type: string, format: uuid, nullable: true }
        revisesId: { type: string, format: uuid, nullable: true, description: 'The own submission that this one corrects.' }
        schemaNonce: { type: string, nullable: true, maxLength: 16, description: 'The nonce part of the schema envelope that was filled. Detects a version that was published again after a restore.' }
    SubmissionReceipt:
      type: object
      required: [id, rootId, receivedAt]
      properties:
        id: { type: string, format: uuid }
        rootId: { type: string, format: uuid }
        receivedAt: { type: string, format: date-time }
    Submission:
      type: object
      required: [id, formId, formVersion, userId, userName, payload, attachments, rootId, revisesId, taskId, isCurrent, reviewState, reviewComment, reviewerName, reviewedAt, revision, createdAt, receivedAt]
      properties:
        id: { type: string, format: uuid }
        formId: { type: string, format: uuid }
        formVersion: { type: integer }
        userId: { type: string, format: uuid }
        userName: { type: string }
        payload: { type: string }
        attachments: { type: array, items: { type: string, format: uuid } }
        rootId: { type: string, format: uuid, description: 'Shared by all revisions, and by all submissions of one task.' }
        revisesId: { type: string, format: uuid, nullable: true }
        taskId: { type: string, format: uuid, nullable: true }
        isCurrent: { type: boolean }
        reviewState: { $ref: '#/components/schemas/ReviewState' }
        reviewComment: { type: string, nullable: true, description: 'Associated data review:<id>.' }
        reviewerName: { type: string, nullable: true }
        reviewedAt: { type: string, format: date-time, nullable: true }
        revision: { type: integer }
        createdAt: { type: string, format: date-time }
        receivedAt: { type: string, format: date-time }
    SubmissionPage:
      type: object
      required: [submissions, totalCount]
      properties:
        submissions: { type: array, items: { $ref: '#/components/schemas/Submission' } }
        totalCount: { type: integer }
    SubmissionExportPage:
      type: object
      required: [submissions, nextCursor]
      properties:
        submissions: { type: array, items: { $ref: '#/components/schemas/Submission' } }
        nextCursor: { type: string, nullable: true }
    SubmissionCounts:
      type: object
      required: [totalCount, finalCount, pendingCount]
      properties:
        totalCount: { type: integer }
        finalCount: { type: integer, description: 'Current and not returned.' }
        pendingCount: { type: integer, description: 'Current and waiting for review.' }
    Review:
      type: object
      required: [id, formId, formVersion, rootId, isCurrent, reviewState, reviewComment, reviewerName, reviewedAt, revision, receivedAt]
      properties:
        id: { type: string, format: uuid, description: 'The submission id.' }
        formId: { type: string, format: uuid }
        formVersion: { type: integer }
        rootId: { type: string, format: uuid }
        isCurrent: { type: boolean }
        reviewState: { $ref: '#/components/schemas/ReviewState' }
        reviewComment: { type: string, nullable: true, description: 'Associated data review:<id>.' }
        reviewerName: { type: string, nullable: true }
        reviewedAt: { type: string, format: date-time, nullable: true }
        revision: { type: integer }
        receivedAt: { type: string, format: date-time }
    ReviewList:
      type: object
      required: [reviews]
      properties:
        reviews: { type: array, items: { $ref: '#/components/schemas/Review' } }
    ReviewSubmissionRequest:
      type: object
      required: [reviewState, revision]
      properties:
        reviewState: { $ref: '#/components/schemas/ReviewState' }
        reviewComment: { type: string, maxLength: 65536, nullable: true, description: 'Required for returned.' }
        revision: { type: integer, minimum: 0, maximum: 2147483647 }
    RecordRevision:
      type: object
      required: [id, revision]
      properties:
        id: { type: string, format: uuid }
        revision: { type: integer, minimum: 0, maximum: 2147483647 }
    ApproveSubmissionsRequest:
      type: object
      required: [submissions]
      properties:
        submissions: { type: array, items: { $ref: '#/components/schemas/RecordRevision' }, minItems: 1, maxItems: 1000 }

    # Tasks
    TaskStatus: { type: string, enum: [open, done, cancelled] }
    Task:
      type: object
      required: [id, formId, assigneeId, assigneeName, dueDate, dueTime, payload, status, submissionId, completedAt, revision, createdAt, updatedAt]
      properties:
        id: { type: string, format: uuid }
        formId: { type: string, format: uuid }
        assigneeId: { type: string, format: uuid }
        assigneeName: { type: string }
        dueDate: { type: string, format: date }
        dueTime: { type: string, nullable: true }
        payload: { type: string, description: 'Associated data task:<id>. Holds the prefilled answers.' }
        status: { $ref: '#/components/schemas/TaskStatus' }
        submissionId: { type: string, format: uuid, nullable: true, description: 'The current submission of the task.' }
        completedAt: { type: string, format: date-time, nullable: true }
        revision: { type: integer }
        createdAt: { type: string, format: date-time }
        updatedAt: { type: string, format: date-time }
    CreateTaskRequest:
      type: object
      required: [id, formId, assigneeId, dueDate, payload]
      properties:
        id: { type: string, format: uuid }
        formId: { type: string, format: uuid }
        assigneeId: { type: string, format: uuid }
        dueDate: { type: string, format: date }
        dueTime: { type: string, pattern: '^([01][0-9]|2[0-3]):[0-5][0-9]$', nullable: true }
        payload: { type: string }
    UpdateTaskRequest:
      type: object
      required: [assigneeId, dueDate, payload, revision]
      properties:
        assigneeId: { type: string, format: uuid }
        dueDate: { type: string, format: date }
        dueTime: { type: string, pattern: '^([01][0-9]|2[0-3]):[0-5][0-9]$', nullable: true }
        payload: { type: string }
        revision: { type: integer, minimum: 0, maximum: 2147483647 }

    # Documents
    Folder:
      type: object
      required: [id, parentId, name, revision, updatedAt]
      properties:
        id: { type: string, format: uuid }
        parentId: { type: string, format: uuid, nullable: true, description: 'May name a folder that the user cannot see; the folder then belongs at the top.' }
        name: { type: string, description: 'Associated data folder:<id>.' }
        revision: { type: integer }
        updatedAt: { type: string, format: date-time }
    CreateFolderRequest:
      type: object
      required: [id, name]
      properties:
        id: { type: string, format: uuid }
        parentId: { type: string, format: uuid, nullable: true }
        name: { type: string, maxLength: 4096 }
    UpdateFolderRequest:
      type: object
      required: [parentId, name, revision]
      properties:
        parentId: { type: string, format: uuid, nullable: true }
        name: { type: string, maxLength: 4096 }
        revision: { type: integer, minimum: 0, maximum: 2147483647 }
    FileEntry:
      type: object
      required: [id, folderId, name, mime, sizeBytes, blobId, version, revision, updatedAt]
      properties:
        id: { type: string, format: uuid }
        folderId: { type: string, format: uuid }
        name: { type: string, description: 'Associated data file:<id>.' }
        mime: { type: string }
        sizeBytes: { type: integer, format: int64, description: 'Of the plaintext.' }
        blobId: { type: string, format: uuid }
        version: { type: integer }
        revision: { type: integer }
        updatedAt: { type: string, format: date-time }
    CreateFileRequest:
      type: object
      required: [id, folderId, name, mime, sizeBytes, blobId]
      properties:
        id: { type: string, format: uuid }
        folderId: { type: string, format: uuid }
        name: { type: string, maxLength: 4096 }
        mime: { type: string, minLength: 1, maxLength: 255, pattern: '^[ -~]+$' }
        sizeBytes: { type: integer, format: int64, minimum: 0 }
        blobId: { type: string, format: uuid }
    UpdateFileRequest:
      type: object
      required: [folderId, name, revision]
      properties:
        folderId: { type: string, format: uuid }
        name: { type: string, maxLength: 4096 }
        revision: { type: integer, minimum: 0, maximum: 2147483647 }
    ReplaceFileContentRequest:
      type: object
      required: [name, mime, sizeBytes, blobId, revision]
      properties:
        name: { type: string, maxLength: 4096 }
        mime: { type: string, minLength: 1, maxLength: 255, pattern: '^[ -~]+$' }
        sizeBytes: { type: integer, format: int64, minimum: 0 }
        blobId: { type: string, format: uuid }
        revision: { type: integer, minimum: 0, maximum: 2147483647 }
    BlobStatus:
      type: object
      required: [id, receivedBytes, isComplete]
      properties:
        id: { type: string, format: uuid }
        receivedBytes: { type: integer, format: int64 }
        isComplete: { type: boolean }

    # Contacts
    ContactGroup:
      type: object
      required: [id, name, revision, updatedAt]
      properties:
        id: { type: string, format: uuid }
        name: { type: string, description: 'Associated data contactGroup:<id>.' }
        revision: { type: integer }
        updatedAt: { type: string, format: date-time }
    CreateContactGroupRequest:
      type: object
      required: [id, name]
      properties:
        id: { type: string, format: uuid }
        name: { type: string, maxLength: 4096 }
    UpdateContactGroupRequest:
      type: object
      required: [name, revision]
      properties:
        name: { type: string, maxLength: 4096 }
        revision: { type: integer, minimum: 0, maximum: 2147483647 }
    Contact:
      type: object
      required: [id, contactGroupId, payload, revision, updatedAt]
      properties:
        id: { type: string, format: uuid }
        contactGroupId: { type: string, format: uuid }
        payload: { type: string, description: 'Associated data contact:<id>.' }
        revision: { type: integer }
        updatedAt: { type: string, format: date-time }
    ContactList:
      type: object
      required: [contacts]
      properties:
        contacts: { type: array, items: { $ref: '#/components/schemas/Contact' } }
    NewContact:
      type: object
      required: [id, payload]
      properties:
        id: { type: string, format: uuid }
        payload: { type: string, maxLength: 65536 }
    CreateContactsRequest:
      type: object
      required: [contactGroupId, contacts]
      properties:
        contactGroupId: { type: string, format: uuid }
        contacts: { type: array, items: { $ref: '#/components/schemas/NewContact' }, minItems: 1, maxItems: 1000 }
    UpdateContactRequest:
      type: object
      required: [contactGroupId, payload, revision]
      properties:
        contactGroupId: { type: string, format: uuid }
        payload: { type: string, maxLength: 65536 }
        revision: { type: integer, minimum: 0, maximum: 2147483647 }
    MoveContactsRequest:
      type: object
      required: [ids, contactGroupId]
      properties:
        ids: { type: array, items: { type: string, format: uuid }, minItems: 1, maxItems: 1000 }
        contactGroupId: { type: string, format: uuid }

    # Dashboard
    DailyCount:
      type: object
      required: [date, count]
      properties:
        date: { type: string, format: date }
        count: { type: integer }
    FormCount:
      type: object
      required: [formId, submissionCount, pendingCount]
      properties:
        formId: { type: string, format: uuid }
        submissionCount: { type: integer }
        pendingCount: { type: integer }
    TeamCounts:
      type: object
      required: [userCount, invitationCount, groupCount, permissionCount]
      properties:
        userCount: { type: integer, description: 'Active users.' }
        invitationCount: { type: integer }
        groupCount: { type: integer }
        permissionCount: { type: integer }
    Dashboard:
      type: object
      required: [publishedFormCount, draftFormCount, submissionCount, pendingCount, submissionsPerForm, submissionsPerDay, team]
      properties:
        publishedFormCount: { type: integer }
        draftFormCount: { type: integer }
        submissionCount: { type: integer }
        pendingCount: { type: integer }
        submissionsPerForm: { type: array, items: { $ref: '#/components/schemas/FormCount' } }
        submissionsPerDay: { type: array, items: { $ref: '#/components/schemas/DailyCount' }, description: 'One entry for each day, oldest first, ending today.' }
        team: { allOf: [{ $ref: '#/components/schemas/TeamCounts' }], nullable: true, description: 'Null for members.' }
