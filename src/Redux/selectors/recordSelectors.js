import { createSelector } from '@reduxjs/toolkit';
import { compareText } from '../../Core/format';
import { selectPermissions } from './permissionSelectors';
import { selectIsAdmin, selectTenant } from './sessionSelectors';

/**
 * Returns the records of one type by id. A record is the API's, with plaintext
 * in place of its envelope, or with null there and `isUnreadable` set.
 */
export const selectRecordsById = (state, type) => state.records[type];

/** Returns one record, or undefined. */
export const selectRecord = (state, type, id) => state.records[type][id];

const createListSelector = type =>
  createSelector(
    state => state.records[type],
    recordsById => Object.values(recordsById),
  );

export const selectForms = createListSelector('form');
export const selectFormVersions = createListSelector('formVersion');
export const selectFolders = createListSelector('folder');
export const selectFiles = createListSelector('file');
export const selectContactGroups = createListSelector('contactGroup');
export const selectContacts = createListSelector('contact');
export const selectTasks = createListSelector('task');

/** Returns the organisation's profile record, or null. */
export const selectProfile = state =>
  selectRecord(state, 'tenantProfile', selectTenant(state)?.id) ?? null;

/** Returns the record of one published version, or undefined. */
export const selectFormVersion = (state, formId, version) =>
  selectFormVersions(state).find(
    record => record.formId === formId && record.version === version,
  );

/** Returns the published forms that the user may fill, by name. */
export const selectFillableForms = createSelector(
  [selectForms, selectPermissions, selectIsAdmin],
  (forms, permissions, isAdmin) => {
    const permittedIds = new Set(
      permissions
        .filter(permission => permission.targetType === 'form')
        .map(permission => permission.targetId),
    );
    return forms
      .filter(form => form.status === 'published')
      .filter(form => isAdmin || permittedIds.has(form.id))
      .sort((first, second) =>
        compareText(first.name ?? '', second.name ?? ''),
      );
  },
);
