// Generated from server/api/openapi.yaml by `npm run generate`. Do not edit.
import { Audit } from "./Audit";
import { Auth } from "./Auth";
import { Blobs } from "./Blobs";
import { Contacts } from "./Contacts";
import { Dashboard } from "./Dashboard";
import { Devices } from "./Devices";
import { Documents } from "./Documents";
import { Forms } from "./Forms";
import { Groups } from "./Groups";
import { Invitations } from "./Invitations";
import { Permissions } from "./Permissions";
import { Submissions } from "./Submissions";
import { Sync } from "./Sync";
import { System } from "./System";
import { Tasks } from "./Tasks";
import { Tenants } from "./Tenants";
import { Users } from "./Users";

export const createResources = (http) => ({
  audit: new Audit(http),
  auth: new Auth(http),
  blobs: new Blobs(http),
  contacts: new Contacts(http),
  dashboard: new Dashboard(http),
  devices: new Devices(http),
  documents: new Documents(http),
  forms: new Forms(http),
  groups: new Groups(http),
  invitations: new Invitations(http),
  permissions: new Permissions(http),
  submissions: new Submissions(http),
  sync: new Sync(http),
  system: new System(http),
  tasks: new Tasks(http),
  tenants: new Tenants(http),
  users: new Users(http),
});
