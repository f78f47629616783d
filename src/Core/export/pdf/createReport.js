import { getTitle } from '../../form';
import { createFormatters } from '../../format';
import { toFileName } from '../names';
import { createReportBlocks, listBlockAttachments } from '../reportBlocks';
import { getReportNumber } from '../reportNumber';

export const PDF_MIME = 'application/pdf';

/**
 * @typedef {object} Report Everything that a PDF shows, as serialisable data.
 * @property {string} fileName
 * @property {string} locale
 * @property {{ name: string, address: string, logoUri?: string }} organisation
 * @property {string} formName
 * @property {string} title
 * @property {{ label: string, text: string }[]} facts
 * @property {object[]} blocks
 * @property {Object<string, string>} images Data URIs by blob id.
 * @property {Object<string, string>} labels
 */

const loadImages = async (attachments, loadImageUri) => {
  const images = {};
  for (const attachment of attachments) {
    const uri = await loadImageUri(attachment);
    if (uri) {
      images[attachment.blobId] = uri;
    }
  }
  return images;
};

/**
 * Collects the content of a submission's PDF, without its internal fields.
 *
 * @param {object} submission `{ id, formName, formVersion, userName, schema, payload }`
 * @param {object} options
 * @param {{ name: string, address: string, logoUri?: string }} options.organisation
 * @param {(attachment: object) => Promise<string|null>} options.loadImageUri
 *   Resolves to null for an image that the report should mark as unavailable.
 * @param {Function} options.t
 * @param {string} options.locale
 * @returns {Promise<Report>}
 */
export const createReport = async (
  { id, formName, formVersion, userName, schema, payload },
  { organisation, loadImageUri, t, locale },
) => {
  const reportNumber = getReportNumber(id);
  const blocks = createReportBlocks(schema, payload, {
    t,
    locale,
    includeInternal: false,
  });
  const isTitlePublic = blocks.some(block =>
    block.answers?.some(answer => answer.id === schema.titleFieldId),
  );
  const title = isTitlePublic ? getTitle(schema, payload.values) : '';
  const facts = {
    reportNumber,
    submittedAt: createFormatters(locale).formatDateTime(payload.submittedAt),
    submittedBy: userName,
    formVersion: String(formVersion),
  };
  return {
    fileName: `${toFileName(`${formName} ${title}`)} ${reportNumber}.pdf`,
    locale,
    organisation,
    formName,
    title,
    facts: Object.entries(facts).map(([key, text]) => ({
      label: t(`report:columns.${key}`),
      text,
    })),
    blocks,
    images: await loadImages(listBlockAttachments(blocks), loadImageUri),
    labels: {
      footer: t('report:footer', { reportNumber }),
      page: t('report:page'),
      pageOf: t('report:pageOf'),
      imageUnavailable: t('report:imageUnavailable'),
    },
  };
};
