// Generated from server/api/openapi.yaml by `npm run generate`. Do not edit.
export type TaskStatus = "open" | "done" | "cancelled";
export type SortOrder = "newest" | "oldest";
export type ReviewState = "pending" | "approved" | "returned";
export type FormStatus = "draft" | "published" | "archived";
export type Topic = "sync" | "submissions";
export type RecordType =
  | "form"
  | "formVersion"
  | "folder"
  | "file"
  | "contactGroup"
  | "contact"
  | "task"
  | "review"
  | "tenantProfile";
export type AuditAction =
  | "tenant_created"
  | "signed_in"
  | "password_changed"
  | "password_reset"
  | "key_displayed"
  | "device_revoked"
  | "invitation_created"
  | "invitation_resent"
  | "invitation_link_created"
  | "invitation_cancelled"
  | "invitation_accepted"
  | "role_changed"
  | "groups_changed"
  | "user_deactivated"
  | "user_reactivated"
  | "group_created"
  | "group_updated"
  | "group_deleted"
  | "permission_changed"
  | "form_published"
  | "form_archived"
  | "form_restored"
  | "form_deleted"
  | "submission_deleted"
  | "folder_deleted"
  | "file_deleted"
  | "contact_group_deleted"
  | "contacts_deleted";
export type PermissionLevel = "use" | "read" | "manage";
export type TargetType = "form" | "submissions" | "folder" | "contactGroup";
export type DeliveryState = "pending" | "sent" | "failed";
export type DevicePlatform = "android" | "ios" | "web";
export type TenantStatus = "trial" | "active" | "expired";
export type Role = "admin" | "member";
export type Locale = "en" | "de";
export type ErrorCode =
  | "invalid_request"
  | "invalid_envelope"
  | "invalid_password"
  | "invalid_code"
  | "invalid_credentials"
  | "session_expired"
  | "session_revoked"
  | "forbidden"
  | "wrong_password"
  | "trial_ended"
  | "sign_up_closed"
  | "not_found"
  | "form_unavailable"
  | "method_not_allowed"
  | "request_timeout"
  | "revision_conflict"
  | "id_conflict"
  | "invalid_state"
  | "email_taken"
  | "name_taken"
  | "last_admin"
  | "form_version_missing"
  | "blob_missing"
  | "blob_offset_mismatch"
  | "folder_cycle"
  | "folder_too_deep"
  | "assignee_not_permitted"
  | "payload_too_large"
  | "storage_limit_reached"
  | "range_not_satisfiable"
  | "rate_limited"
  | "internal_error"
  | "unavailable"
  | "storage_full";
