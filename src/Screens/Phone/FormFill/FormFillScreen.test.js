import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Text } from 'react-native';
import { createFakePickedFile } from '../../../../dev/fakes/createFakePickedFile';
import { readStoredSubmissions } from '../../../../dev/testing/readStoredSubmissions';
import { renderWithProviders } from '../../../../dev/testing/renderWithProviders';
import { reportModalDismissal } from '../../../../dev/testing/reportModalDismissal';
import { startServer } from '../../../../dev/testing/servers';
import { createSchema } from '../../../../dev/testing/formBuilders';
import { createLabelledField as field } from '../../../../dev/testing/serviceReportSchema';
import {
  createTestTenant,
  startSignedInApp,
} from '../../../../dev/testing/testAccounts';
import {
  createDraft,
  saveDraft,
  updateDraft,
} from '../../../Controllers/drafts';
import { MAX_PHOTO_BYTES } from '../../../Core/limits';
import { browserComponents } from '../../../Platform/Browser/browserComponents';
import { selectOutboxItems } from '../../../Redux/selectors';
import FormFillScreen from './FormFillScreen';

const Stack = createStackNavigator();
const HomeScreen = () => <Text>Home</Text>;

let server;
let tenant;
let app;

beforeAll(async () => {
  server = await startServer();
});
afterAll(() => server.stop());

beforeEach(async () => {
  tenant = await createTestTenant({ serverUrl: server.url });
});
afterEach(async () => {
  await app.stop();
  await tenant.stop();
});

const renderDraft = async draftId => {
  await renderWithProviders(
    <NavigationContainer
      initialState={{
        routes: [{ name: 'Home' }, { name: 'FormFill', params: { draftId } }],
      }}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation: 'none' }}
      >
        <Stack.Screen name="Home" component={HomeScreen} />
        <Stack.Screen name="FormFill" component={FormFillScreen} />
      </Stack.Navigator>
    </NavigationContainer>,
    app,
  );
  await screen.findByRole('button', { name: 'Submit' });
};

const createTestDraft = async fields => {
  const form = await tenant.publishForm({
    name: 'Site visit',
    schema: createSchema(fields),
  });
  app = await startSignedInApp(tenant.admin, { components: browserComponents });
  return app.dispatch(createDraft({ formId: form.id }));
};

const pressButton = name =>
  fireEvent.press(screen.getByRole('button', { name }));

const chooseSheetAction = async name => {
  pressButton(name);
  await reportModalDismissal();
};

const waitForSentSubmissions = async () => {
  await waitFor(() =>
    expect(selectOutboxItems(app.getState())).toMatchObject([
      { state: 'sent' },
    ]),
  );
  return readStoredSubmissions(tenant.app);
};

test('a photo over the limit is refused at capture, and the form can still be sent', async () => {
  await renderDraft(
    await createTestDraft([
      field('site', 'text', 'Site'),
      field('photos', 'photo', 'Photos'),
    ]),
  );
  const photo = createFakePickedFile({
    name: 'large.jpg',
    mime: 'image/jpeg',
    bytes: new Uint8Array(MAX_PHOTO_BYTES + 1),
  });
  app.platform.controls.photoPickerResults.push([photo]);
  fireEvent.changeText(screen.getByLabelText('Site'), 'Bakery');

  pressButton('Add a photo to Photos');
  await chooseSheetAction('Take a photo');
  expect(await screen.findByText(/10 MB/)).toBeOnTheScreen();
  pressButton('Submit');

  const [submission] = await waitForSentSubmissions();
  expect(submission.payload.values).toEqual({ site: 'Bakery' });
});

/** Starts a capture in the field "Photos". Resolves to a function that delivers its photo. */
const startCapture = async () => {
  let resolvePicker;
  const pickerResult = new Promise(resolve => {
    resolvePicker = resolve;
  });
  app.platform.controls.photoPickerResults.push(pickerResult);
  pressButton('Add a photo to Photos');
  await chooseSheetAction('Take a photo');
  return () =>
    resolvePicker([
      createFakePickedFile({
        name: 'gauge.jpg',
        mime: 'image/jpeg',
        bytes: new Uint8Array(10),
      }),
    ]);
};

test('Back keeps the form open for a photo that is still being processed', async () => {
  await renderDraft(
    await createTestDraft([field('photos', 'photo', 'Photos')]),
  );
  const deliverPhoto = await startCapture();

  pressButton('Back');
  await screen.findByText(/photos are still being saved/);
  deliverPhoto();

  expect(await screen.findByText('1 photo')).toBeOnTheScreen();
});

test('the row editor stays open for a photo that is still being processed', async () => {
  const columns = [field('photos', 'photo', 'Photos')];
  await renderDraft(
    await createTestDraft([field('parts', 'table', 'Parts', { columns })]),
  );
  pressButton('Add row');
  const deliverPhoto = await startCapture();

  expect(screen.getByRole('button', { name: 'Close' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Save row' })).toBeDisabled();
  deliverPhoto();

  await screen.findAllByText('1 photo');
  expect(screen.getByRole('button', { name: 'Save row' })).toBeEnabled();
});

test('Submit waits for a photo that is still being processed', async () => {
  await renderDraft(
    await createTestDraft([field('photos', 'photo', 'Photos')]),
  );

  const deliverPhoto = await startCapture();
  expect(screen.getByRole('button', { name: 'Submit' })).toBeDisabled();
  deliverPhoto();
  await screen.findByText('1 photo');
  pressButton('Submit');

  const [submission] = await waitForSentSubmissions();
  expect(submission.payload.values.photos).toHaveLength(1);
});

test('a double tap on Submit sends one submission', async () => {
  await renderDraft(await createTestDraft([field('site', 'text', 'Site')]));

  pressButton('Submit');
  pressButton('Submit');

  expect(await waitForSentSubmissions()).toHaveLength(1);
});

test('answers that no longer have a field are listed', async () => {
  const draftId = await createTestDraft([field('site', 'text', 'Site')]);
  const orphanedValues = [
    {
      field: field('pressure', 'number', 'Pressure', { unit: 'bar' }),
      value: 2.5,
    },
  ];
  app.dispatch(updateDraft(draftId, { orphanedValues }));
  await app.dispatch(saveDraft(draftId));

  await renderDraft(draftId);

  expect(screen.getByText(/Pressure: 2.5.bar/)).toBeOnTheScreen();
});
