import { randomUUID } from 'node:crypto';
import { createAppStore } from '../../src/Controllers/createAppStore';
import { createForm, publishForm } from '../../src/Controllers/forms';
import {
  createTenant,
  signIn,
  stopApp,
  startApp,
  unlock,
} from '../../src/Controllers/session';
import { syncNow } from '../../src/Controllers/sync';
import { generateTenantKey } from '../../src/Core/crypto';
import { selectTenant, selectUser } from '../../src/Redux/selectors';
import { createNodePlatform } from '../fakes/createNodePlatform';

export const TEST_PASSWORD = 'correct horse battery';

export const createTestEmail = () =>
  `user-${randomUUID().slice(0, 8)}@example.com`;

/**
 * Starts the app without screens. `stop` ends its timers and connections.
 *
 * @param {object} options The options of `createNodePlatform`.
 */
export const startHeadlessApp = async options => {
  const platform = createNodePlatform(options);
  const store = createAppStore(platform);
  await store.dispatch(startApp());
  return {
    platform,
    store,
    dispatch: store.dispatch,
    getState: store.getState,
    services: store.dispatch((dispatch, getState, { services }) => services),
    stop: () => store.dispatch(stopApp()),
  };
};

/**
 * Starts a headless app that is signed in as `account`, unlocked and synced.
 *
 * @param {{ serverUrl: string, email: string, password: string, key: string }} account
 * @param {object} [options] The options of `createNodePlatform`; a phone by default.
 */
export const startSignedInApp = async (
  { serverUrl, email, password, key },
  options,
) => {
  const app = await startHeadlessApp({ serverUrl, ...options });
  await app.dispatch(signIn({ email, password, serverUrl }));
  await app.dispatch(unlock({ key }));
  await app.dispatch(syncNow());
  return app;
};

const inviteUser = async (
  api,
  { email, displayName, password, role, groupIds },
) => {
  const { invitations } = await api.invitations.createInvitations({
    emails: [email],
    role,
    groupIds,
  });
  const { url } = await api.invitations.createInvitationLink(invitations[0].id);
  const code = new URL(url).searchParams.get('code');
  return api.invitations.acceptInvitation({ code, displayName, password });
};

/** Creates a tenant through the real API and encryption. `app` is its admin's headless portal. */
export const createTestTenant = async ({
  serverUrl,
  name = 'Nordlicht Service',
  displayName = 'Petra Vogt',
  email = createTestEmail(),
  password = TEST_PASSWORD,
  key,
}) => {
  const app = await startHeadlessApp({ kind: 'portal', serverUrl });
  const tenantKey = key ?? generateTenantKey(app.platform.crypto);
  await app.dispatch(
    createTenant({ name, email, displayName, password, key: tenantKey }),
  );
  await app.dispatch(syncNow());
  const { api } = app.services;
  const credentials = { serverUrl, password, key: tenantKey };

  return {
    id: selectTenant(app.getState()).id,
    key: tenantKey,
    app,
    api,
    admin: {
      ...credentials,
      id: selectUser(app.getState()).id,
      email,
      displayName,
    },
    createGroup: (groupName = 'Field team') =>
      api.groups.createGroup({ name: groupName }),
    createMember: async options => {
      const member = {
        ...credentials,
        email: createTestEmail(),
        displayName: 'Jonas Berg',
        role: 'member',
        groupIds: [],
        ...options,
      };
      const { id } = await inviteUser(api, member);
      return { ...member, id };
    },
    setPermission: (groupId, targetType, targetId, level) =>
      api.permissions.setPermission({ groupId, targetType, targetId, level }),
    /** Publishes version 1 of a new form, and lets the group `groupId` use it. */
    publishForm: async ({ groupId, ...content }) => {
      const draft = await app.dispatch(createForm(content));
      const form = await app.dispatch(publishForm({ form: draft, ...content }));
      if (groupId) {
        await api.permissions.setPermission({
          groupId,
          targetType: 'form',
          targetId: form.id,
          level: 'use',
        });
      }
      return form;
    },
    stop: app.stop,
  };
};
