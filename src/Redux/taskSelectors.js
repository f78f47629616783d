import { createSelector } from '@reduxjs/toolkit';
import { getTitle, isSchemaSupported } from '../Core/form';
import { compareText } from '../Core/format';
import {
  selectForms,
  selectFormVersions,
  selectHasPermission,
  selectRecordsById,
  selectTasks,
} from './selectors';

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

const canManageTasks = (state, formId) =>
  selectHasPermission(state, 'submissions', formId, 'manage');

/** Returns the published forms that the user may assign, by name. Compare results with `shallowEqual`. */
export const selectAssignableForms = state =>
  selectForms(state)
    .filter(form => form.status === 'published' && !form.isUnreadable)
    .filter(form => canManageTasks(state, form.id))
    .sort((first, second) => compareText(first.name, second.name));

/** Returns the tasks that the user may edit. Compare results with `shallowEqual`. */
export const selectManagedTasks = state =>
  selectTasks(state).filter(task => canManageTasks(state, task.formId));
