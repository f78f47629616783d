import { createSelector } from '@reduxjs/toolkit';
import { selectIsAdmin, selectPermissions } from '../../../Redux/selectors';

const isOnType = targetType => permission =>
  permission.targetType === targetType;
const isManagerOf = targetType => permission =>
  permission.targetType === targetType && permission.level === 'manage';

// `name` is the route. A member sees a section if one of their permissions passes `isOpenedBy`.
const SECTIONS = [
  {
    name: 'Dashboard',
    icon: 'view-dashboard-outline',
    activeIcon: 'view-dashboard',
    isOpenedBy: permission =>
      isOnType('submissions')(permission) || isManagerOf('form')(permission),
  },
  {
    name: 'FormList',
    icon: 'clipboard-text-outline',
    activeIcon: 'clipboard-text',
    isOpenedBy: isManagerOf('form'),
  },
  {
    name: 'Submissions',
    icon: 'inbox-arrow-down-outline',
    activeIcon: 'inbox-arrow-down',
    isOpenedBy: isOnType('submissions'),
  },
  {
    name: 'Tasks',
    icon: 'calendar-check-outline',
    activeIcon: 'calendar-check',
    isOpenedBy: isManagerOf('submissions'),
  },
  {
    name: 'Files',
    icon: 'folder-outline',
    activeIcon: 'folder',
    isOpenedBy: isOnType('folder'),
  },
  {
    name: 'Contacts',
    icon: 'account-box-outline',
    activeIcon: 'account-box',
    isOpenedBy: isOnType('contactGroup'),
  },
  {
    name: 'Team',
    icon: 'account-multiple-outline',
    activeIcon: 'account-multiple',
  },
  {
    name: 'AuditLog',
    icon: 'text-box-search-outline',
    activeIcon: 'text-box-search',
  },
  {
    name: 'Settings',
    icon: 'cog-outline',
    activeIcon: 'cog',
    isOpenToAll: true,
  },
];

/** Whether `name` is an entry of the sidebar. */
export const isSection = name =>
  SECTIONS.some(section => section.name === name);

/** Returns the sidebar entries that a user with these effective permissions may open. */
export const getVisibleSections = (isAdmin, permissions) =>
  SECTIONS.filter(
    ({ isOpenToAll, isOpenedBy }) =>
      isAdmin || isOpenToAll || (isOpenedBy && permissions.some(isOpenedBy)),
  );

export const selectVisibleSections = createSelector(
  [selectIsAdmin, selectPermissions],
  getVisibleSections,
);
