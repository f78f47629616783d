import { splitIntoChunks } from '../../splitIntoChunks';
import {
  BLOCK_GAP,
  COLORS,
  CONTENT_WIDTH,
  createLabel,
  createText,
  isShortText,
} from './pageStyle';
import { createTableNodes } from './tableNodes';

const COLUMN_GAP = 16;
const HALF_WIDTH = (CONTENT_WIDTH - COLUMN_GAP) / 2;
const PHOTOS_PER_ROW = 3;
const PHOTO_GAP = 8;
const PHOTO_WIDTH =
  (CONTENT_WIDTH - PHOTO_GAP * (PHOTOS_PER_ROW - 1)) / PHOTOS_PER_ROW;
const PHOTO_MAX_HEIGHT = 180;
const SIGNATURE_SIZE = [200, 70];
const BAND_EDGE_WIDTH = 3;
const BAND_PADDING = 8;

const BAND_LAYOUT = {
  hLineWidth: () => 0,
  vLineWidth: index => (index === 0 ? BAND_EDGE_WIDTH : 0),
  vLineColor: () => COLORS.primary,
  fillColor: () => COLORS.primaryTint,
  paddingLeft: () => BAND_PADDING,
  paddingRight: () => BAND_PADDING,
  paddingTop: () => 6,
  paddingBottom: () => 4,
};

const createSectionNode = ({ label }) => ({
  headlineLevel: 1,
  margin: [0, 4, 0, 10],
  layout: BAND_LAYOUT,
  table: {
    widths: [CONTENT_WIDTH - BAND_EDGE_WIDTH - 2 * BAND_PADDING],
    body: [[createText(label, { style: 'section' })]],
  },
});

const createNoteNode = ({ label, text }) => ({
  marginBottom: BLOCK_GAP,
  stack: [createLabel(label), createText(text)],
});

const groupAnswers = answers =>
  answers.reduce((groups, answer) => {
    const lastGroup = groups[groups.length - 1];
    if (!answer.isWide && lastGroup?.length === 1 && !lastGroup[0].isWide) {
      lastGroup.push(answer);
    } else {
      groups.push([answer]);
    }
    return groups;
  }, []);

const createAnswerNodes = ({ answers }) =>
  groupAnswers(answers).map(group => ({
    columnGap: COLUMN_GAP,
    marginBottom: 9,
    unbreakable: group.every(({ label, text }) => isShortText(label + text)),
    columns: group.map(({ label, text, isWide }) => ({
      width: isWide ? CONTENT_WIDTH : HALF_WIDTH,
      stack: [createText(label, { style: 'label' }), createText(text)],
    })),
  }));

const createImageNode = ({ blobId }, fit, { images, labels }) =>
  images[blobId]
    ? { image: blobId, fit }
    : createText(labels.imageUnavailable, { style: 'label', italics: true });

const createPhotoNodes = ({ label, attachments }, report) =>
  splitIntoChunks(attachments, PHOTOS_PER_ROW).map((group, index) => ({
    unbreakable: isShortText(label),
    marginBottom: BLOCK_GAP,
    stack: [
      ...(index === 0 ? [createLabel(label)] : []),
      {
        columnGap: PHOTO_GAP,
        columns: group.map(attachment => ({
          width: PHOTO_WIDTH,
          stack: [
            createImageNode(
              attachment,
              [PHOTO_WIDTH, PHOTO_MAX_HEIGHT],
              report,
            ),
          ],
        })),
      },
    ],
  }));

const createSignatureNode = (block, report) => ({
  unbreakable: isShortText(block.label + block.agreementText),
  marginBottom: BLOCK_GAP,
  stack: [
    createLabel(block.label),
    ...(block.agreementText
      ? [createText(block.agreementText, { marginBottom: 4 })]
      : []),
    createImageNode(block.attachment, SIGNATURE_SIZE, report),
    {
      margin: [0, 2, 0, 4],
      canvas: [
        {
          type: 'rect',
          x: 0,
          y: 0,
          w: HALF_WIDTH,
          h: 0.5,
          color: COLORS.textSecondary,
        },
      ],
    },
    createText(block.signerName, { style: 'strong' }),
    createText(block.signedAtText, { style: 'label' }),
  ],
});

const createCorrectionNodes = block => [
  createSectionNode(block),
  createText(block.text, { marginBottom: 6 }),
  ...(block.changes.length === 0
    ? [createText(block.emptyText, { marginBottom: BLOCK_GAP })]
    : createTableNodes({
        columns: block.headers.map(label => ({ label })),
        rows: block.changes.map(({ label, before, after }) => ({
          cells: [label, before, after],
        })),
      })),
];

const createTableBlockNodes = (block, report) => [
  { ...createLabel(block.label), headlineLevel: 2 },
  ...createTableNodes(block),
  ...createBlockNodes(
    block.rows.flatMap(row => row.attachmentBlocks),
    report,
  ),
];

const NODE_FACTORIES = {
  answers: createAnswerNodes,
  correction: createCorrectionNodes,
  note: createNoteNode,
  photos: createPhotoNodes,
  section: createSectionNode,
  signature: createSignatureNode,
  table: createTableBlockNodes,
};

/** Converts the result of createReportBlocks to pdfmake content nodes. */
export const createBlockNodes = (blocks, report) =>
  blocks.flatMap(block => NODE_FACTORIES[block.type](block, report));
