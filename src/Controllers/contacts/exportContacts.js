import { createContactPayload } from '../../Core/contacts/contact';
import { getSafeFileName } from '../../Core/documents/fileNames';
import { createCsvFile, CSV_MIME } from '../../Core/export/csv';
import { selectRecordsById } from '../../Redux/selectors';

const EXPORTED_FIELDS = [
  'firstName',
  'lastName',
  'company',
  'kind',
  'phone',
  'mobile',
  'email',
  'address',
  'notes',
];

/**
 * Saves contacts as a CSV file that the importer reads back unchanged.
 * Unreadable records are left out; resolves to their count.
 *
 * @param {object} request
 * @param {object[]} request.contacts
 * @param {string} request.title The file name without its extension.
 * @param {string} request.language
 * @param {Function} request.t Translates keys of the `contacts` namespace.
 */
export const exportContacts =
  ({ contacts, title, language, t }) =>
  async (dispatch, getState, { platform }) => {
    const groupsById = selectRecordsById(getState(), 'contactGroup');
    const header = [...EXPORTED_FIELDS, 'group'].map(field =>
      t(`fields.${field}`),
    );
    const readable = contacts.filter(contact => !contact.isUnreadable);
    const rows = readable.map(({ payload, contactGroupId }) => {
      const values = createContactPayload(payload);
      values.kind = t(`kinds.${values.kind}`);
      return [
        ...EXPORTED_FIELDS.map(field => values[field]),
        groupsById[contactGroupId]?.name,
      ];
    });
    const writer = await platform.sharing.createFileWriter({
      name: getSafeFileName(`${title}.csv`),
      mime: CSV_MIME,
    });
    await writer.write(createCsvFile([header, ...rows], language));
    await writer.finish();
    return contacts.length - readable.length;
  };