export interface Error {
  code: ErrorCode;
  /** Technical English, not for display. */
  message: string;
  blobIds?: string[];
  /** @format int64 */
  receivedBytes?: number;
}
export interface IdList {
  /**
   * @maxItems 1000
   * @minItems 1
   */
  ids: string[];
}
export interface Health {
  status: "ok";
}
export interface PublicConfig {
  /** When false, createTenant needs a signUpCode. */
  isSignUpOpen: boolean;
  operatorContact: string;
  appStoreUrl: string | null;
  playStoreUrl: string | null;
  /** For the portal. */
  sentryDsn: string | null;
}
export interface Tenant {
  /** @format uuid */
  id: string;
  name: string;
  keyCheck: string;
  keySalt: string;
  status: TenantStatus;
  /** @format date-time */
  trialEndsAt: string;
  /** @format date-time */
  createdAt: string;
  operatorContact: string;
}
export interface User {
  /** @format uuid */
  id: string;
  /** @format uuid */
  tenantId: string;
  email: string;
  displayName: string;
  role: Role;
  active: boolean;
}
export interface DeviceInfo {
  /**
   * @minLength 1
   * @maxLength 200
   */
  name: string;
  platform: DevicePlatform;
}
export interface Session {
  token: string;
  /** @format date-time */
  expiresAt: string;
  user: User;
  tenant: Tenant;
}
export interface CreateTenantRequest {
  /**
   * @minLength 1
   * @maxLength 200
   */
  name: string;
  /**
   * @minLength 3
   * @maxLength 254
   */
  email: string;
  /**
   * @minLength 1
   * @maxLength 200
   */
  displayName: string;
  /** @maxLength 1024 */
  password: string;
  /** @pattern ^[A-Za-z0-9+/]{43}=$ */
  keyCheck: string;
  /** @pattern ^[A-Za-z0-9+/]{22}==$ */
  keySalt: string;
  locale?: Locale;
  /**
   * @minLength 1
   * @maxLength 200
   */
  signUpCode?: string | null;
  device: DeviceInfo;
}
export interface CreateSessionRequest {
  /**
   * @minLength 3
   * @maxLength 254
   */
  email: string;
  /** @maxLength 1024 */
  password: string;
  device: DeviceInfo;
  locale?: Locale;
  /**
   * The expired token of this device. Its session is replaced, so the device is listed once.
   * @maxLength 1024
   */
  previousToken?: string | null;
}
export interface RequestPasswordResetRequest {
  /**
   * @minLength 3
   * @maxLength 254
   */
  email: string;
  locale?: Locale;
}
export interface ResetPasswordRequest {
  /**
   * @minLength 1
   * @maxLength 200
   */
  code: string;
  /** @maxLength 1024 */
  password: string;
}
export interface ChangePasswordRequest {
  /** @maxLength 1024 */
  currentPassword: string;
  /** @maxLength 1024 */
  newPassword: string;
}
export interface AuthorizeKeyDisplayRequest {
  /** @maxLength 1024 */
  password: string;
}
export interface TenantProfile {
  /**
   * The tenant id.
   * @format uuid
   */
  id: string;
  /** Associated data tenantProfile:<id>. Holds the address and the logo. */
  payload: string;
  revision: number;
  /** @format date-time */
  updatedAt: string;
}
export interface UpdateTenantProfileRequest {
  payload: string;
  /**
   * 0 while the tenant has no profile.
   * @min 0
   * @max 2147483647
   */
  revision: number;
}
export interface Invitation {
  /** @format uuid */
  id: string;
  email: string;
  role: Role;
  groupIds: string[];
  locale: Locale;
  deliveryState: DeliveryState;
  /** @format date-time */
  expiresAt: string;
  /** @format date-time */
  createdAt: string;
}
export interface InvitationList {
  invitations: Invitation[];
}
export interface CreateInvitationsRequest {
  /**
   * @maxItems 100
   * @minItems 1
   */
  emails: string[];
  role: Role;
  /** @maxItems 1000 */
  groupIds: string[];
  locale?: Locale;
}
export interface SkippedInvitation {
  email: string;
  reason: "invalid_email" | "already_member" | "already_invited";
}
export interface CreateInvitationsResult {
  invitations: Invitation[];
  skipped: SkippedInvitation[];
}
export interface InvitationLink {
  url: string;
  /** @format date-time */
  expiresAt: string;
}
export interface PreviewInvitationRequest {
  /**
   * @minLength 1
   * @maxLength 200
   */
  code: string;
}
export interface InvitationPreview {
  email: string;
  tenantName: string;
  role: Role;
  locale: Locale;
}
export interface AcceptInvitationRequest {
  /**
   * @minLength 1
   * @maxLength 200
   */
  code: string;
  /**
   * @minLength 1
   * @maxLength 200
   */
  displayName: string;
  /** @maxLength 1024 */
  password: string;
}
export interface TeamUser {
  /** @format uuid */
  id: string;
  email: string;
  displayName: string;
  role: Role;
  active: boolean;
  groupIds: string[];
  deviceCount: number;
  /** @format date-time */
  lastSeenAt: string | null;
  revision: number;
  /** @format date-time */
  createdAt: string;
}
export interface UserList {
  users: TeamUser[];
}
export interface UpdateUserRequest {
  role: Role;
  /** @maxItems 1000 */
  groupIds: string[];
  /**
   * @min 0
   * @max 2147483647
   */
  revision: number;
}
export interface UserName {
  /** @format uuid */
  id: string;
  displayName: string;
}
export interface UserNameList {
  users: UserName[];
}
export interface Device {
  /** @format uuid */
  id: string;
  /** @format uuid */
  userId: string;
  name: string;
  platform: DevicePlatform;
  isCurrent: boolean;
  /**
   * Last sync or other request, exact to a minute.
   * @format date-time
   */
  lastSeenAt: string;
  /** @format date-time */
  createdAt: string;
}
export interface DeviceList {
  devices: Device[];
}
export interface Group {
  /** @format uuid */
  id: string;
  name: string;
  memberIds: string[];
  revision: number;
}
export interface GroupList {
  groups: Group[];
}
export interface CreateGroupRequest {
  /**
   * @minLength 1
   * @maxLength 200
   */
  name: string;
  /** @maxItems 10000 */
  memberIds?: string[];
}
export interface UpdateGroupRequest {
  /**
   * @minLength 1
   * @maxLength 200
   */
  name: string;
  /** @maxItems 10000 */
  memberIds: string[];
  /**
   * @min 0
   * @max 2147483647
   */
  revision: number;
}
export interface Permission {
  /** @format uuid */
  id: string;
  /** @format uuid */
  groupId: string;
  targetType: TargetType;
  /** @format uuid */
  targetId: string;
  level: PermissionLevel;
}
export interface PermissionList {
  permissions: Permission[];
}
export interface SetPermissionRequest {
  /** @format uuid */
  groupId: string;
  targetType: TargetType;
  /**
   * The form id for the target type submissions.
   * @format uuid
   */
  targetId: string;
  /** use or manage for a form, otherwise read or manage. Null or absent removes the permission. */
  level?: PermissionLevel | null;
}
export interface AuditEvent {
  id: string;
  action: AuditAction;
  /** @format uuid */
  actorId: string | null;
  actorName: string | null;
  /** tenant, user, device, invitation, group, form, submissions, submission, folder, file or contactGroup. */
  targetType: string | null;
  /** @format uuid */
  targetId: string | null;
  /** Such as role, level, groupId, email, version or count. Never a decrypted value. */
  details: Record<string, string>;
  /** @format date-time */
  createdAt: string;
}
export interface AuditEventPage {
  events: AuditEvent[];
  nextCursor: string | null;
}
export interface SyncPosition {
  /**
   * Has microseconds, so keep the string and never convert it to a Date.
   * @format date-time
   */
  since: string;
  /** @format uuid */
  afterId: string | null;
  /** @format uuid */
  epoch: string;
}
export interface RevokedRecord {
  recordType: RecordType;
  /** @format uuid */
  id: string;
}
export interface EffectivePermission {
  targetType: TargetType;
  /** @format uuid */
  targetId: string;
  level: PermissionLevel;
}
/** A record appears at most once in a page, and may arrive a page before its parent. */
export interface SyncPage {
  position: SyncPosition;
  hasMore: boolean;
  /** The epoch of the request is stale. This page starts a first sync, so the client drops its synced records. */
  isReset: boolean;
  user: User;
  tenant: Tenant;
  /** The complete list, present only when it may have changed. It names every subfolder, and for admins every target. */
  permissions?: EffectivePermission[];
  forms: Form[];
  formVersions: FormVersion[];
  folders: Folder[];
  files: FileEntry[];
  contactGroups: ContactGroup[];
  contacts: Contact[];
  /** The own open tasks, and all tasks of forms with submissions manage. */
  tasks: Task[];
  /** Own submissions that have been reviewed or superseded. */
  reviews: Review[];
  /** At most one. */
  tenantProfiles: TenantProfile[];
  /** Deleted or no longer visible. May name records that the client never had. */
  revoked: RevokedRecord[];
}
export interface SocketAuthentication {
  type: "authenticate";
  token: string;
  topics: Topic[];
}
export interface SocketMessage {
  type: "ready" | "sync" | "submissions";
}
/** A form without a version is synced only with form manage. A user may fill a form whose status is published and on which they have a form permission. */
export interface Form {
  /** @format uuid */
  id: string;
  /** Associated data form:<id>. */
  name: string;
  status: FormStatus;
  /** The latest published version; 0 before the first. */
  version: number;
  /** @format uuid */
  templateId: string | null;
  /** An unpublished schema exists. */
  hasDraft: boolean;
  revision: number;
  /** @format date-time */
  createdAt: string;
  /** @format date-time */
  updatedAt: string;
}
export interface FormVersion {
  /**
   * Generated by the server; names the version in revoked.
   * @format uuid
   */
  id: string;
  /** @format uuid */
  formId: string;
  version: number;
  /** Associated data formVersion:<formId>:<version>. */
  schema: string;
  /** @format date-time */
  publishedAt: string;
}
export interface FormVersionList {
  formVersions: FormVersion[];
}
export interface FormDraft {
  /** A form without a version is synced only with form manage. A user may fill a form whose status is published and on which they have a form permission. */
  form: Form;
  /** Associated data form:<id>. Null whenever draftSchema is. */
  draftName: string | null;
  /** Associated data formDraft:<id>. Null when nothing was saved since the last publish. */
  draftSchema: string | null;
  latestVersion: FormVersion | null;
}
export interface PublishedForm {
  /** A form without a version is synced only with form manage. A user may fill a form whose status is published and on which they have a form permission. */
  form: Form;
  formVersion: FormVersion;
}
export interface CreateFormRequest {
  /** @format uuid */
  id: string;
  /** @maxLength 4096 */
  name: string;
  draftSchema: string;
  /** @format uuid */
  templateId?: string | null;
}
export interface SaveFormDraftRequest {
  /** @maxLength 4096 */
  name: string;
  draftSchema: string;
  /**
   * @min 0
   * @max 2147483647
   */
  revision: number;
}
export interface PublishFormRequest {
  /** @maxLength 4096 */
  name: string;
  /**
   * The version of the form plus 1.
   * @min 1
   * @max 2147483647
   */
  version: number;
  schema: string;
  /**
   * @min 0
   * @max 2147483647
   */
  revision: number;
}
export interface CreateSubmissionRequest {
  /** @format uuid */
  id: string;
  /** @format uuid */
  formId: string;
  /**
   * @min 1
   * @max 2147483647
   */
  formVersion: number;
  /** Associated data submission:<id>:<formId>:<formVersion>:<userId>. */
  payload: string;
  /** @maxItems 1000 */
  attachments: string[];
  /**
   * When the draft was started, by the clock of the device.
   * @format date-time
   */
  createdAt: string;
  /** @format uuid */
  taskId?: string | null;
  /**
   * The own submission that this one corrects.
   * @format uuid
   */
  revisesId?: string | null;
  /**
   * The nonce part of the schema envelope that was filled. Detects a version that was published again after a restore.
   * @maxLength 16
   */
  schemaNonce?: string | null;
}
export interface SubmissionReceipt {
  /** @format uuid */
  id: string;
  /** @format uuid */
  rootId: string;
  /** @format date-time */
  receivedAt: string;
}
export interface Submission {
  /** @format uuid */
  id: string;
  /** @format uuid */
  formId: string;
  formVersion: number;
  /** @format uuid */
  userId: string;
  userName: string;
  payload: string;
  attachments: string[];
  /**
   * Shared by all revisions, and by all submissions of one task.
   * @format uuid
   */
  rootId: string;
  /** @format uuid */
  revisesId: string | null;
  /** @format uuid */
  taskId: string | null;
  isCurrent: boolean;
  reviewState: ReviewState;
  /** Associated data review:<id>. */
  reviewComment: string | null;
  reviewerName: string | null;
  /** @format date-time */
  reviewedAt: string | null;
  revision: number;
  /** @format date-time */
  createdAt: string;
  /** @format date-time */
  receivedAt: string;
}
export interface SubmissionPage {
  submissions: Submission[];
  totalCount: number;
}
export interface SubmissionExportPage {
  submissions: Submission[];
  nextCursor: string | null;
}
export interface SubmissionCounts {
  totalCount: number;
  /** Current and not returned. */
  finalCount: number;
  /** Current and waiting for review. */
  pendingCount: number;
}
export interface Review {
  /**
   * The submission id.
   * @format uuid
   */
  id: string;
  /** @format uuid */
  formId: string;
  formVersion: number;
  /** @format uuid */
  rootId: string;
  isCurrent: boolean;
  reviewState: ReviewState;
  /** Associated data review:<id>. */
  reviewComment: string | null;
  reviewerName: string | null;
  /** @format date-time */
  reviewedAt: string | null;
  revision: number;
  /** @format date-time */
  receivedAt: string;
}
export interface ReviewList {
  reviews: Review[];
}
export interface ReviewSubmissionRequest {
  reviewState: ReviewState;
  /**
   * Required for returned.
   * @maxLength 65536
   */
  reviewComment?: string | null;
  /**
   * @min 0
   * @max 2147483647
   */
  revision: number;
}
export interface RecordRevision {
  /** @format uuid */
  id: string;
  /**
   * @min 0
   * @max 2147483647
   */
  revision: number;
}
export interface ApproveSubmissionsRequest {
  /**
   * @maxItems 1000
   * @minItems 1
   */
  submissions: RecordRevision[];
}
export interface Task {
  /** @format uuid */
  id: string;
  /** @format uuid */
  formId: string;
  /** @format uuid */
  assigneeId: string;
  assigneeName: string;
  /** @format date */
  dueDate: string;
  dueTime: string | null;
  /** Associated data task:<id>. Holds the prefilled answers. */
  payload: string;
  status: TaskStatus;
  /**
   * The current submission of the task.
   * @format uuid
   */
  submissionId: string | null;
  /** @format date-time */
  completedAt: string | null;
  revision: number;
  /** @format date-time */
  createdAt: string;
  /** @format date-time */
  updatedAt: string;
}
export interface CreateTaskRequest {
  /** @format uuid */
  id: string;
  /** @format uuid */
  formId: string;
  /** @format uuid */
  assigneeId: string;
  /** @format date */
  dueDate: string;
  /** @pattern ^([01][0-9]|2[0-3]):[0-5][0-9]$ */
  dueTime?: string | null;
  payload: string;
}
export interface UpdateTaskRequest {
  /** @format uuid */
  assigneeId: string;
  /** @format date */
  dueDate: string;
  /** @pattern ^([01][0-9]|2[0-3]):[0-5][0-9]$ */
  dueTime?: string | null;
  payload: string;
  /**
   * @min 0
   * @max 2147483647
   */
  revision: number;
}
export interface Folder {
  /** @format uuid */
  id: string;
  /**
   * May name a folder that the user cannot see; the folder then belongs at the top.
   * @format uuid
   */
  parentId: string | null;
  /** Associated data folder:<id>. */
  name: string;
  revision: number;
  /** @format date-time */
  updatedAt: string;
}
export interface CreateFolderRequest {
  /** @format uuid */
  id: string;
  /** @format uuid */
  parentId?: string | null;
  /** @maxLength 4096 */
  name: string;
}
export interface UpdateFolderRequest {
  /** @format uuid */
  parentId: string | null;
  /** @maxLength 4096 */
  name: string;
  /**
   * @min 0
   * @max 2147483647
   */
  revision: number;
}
export interface FileEntry {
  /** @format uuid */
  id: string;
  /** @format uuid */
  folderId: string;
  /** Associated data file:<id>. */
  name: string;
  mime: string;
  /**
   * Of the plaintext.
   * @format int64
   */
  sizeBytes: number;
  /** @format uuid */
  blobId: string;
  version: number;
  revision: number;
  /** @format date-time */
  updatedAt: string;
}
export interface CreateFileRequest {
  /** @format uuid */
  id: string;
  /** @format uuid */
  folderId: string;
  /** @maxLength 4096 */
  name: string;
  /**
   * @minLength 1
   * @maxLength 255
   * @pattern ^[ -~]+$
   */
  mime: string;
  /**
   * @format int64
   * @min 0
   */
  sizeBytes: number;
  /** @format uuid */
  blobId: string;
}
export interface UpdateFileRequest {
  /** @format uuid */
  folderId: string;
  /** @maxLength 4096 */
  name: string;
  /**
   * @min 0
   * @max 2147483647
   */
  revision: number;
}
export interface ReplaceFileContentRequest {
  /** @maxLength 4096 */
  name: string;
  /**
   * @minLength 1
   * @maxLength 255
   * @pattern ^[ -~]+$
   */
  mime: string;
  /**
   * @format int64
   * @min 0
   */
  sizeBytes: number;
  /** @format uuid */
  blobId: string;
  /**
   * @min 0
   * @max 2147483647
   */
  revision: number;
}
export interface BlobStatus {
  /** @format uuid */
  id: string;
  /** @format int64 */
  receivedBytes: number;
  isComplete: boolean;
}
export interface ContactGroup {
  /** @format uuid */
  id: string;
  /** Associated data contactGroup:<id>. */
  name: string;
  revision: number;
  /** @format date-time */
  updatedAt: string;
}
export interface CreateContactGroupRequest {
  /** @format uuid */
  id: string;
  /** @maxLength 4096 */
  name: string;
}
export interface UpdateContactGroupRequest {
  /** @maxLength 4096 */
  name: string;
  /**
   * @min 0
   * @max 2147483647
   */
  revision: number;
}
export interface Contact {
  /** @format uuid */
  id: string;
  /** @format uuid */
  contactGroupId: string;
  /** Associated data contact:<id>. */
  payload: string;
  revision: number;
  /** @format date-time */
  updatedAt: string;
}
export interface ContactList {
  contacts: Contact[];
}
export interface NewContact {
  /** @format uuid */
  id: string;
  /** @maxLength 65536 */
  payload: string;
}
export interface CreateContactsRequest {
  /** @format uuid */
  contactGroupId: string;
  /**
   * @maxItems 1000
   * @minItems 1
   */
  contacts: NewContact[];
}
export interface UpdateContactRequest {
  /** @format uuid */
  contactGroupId: string;
  /** @maxLength 65536 */
  payload: string;
  /**
   * @min 0
   * @max 2147483647
   */
  revision: number;
}
export interface MoveContactsRequest {
  /**
   * @maxItems 1000
   * @minItems 1
   */
  ids: string[];
  /** @format uuid */
  contactGroupId: string;
}
export interface DailyCount {
  /** @format date */
  date: string;
  count: number;
}
export interface FormCount {
  /** @format uuid */
  formId: string;
  submissionCount: number;
  pendingCount: number;
}
export interface TeamCounts {
  /** Active users. */
  userCount: number;
  invitationCount: number;
  groupCount: number;
  permissionCount: number;
}
export interface Dashboard {
  publishedFormCount: number;
  draftFormCount: number;
  submissionCount: number;
  pendingCount: number;
  submissionsPerForm: FormCount[];
  /** One entry for each day, oldest first, ending today. */
  submissionsPerDay: DailyCount[];
  /** Null for members. */
  team: TeamCounts | null;
}
