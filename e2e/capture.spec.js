import decodeQrPixels from 'jsqr';
import { PNG } from 'pngjs';
import { queryDatabase } from '../dev/testing/databases';
import { TEST_PASSWORD, createTestEmail } from '../dev/testing/testAccounts';
import { expect, test } from './support/fixtures';
import {
  restartPhone,
  scanCode,
  setOffline,
  chooseFiles,
} from './support/phoneDevice';
import {
  addRow,
  fillField,
  getField,
  getOutboxItems,
  openForm,
  openTab,
  pressSubmit,
  submitForm,
} from './support/phoneForm';
import { findPlaintextOnServer } from './support/serverState';
import { submitCredentials, submitKey } from './support/signIn';

const FORM_NAME = 'Boiler stocktake';
const SCHEMA = {
  formatVersion: 1,
  titleFieldId: 'site',
  fields: [
    {
      id: 'site',
      key: 'site',
      type: 'text',
      label: 'Site visited',
      required: true,
    },
    {
      id: 'stock',
      key: 'stock',
      type: 'table',
      label: 'Stock counted',
      required: false,
      columns: [
        {
          id: 'article',
          key: 'article',
          type: 'text',
          label: 'Article name',
          required: true,
        },
        {
          id: 'shelf',
          key: 'shelf',
          type: 'text',
          label: 'Shelf mark',
          required: false,
        },
      ],
    },
  ],
};
const SITE = 'Lindqvist Bakery';
const ROWS = [
  ['Ignition electrode', 'Shelf A-17'],
  ['Burner gasket', 'Shelf B-04'],
  ['Circulation pump', 'Shelf C-92'],
];

/** Fills the sign-up form, and stops at the page that shows the key. */
const startSignUp = async portal => {
  const account = { email: createTestEmail(), password: TEST_PASSWORD };
  await portal.getByText('Create an organisation').click();
  await portal.getByLabel('Organisation name').fill('Nordlicht Service');
  await portal.getByLabel('Your name').fill('Petra Vogt');
  await portal.getByLabel('E-mail').fill(account.email);
  await portal.getByLabel('Password', { exact: true }).fill(account.password);
  await portal.getByRole('button', { name: 'Continue', exact: true }).click();
  return account;
};

const finishSignUp = async portal => {
  await portal
    .getByRole('checkbox', { name: 'I have stored this key' })
    .click();
  await portal.getByRole('button', { name: 'Continue to dashboard' }).click();
  await expect(portal.getByText('14 days left', { exact: true })).toBeVisible();
};

const captureQrImage = portal =>
  portal.getByRole('img', { name: 'QR code of the key' }).screenshot();

const decodeQrImage = image => {
  const { data, width, height } = PNG.sync.read(image);
  return decodeQrPixels(new Uint8ClampedArray(data), width, height).data;
};

/** Publishes the form and opens it on a member's phone. */
const openFormAsMember = async ({ tenant, openPhone }) => {
  const group = await tenant.createGroup();
  const member = await tenant.createMember({ groupIds: [group.id] });
  await tenant.publishForm({
    name: FORM_NAME,
    schema: SCHEMA,
    groupId: group.id,
  });
  const phone = await openPhone(member);
  await openForm(phone, FORM_NAME);
  return phone;
};

const fillAndSubmit = async phone => {
  await fillField(phone, 'Site visited', SITE);
  for (const [article, shelf] of ROWS) {
    await addRow(phone, 'Stock counted', {
      'Article name': article,
      'Shelf mark': shelf,
    });
  }
  await submitForm(phone);
};

test(
  'check 1: a new tenant shows its key QR and 14 trial days',
  { tag: '@acceptance' },
  async ({ openPortal }) => {
    const portal = await openPortal();

    await startSignUp(portal);

    await expect(
      portal.getByText('If you lose this key, your data can’t be recovered.'),
    ).toBeVisible();
    await expect(
      portal.getByText(decodeQrImage(await captureQrImage(portal))).first(),
    ).toBeVisible();
    await finishSignUp(portal);
  },
);

test('no tenant exists until the key is confirmed as stored', async ({
  stack,
  openPortal,
}) => {
  const portal = await openPortal();

  const { email } = await startSignUp(portal);

  await expect(
    portal.getByRole('button', { name: 'Continue to dashboard' }),
  ).toBeDisabled();
  expect(
    await queryDatabase(
      stack.databaseUrl,
      'SELECT id FROM users WHERE email = $1',
      [email],
    ),
  ).toEqual([]);
});

