import { createSelector } from '@reduxjs/toolkit';
import { selectContactIndex } from './contactSelectors';

const selectContactPayloads = createSelector([selectContactIndex], entries =>
  entries
    .filter(({ contact }) => contact.payload)
    .map(({ contact }) => ({ ...contact.payload, id: contact.id })),
);

const hasContactField = fields =>
  fields.some(
    field => field.type === 'contact' || hasContactField(field.columns ?? []),
  );

/** Returns the contacts that a form can offer. A form without a contact field skips the sorting. */
export const selectFormContacts = (state, schema) =>
  hasContactField(schema.fields) ? selectContactPayloads(state) : undefined;
