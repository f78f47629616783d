import { createSelector } from '@reduxjs/toolkit';
import { createContactIndex } from '../Core/contacts/search';
import { compareText } from '../Core/format';
import { selectContactGroups, selectContacts } from './selectors';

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
