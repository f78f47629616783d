import { getPathFromState, getStateFromPath } from '@react-navigation/native';
import { lazy } from 'react';
import SignInScreen from '../Account/SignInScreen';

const BASE_PATH = '/portal';
const START_PATH = `${BASE_PATH}/`;

/** Screens that need no session. A signed-in user who opens one with `isGuestOnly` is sent home. */
export const ACCOUNT_ROUTES = [
  {
    name: 'SignIn',
    path: 'sign-in',
    isGuestOnly: true,
    component: SignInScreen,
  },
  {
    name: 'CreateTenant',
    path: 'sign-up',
    isGuestOnly: true,
    component: lazy(() => import('./Onboarding/CreateTenantScreen')),
  },
  {
    name: 'ForgotPassword',
    path: 'forgot-password',
    component: lazy(() => import('../Account/ForgotPasswordScreen')),
  },
  {
    name: 'ResetPassword',
    path: 'reset-password',
    component: lazy(() => import('./Onboarding/ResetPasswordScreen')),
  },
  {
    name: 'AcceptInvitation',
    path: 'invitation',
    component: lazy(() => import('./Onboarding/AcceptInvitationScreen')),
  },
];

/**
 * Screens beside the sidebar. `section` names the sidebar entry if it is not the route's own.
 * `isWide` collapses the sidebar in a laptop's window.
 */
export const WORKSPACE_ROUTES = [
  {
    name: 'Dashboard',
    path: '',
    component: lazy(() => import('./Dashboard/DashboardScreen')),
  },
  {
    name: 'FormList',
    path: 'forms',
    component: lazy(() => import('./Forms/FormListScreen')),
  },
  {
    name: 'Templates',
    path: 'forms/new',
    section: 'FormList',
    isAdminOnly: true,
    component: lazy(() => import('./Forms/TemplatesScreen')),
  },
  {
    name: 'FormEditor',
    path: 'forms/:formId',
    isWide: true,
    section: 'FormList',
    component: lazy(() => import('./FormEditor/FormEditorScreen')),
  },
  {
    name: 'Submissions',
    path: 'submissions',
    component: lazy(() => import('./Submissions/SubmissionsScreen')),
  },
  {
    name: 'Tasks',
    path: 'tasks',
    component: lazy(() => import('./Tasks/TasksScreen')),
  },
  {
    name: 'Files',
    path: 'files',
    component: lazy(() => import('./Files/FilesScreen')),
  },
  {
    name: 'Contacts',
    path: 'contacts',
    component: lazy(() => import('./Contacts/ContactsScreen')),
  },
  {
    name: 'Team',
    path: 'team',
    component: lazy(() => import('./Team/TeamScreen')),
  },
  {
    name: 'AuditLog',
    path: 'audit-log',
    component: lazy(() => import('./AuditLog/AuditLogScreen')),
  },
  {
    name: 'Settings',
    path: 'settings',
    component: lazy(() => import('./Settings/SettingsScreen')),
  },
  {
    name: 'NotFound',
    path: '*',
    component: lazy(() => import('./Shell/NotFoundScreen')),
  },
];

export const ROUTES = [...ACCOUNT_ROUTES, ...WORKSPACE_ROUTES];

export const LINKING = {
  prefixes: [],
  // React Navigation would drop the trailing slash under which the portal is served.
  getStateFromPath: (path, config) =>
    path === START_PATH
      ? { routes: [{ name: 'Dashboard' }] }
      : getStateFromPath(path, config),
  getPathFromState: (state, config) => {
    const path = getPathFromState(state, config);
    return path === BASE_PATH ? START_PATH : path;
  },
  config: {
    path: BASE_PATH,
    screens: Object.fromEntries(ROUTES.map(({ name, path }) => [name, path])),
  },
};
