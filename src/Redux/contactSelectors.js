import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import {
  createContactEntry,
  createContactIndex,
} from '../Core/contacts/search';
import { compareText } from '../Core/format';
import {
  selectContactGroups,
  selectContacts,
  selectCanManage,
} from './selectors';

// A change to one contact must not normalise the text of all others again.
const getContactEntry = weakMapMemoize(createContactEntry);

export const selectContactIndex = createSelector([selectContacts], contacts =>
  createContactIndex(contacts, getContactEntry),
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
    selectCanManage(state, 'contactGroup', group.id),
  );
