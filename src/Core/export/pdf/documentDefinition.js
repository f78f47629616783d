import { createBlockNodes } from './blockNodes';
import {
  COLORS,
  CONTENT_WIDTH,
  createText,
  PAGE_MARGIN,
  TEXT_STYLES,
} from './pageStyle';

const LOGO_SIZE = [170, 56];
const FACT_GAP = 12;

// A heading that would start below this share of the page moves to the next.
const LAST_HEADING_POSITIONS = { 1: 0.86, 2: 0.93 };

const createLetterhead = ({ organisation }) => {
  const sender = [
    createText(organisation.name, { style: 'strong', fontSize: 12 }),
    createText(organisation.address, { style: 'label', fontSize: 9 }),
  ];
  const logo = organisation.logoUri
    ? [{ image: organisation.logoUri, fit: LOGO_SIZE, alignment: 'right' }]
    : [];
  return {
    marginBottom: 24,
    columns: [
      { width: CONTENT_WIDTH - LOGO_SIZE[0], stack: sender },
      { width: LOGO_SIZE[0], stack: logo },
    ],
  };
};

const createFacts = facts => ({
  columnGap: FACT_GAP,
  margin: [0, 10, 0, 14],
  columns: facts.map(({ label, text }) => ({
    width: (CONTENT_WIDTH + FACT_GAP) / facts.length - FACT_GAP,
    stack: [
      createText(label, { style: 'label' }),
      createText(text, { style: 'strong' }),
    ],
  })),
});

const createFooter = ({ labels }, pageNumber, pageCount) => ({
  margin: [PAGE_MARGIN, 20, PAGE_MARGIN, 0],
  style: 'label',
  columns: [
    createText(labels.footer),
    createText(`${labels.page} ${pageNumber} ${labels.pageOf} ${pageCount}`, {
      alignment: 'right',
    }),
  ],
});

const isStrandedHeading = ({ headlineLevel, startPosition }) =>
  startPosition.verticalRatio > LAST_HEADING_POSITIONS[headlineLevel];

/**
 * @param {import('./createReport').Report} report
 * @returns {object} A pdfmake document definition.
 */
export const createDocumentDefinition = report => ({
  info: { title: report.fileName, author: report.organisation.name },
  language: report.locale,
  pageSize: 'A4',
  pageMargins: [PAGE_MARGIN, PAGE_MARGIN, PAGE_MARGIN, PAGE_MARGIN + 8],
  defaultStyle: { fontSize: 10, lineHeight: 1.15, color: COLORS.text },
  styles: TEXT_STYLES,
  images: report.images,
  footer: (pageNumber, pageCount) =>
    createFooter(report, pageNumber, pageCount),
  pageBreakBefore: isStrandedHeading,
  content: [
    createLetterhead(report),
    createText(report.formName, { style: 'title' }),
    ...(report.title ? [createText(report.title, { style: 'subtitle' })] : []),
    createFacts(report.facts),
    ...createBlockNodes(report.blocks, report),
  ],
});
