import { readFile } from 'node:fs/promises';
import dayjs from 'dayjs';
import {
  addAttachment,
  createDraft,
  openDraft,
  submitDraft,
  updateDraft,
} from '../../src/Controllers/drafts';
import { createContactValue, getContactName } from '../../src/Core/form';

const PARTS = [
  ['Ignition electrode', 1, 38.5],
  ['Burner gasket', 2, 12.4],
  ['Circulation pump', 1, 189],
];

const IMAGES = {
  photo: {
    path: 'dev/seed/assets/pressureGauge.jpg',
    mime: 'image/jpeg',
    width: 800,
    height: 600,
  },
  signature: {
    path: 'dev/seed/assets/signature.png',
    mime: 'image/png',
    width: 520,
    height: 180,
  },
};

const attachImage = async (dispatch, draftId, { path, ...metadata }) =>
  dispatch(
    addAttachment(draftId, {
      ...metadata,
      bytes: new Uint8Array(await readFile(path)),
    }),
  );

/**
 * Fills a form made from the service report template on a headless phone and queues it.
 * Resolves to the submission id.
 */
export const submitServiceReport = async (
  { dispatch },
  { formId, customer, partCount = PARTS.length },
) => {
  const draftId = await dispatch(createDraft({ formId }));
  await dispatch(openDraft(draftId));
  const values = {
    customer: createContactValue(customer),
    visit_date: dayjs().format('YYYY-MM-DD'),
    work_type: partCount > 1 ? 'Repair' : 'Maintenance',
    equipment: 'NL-24 gas boiler',
    work_description:
      'Cleaned the burner, replaced worn parts and checked the system pressure.',
    start_time: '08:15',
    end_time: '09:45',
    parts: PARTS.slice(0, partCount).map(
      ([name, quantity, unitPrice], index) => ({
        id: `row-${index}`,
        values: {
          parts_part: name,
          parts_quantity: quantity,
          parts_unit_price: unitPrice,
        },
      }),
    ),
    photos: [await attachImage(dispatch, draftId, IMAGES.photo)],
    customer_signature: {
      ...(await attachImage(dispatch, draftId, IMAGES.signature)),
      signerName: getContactName(customer),
      signedAt: new Date().toISOString(),
    },
  };
  dispatch(updateDraft(draftId, { values }));
  await dispatch(submitDraft(draftId));
  return draftId;
};
