import { createSelector } from '@reduxjs/toolkit';
import { getTitle, isSchemaSupported } from '../Core/form';
import { selectFormVersions, selectRecordsById } from './selectors';

/** Maps each form id to the schema of its latest version, if this app supports it. */
const selectLatestSchemas = createSelector(
  [selectFormVersions, state => selectRecordsById(state, 'form')],
  (formVersions, formsById) =>
    new Map(
      formVersions
        .filter(({ formId, version }) => formsById[formId]?.version === version)
        .filter(({ schema }) => isSchemaSupported(schema))
        .map(({ formId, schema }) => [formId, schema]),
    ),
);

/** Returns a function that adds to a task its `formName`, and the `title` of its prefilled answers. */
export const selectTaskDescriber = createSelector(
  [selectLatestSchemas, state => selectRecordsById(state, 'form')],
  (schemasByFormId, formsById) => task => {
    const schema = schemasByFormId.get(task.formId);
    return {
      ...task,
      formName: formsById[task.formId]?.name ?? null,
      title:
        schema && task.payload ? getTitle(schema, task.payload.values) : '',
    };
  },
);
