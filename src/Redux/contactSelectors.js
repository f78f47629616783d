import { createSelector } from '@reduxjs/toolkit';
import { createContactIndex } from '../Core/contacts/search';
import { compareText } from '../Core/format';
import {
  selectContactGroups,
  selectContacts,
  selectHasPermission,
} from './selectors';

export const selectContactIndex = createSelector(
  [selectContacts],
  createContactIndex,
);

export const selectSortedContactGroups = createSelector(
  [selectContactGroups],
  groups =>
    [...groups].sort((left, right) =>
      compareText(left.name ?? '', right.name ?? ''),
    ),
);

/** Returns a new array on each call; compare with `shallowEqual`. */
export const selectManagedContactGroups = state =>
  selectSortedContactGroups(state).filter(group =>
    selectHasPermission(state, 'contactGroup', group.id, 'manage'),
  );
