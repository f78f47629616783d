/** @jest-environment node */
import { parseContactFile } from '.';
import { createContactPayload } from './contact';

const createCard = (version, ...lines) =>
  ['BEGIN:VCARD', `VERSION:${version}`, ...lines, 'END:VCARD', ''].join('\r\n');

const parseCards = (...cards) =>
  parseContactFile('contacts.vcf', Buffer.from(cards.join('')));

const parseCard = async (...parameters) =>
  (await parseCards(createCard(...parameters))).contacts[0];

const EXPECTED_CONTACT = createContactPayload({
  firstName: 'Sören',
  lastName: 'Müller',
  company: 'Falk, Reiner & Co',
  phone: '+49-431-5550142',
  mobile: '0171-5550123',
  email: 'soeren@example.com',
  address: 'Kai 1\n24103 Kiel',
  notes: 'Ring twice;\nside door',
});

test('reads vCard 2.1 with quoted-printable values and soft line breaks', async () => {
  const actual = await parseCard(
    '2.1',
    'N;CHARSET=UTF-8;ENCODING=QUOTED-PRINTABLE:M=C3=',
    '=BCller;S=C3=B6ren;;;',
    'ORG:Falk, Reiner & Co;Sales',
    'TEL;CELL;PREF:0171-5550123',
    'TEL;WORK;VOICE:+49-431-5550142',
    'EMAIL;PREF;INTERNET:soeren@example.com',
    'ADR;WORK:;;Kai 1;Kiel;;24103;',
    'PHOTO;ENCODING=BASE64;JPEG:AAAA',
    ' AAAA',
    '',
    'NOTE;QUOTED-PRINTABLE:Ring twice=3B=0D=0A= ',
    'side door',
  );
  expect(actual).toEqual(EXPECTED_CONTACT);
});

test('reads vCard 3.0 with groups, escapes and folded lines', async () => {
  const actual = await parseCard(
    '3.0',
    'N:Müller;Sören;;;',
    'ORG:Falk\\, Reiner & Co;',
    'TEL;type=CELL;type=VOICE;type=pref:0171-5550123',
    'item1.TEL:+49-431-',
    ' 5550142',
    'item2.EMAIL;type=INTERNET:soeren@example.com',
    'item3.ADR;type=WORK:;;Kai 1;Kiel;;24103;',
    'NOTE:Ring twice\\;\\nside door',
  );
  expect(actual).toEqual(EXPECTED_CONTACT);
});

test('reads vCard 4.0 with URIs and quoted parameters', async () => {
  const actual = await parseCard(
    '4.0',
    'FN:Sören Müller',
    'ORG:Falk\\, Reiner & Co',
    'TEL;VALUE=uri;TYPE="voice,cell":tel:0171-5550123',
    'TEL;VALUE=uri;TYPE=work:tel:+49-431-5550142',
    'EMAIL:soeren@example.com',
    'ADR;LABEL="Office: Kai 1; Kiel":;;Kai 1;Kiel;;24103;',
    'NOTE:Ring twice;\\nside door',
  );
  expect(actual).toEqual(EXPECTED_CONTACT);
});

test('decodes a value in the character set that it declares', async () => {
  const actual = await parseCard(
    '2.1',
    'N;CHARSET=Windows-1252;ENCODING=QUOTED-PRINTABLE:Wei=DF;=8Aimon',
  );
  expect(actual).toMatchObject({ firstName: 'Šimon', lastName: 'Weiß' });
});

test('keeps a backslash in vCard 2.1', async () => {
  expect((await parseCard('2.1', 'FN:Ada', 'NOTE:C:\\new')).notes).toBe(
    'C:\\new',
  );
});

test('reads a company card without inventing a person', async () => {
  const actual = await parseCard(
    '3.0',
    'N:;;;;',
    'FN:Falk Heating',
    'ORG:Falk Heating;',
  );
  expect(actual).toEqual(createContactPayload({ company: 'Falk Heating' }));
});

test('never stores a fax number as the phone number', async () => {
  const actual = await parseCard('3.0', 'FN:Ada', 'TEL;TYPE=WORK,FAX:030 9');
  expect(actual).toMatchObject({ phone: '', notes: 'fax: 030 9' });
});

test('imports the rest of a card with an undecodable property, and names it', async () => {
  const actual = await parseCards(
    createCard(
      '2.1',
      'FN:Ada',
      'ORG;CHARSET=UTF-8;ENCODING=QUOTED-PRINTABLE:M=FCller',
    ),
  );
  expect(actual).toMatchObject({
    contacts: [{ lastName: 'Ada', company: '' }],
    warnings: [{ code: 'property_unreadable', rowNumber: 1, value: 'ORG' }],
  });
});

test('skips a truncated card and names its line', async () => {
  const actual = await parseCards(
    createCard('3.0', 'FN:Ada'),
    'BEGIN:VCARD\r\nFN:Bo\r\nTEL:03',
  );
  expect(actual).toMatchObject({
    contacts: [{ lastName: 'Ada' }],
    warnings: [{ code: 'card_incomplete', rowNumber: 5, isSkipped: true }],
  });
});

test('refuses a file without a card', async () => {
  await expect(parseCards('Name,Phone')).rejects.toMatchObject({
    code: 'import_vcard_invalid',
  });
});

test('reads 8-bit text in the charset that a vCard 2.1 file declares', async () => {
  const text =
    'BEGIN:VCARD\r\nVERSION:2.1\r\nN;CHARSET=Windows-1252:Weiß;Jörg\r\nEND:VCARD\r\n';

  const { contacts } = await parseContactFile(
    'outlook.vcf',
    Buffer.from(text, 'latin1'),
  );

  expect(contacts).toMatchObject([{ firstName: 'Jörg', lastName: 'Weiß' }]);
});
