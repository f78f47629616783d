// Import this module dynamically: the library and its font are about 2 MB.
// The browser build is named because it also runs under Hermes and in workers.
import roboto from 'pdfmake/build/fonts/Roboto';
import pdfMake from 'pdfmake/build/pdfmake';
import { createDocumentDefinition } from './documentDefinition';

pdfMake.addFontContainer(roboto);
// Every image is passed inline, so a report never makes a request.
pdfMake.setUrlAccessPolicy(() => false);

/**
 * @param {import('./createReport').Report} report
 * @returns {Promise<Uint8Array>}
 */
export const renderPdf = async report => {
  const pdf = pdfMake.createPdf(createDocumentDefinition(report));
  return new Uint8Array(await pdf.getBuffer());
};