test(
  'check 2: only the QR of the own tenant unlocks the phone',
  { tag: '@acceptance' },
  async ({ tenant: otherTenant, openPortal, openPhone }) => {
    const portal = await openPortal();
    const account = await startSignUp(portal);
    const scannedKey = decodeQrImage(await captureQrImage(portal));
    await finishSignUp(portal);
    const phone = await openPhone();
    await submitCredentials(phone, account);

    await scanCode(phone, otherTenant.key);
    await expect(
      phone.getByText('This key does not match your organisation.'),
    ).toBeVisible();

    await scanCode(phone, scannedKey);
    await expect(
      phone.getByText('No forms shared with you yet.'),
    ).toBeVisible();
  },
);

test('a picture of the QR unlocks the portal', async ({ openPortal }) => {
  const firstPortal = await openPortal();
  const account = await startSignUp(firstPortal);
  const buffer = await captureQrImage(firstPortal);
  await finishSignUp(firstPortal);
  const portal = await openPortal();
  await submitCredentials(portal, account);

  await chooseFiles(
    portal,
    () =>
      portal
        .getByRole('button', { name: 'Choose a picture of the QR code' })
        .click(),
    { name: 'key.png', mimeType: 'image/png', buffer },
  );

  await expect(portal.getByText('14 days left', { exact: true })).toBeVisible();
});

test('with the camera denied, a pasted key unlocks the phone', async ({
  tenant,
  openPhone,
}) => {
  const phone = await openPhone();
  await phone.waitForFunction(() => window.phoneControls);
  await phone.evaluate(() =>
    Object.assign(window.phoneControls, { isCameraPermitted: false }),
  );
  await submitCredentials(phone, tenant.admin);
  await expect(
    phone.getByText('enable the camera for Sealsheet in your settings'),
  ).toBeVisible();

  await submitKey(phone, ` ${tenant.key} `);

  await expect(phone.getByText('No forms shared with you yet.')).toBeVisible();
});

test(
  'check 5: an empty required field shows an error and queues nothing',
  { tag: '@acceptance' },
  async ({ tenant, openPhone }) => {
    const phone = await openFormAsMember({ tenant, openPhone });

    await pressSubmit(phone);

    await expect(
      getField(phone, 'Site visited').getByRole('alert'),
    ).toBeVisible();
    await phone.getByRole('button', { name: 'Back' }).click();
    await openTab(phone, 'Outbox');
    await expect(phone.getByText('Your Outbox is empty')).toBeVisible();
  },
);

test(
  'check 6: a form filled offline is queued, sent on reconnect and read in the portal',
  { tag: '@acceptance' },
  async ({ tenant, openPhone, openPortal }) => {
    const phone = await openFormAsMember({ tenant, openPhone });
    await setOffline(phone, true);

    await fillAndSubmit(phone);
    await expect(getOutboxItems(phone, SITE)).toContainText('Queued');
    await setOffline(phone, false);
    await expect(getOutboxItems(phone, SITE)).toContainText('Sent');

    const portal = await openPortal(tenant.admin);
    await portal
      .getByRole('link', { name: /^Submissions/ })
      .first()
      .click();
    await portal.getByText(SITE).click();
    const rows = portal
      .getByRole('table', { name: 'Stock counted' })
      .getByRole('row');
    await expect(rows).toHaveText([
      'Article nameShelf mark',
      ...ROWS.map(row => row.join('')),
    ]);
  },
);

test('a queued submission survives a restart without a connection', async ({
  tenant,
  openPhone,
}) => {
  const phone = await openFormAsMember({ tenant, openPhone });
  await setOffline(phone, true);
  await fillAndSubmit(phone);

  await restartPhone(phone);

  await openTab(phone, 'Outbox');
  await expect(getOutboxItems(phone, SITE)).toContainText('Queued');
});

test(
  'check 7: the server stores no name, label, value or key',
  { tag: '@acceptance' },
  async ({ stack, tenant, openPhone }) => {
    const phone = await openFormAsMember({ tenant, openPhone });
    await fillAndSubmit(phone);
    await expect(getOutboxItems(phone, SITE)).toContainText('Sent');
    const labels = [
      'Site visited',
      'Stock counted',
      'Article name',
      'Shelf mark',
    ];
    // The e-mail address is stored as plaintext, which shows that the search finds text.
    const texts = [
      tenant.admin.email,
      FORM_NAME,
      ...labels,
      SITE,
      ...ROWS.flat(),
      tenant.key,
    ];

    const foundTexts = await findPlaintextOnServer(stack, texts);

    expect(foundTexts).toEqual([tenant.admin.email]);
    const submissions = await queryDatabase(
      stack.databaseUrl,
      'SELECT payload FROM submissions WHERE tenant_id = $1',
      [tenant.id],
    );
    expect(submissions).toEqual([
      { payload: expect.stringMatching(/^v1:[\w+/]{16}:[\w+/]+=*$/) },
    ]);
  },
);
