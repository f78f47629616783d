import { fireEvent, screen } from '@testing-library/react-native';
import { renderWithProviders } from '../../../dev/testing/renderWithProviders';
import { SAMPLE_PHOTO } from '../../../dev/testing/sampleImages';
import {
  createSampleValues,
  SAMPLE_SCHEMA,
} from '../../../dev/testing/sampleReport';
import ReportView from './ReportView';

const renderReport = (values, loadAttachmentUri) =>
  renderWithProviders(
    <ReportView
      schema={SAMPLE_SCHEMA}
      values={values}
      loadAttachmentUri={loadAttachmentUri}
    />,
  );

test('internal fields are shown', async () => {
  await renderReport(createSampleValues());
  expect(screen.getByText('Pays late')).toBeOnTheScreen();
});

test('a long table shows its further rows on request', async () => {
  await renderReport(createSampleValues({ rowCount: 60 }));
  expect(screen.queryByText('Śruba 60')).toBeNull();

  fireEvent.press(screen.getByText('Show more (10 left)'));

  expect(screen.getByText('Śruba 60')).toBeOnTheScreen();
});

test('a photo that failed to load can be loaded again', async () => {
  const loadAttachmentUri = jest
    .fn()
    .mockRejectedValueOnce(new Error('offline'))
    .mockResolvedValue(SAMPLE_PHOTO.uri);
  const photos = [{ ...SAMPLE_PHOTO.value, blobId: 'photo' }];
  await renderReport(createSampleValues({ photos }), loadAttachmentUri);

  fireEvent.press(await screen.findByText('Not loaded. Try again'));

  expect(
    await screen.findByLabelText('Enlarge Photos, photo 1'),
  ).toBeOnTheScreen();
});

test('a malformed table is shown as text', async () => {
  await renderReport({ customer: 'Bakery', parts: 'not rows' });
  expect(screen.getByText('not rows')).toBeOnTheScreen();
});
