// Bundled by Metro for the test that makes a PDF with the globals of React Native.
import '../../src/Platform/Native/installPolyfills';
import { createReport } from '../../src/Core/export/pdf/createReport';
import { createI18n } from '../../src/Locales';

globalThis.createReportPdf = async submissionJson => {
  const { submission, organisation, imageUris } = JSON.parse(submissionJson);
  const report = await createReport(submission, {
    organisation,
    locale: 'en',
    t: createI18n('en').t,
    loadImageUri: async ({ blobId }) => imageUris[blobId],
  });
  const { renderPdf } = await import('../../src/Core/export/pdf/renderPdf');
  return renderPdf(report);
};
