import dayjs from 'dayjs';
import { sendOutboxNow } from '../../src/Controllers/outbox';
import {
  approveSubmissions,
  returnSubmission,
} from '../../src/Controllers/submissions/review';
import { createTask } from '../../src/Controllers/tasks';
import { createContactValue } from '../../src/Core/form';
import { TEMPLATES, createTemplateForm } from '../../src/Core/form/templates';
import { createTestTenant, startSignedInApp } from '../testing/testAccounts';
import { DEMO_KEY, DEMO_PASSWORD, DEMO_USERS } from './demoAccounts';
import { DEMO_CUSTOMERS } from './demoContacts';
import { seedLibrary } from './seedLibrary';
import { submitServiceReport } from './submitServiceReport';

const TEMPLATE_KEYS = [
  'serviceReport',
  'safetyInspection',
  'handoverRecord',
  'timeSheet',
];

const publishForms = async (tenant, { fieldGroup, officeGroup }) => {
  const forms = [];
  for (const templateKey of TEMPLATE_KEYS) {
    const { name, schema } = createTemplateForm(templateKey, 'en');
    const form = await tenant.publishForm({
      name,
      schema,
      templateId: TEMPLATES.find(({ key }) => key === templateKey).id,
      groupId: fieldGroup.id,
    });
    await tenant.setPermission(
      officeGroup.id,
      'submissions',
      form.id,
      'manage',
    );
    forms.push(form);
  }
  return forms;
};

const sendReports = async (account, formId, customers) => {
  const phone = await startSignedInApp(account);
  const submissionIds = [];
  for (const [index, customer] of customers.entries()) {
    submissionIds.push(
      await submitServiceReport(phone, {
        formId,
        customer,
        partCount: 1 + (index % 3),
      }),
    );
  }
  await phone.dispatch(sendOutboxNow());
  await phone.stop();
  return submissionIds;
};

const reviewReports = async ({ app, api }, [approvedId, returnedId]) => {
  await app.dispatch(
    approveSubmissions([await api.submissions.getSubmission(approvedId)]),
  );
  await app.dispatch(
    returnSubmission(
      await api.submissions.getSubmission(returnedId),
      'Please add a photo of the type plate.',
    ),
  );
};

const assignTasks = async (tenant, formId, assigneeId) => {
  for (const [dayOffset, customer] of DEMO_CUSTOMERS.slice(0, 2).entries()) {
    await tenant.app.dispatch(
      createTask({
        formId,
        assigneeId,
        dueDate: dayjs()
          .add(dayOffset * 2, 'day')
          .format('YYYY-MM-DD'),
        payload: {
          values: {
            customer: createContactValue(customer),
            work_type: 'Maintenance',
          },
        },
      }),
    );
  }
};

/** Creates the demo organisation through the real API and the real encryption. */
export const seedDemoTenant = async serverUrl => {
  const tenant = await createTestTenant({
    serverUrl,
    key: DEMO_KEY,
    password: DEMO_PASSWORD,
    ...DEMO_USERS.admin,
  });
  const fieldGroup = await tenant.createGroup('Field team');
  const officeGroup = await tenant.createGroup('Office');
  const worker = await tenant.createMember({
    ...DEMO_USERS.worker,
    groupIds: [fieldGroup.id],
  });
  const secondWorker = await tenant.createMember({
    ...DEMO_USERS.secondWorker,
    groupIds: [fieldGroup.id],
  });
  await tenant.createMember({
    ...DEMO_USERS.processor,
    groupIds: [officeGroup.id],
  });

  const [serviceReport] = await publishForms(tenant, {
    fieldGroup,
    officeGroup,
  });
  await seedLibrary(tenant, fieldGroup.id);
  await sendReports(secondWorker, serviceReport.id, DEMO_CUSTOMERS);
  await reviewReports(
    tenant,
    await sendReports(
      worker,
      serviceReport.id,
      DEMO_CUSTOMERS.slice(0, 3).reverse(),
    ),
  );
  await assignTasks(tenant, serviceReport.id, worker.id);
  await tenant.stop();
};
