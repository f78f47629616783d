import { readStoredSubmissions } from '../../dev/testing/readStoredSubmissions';
import { createSchema } from '../../dev/testing/formBuilders';
import { waitUntil } from '../../dev/testing/waitUntil';
import { createTask } from '../../src/Controllers/tasks';
import { expect, test as baseTest } from './fixtures';

const FORM_NAME = 'Site visit';

export const test = baseTest.extend({
  /**
   * Publishes a form of `fields` and opens it on a member's phone, as a task if there are `prefilledValues`.
   * Other options configure the browser. Resolves to `{ page, readSentValues }`.
   */
  openFields: ({ tenant, openPhone }, provide) =>
    provide(async (fields, { prefilledValues, ...contextOptions } = {}) => {
      const group = await tenant.createGroup();
      const member = await tenant.createMember({ groupIds: [group.id] });
      const form = await tenant.publishForm({
        name: FORM_NAME,
        schema: createSchema(fields),
        groupId: group.id,
      });
      if (prefilledValues) {
        await tenant.app.dispatch(
          createTask({
            formId: form.id,
            assigneeId: member.id,
            dueDate: '2030-01-01',
            payload: { values: prefilledValues },
          }),
        );
      }
      const page = await openPhone(member, contextOptions);
      await page.getByRole('button', { name: FORM_NAME }).first().click();

      const readSentValues = async () => {
        const submission = await waitUntil(
          async () => (await readStoredSubmissions(tenant.app))[0],
        );
        return submission.payload.values;
      };
      return { page, readSentValues };
    }),
});

export { expect };
