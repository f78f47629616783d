import { parseEmailList } from './emailList';

const EMAILS = ['jonas@example.com', 'lena@example.com'];

test.each([
  ['lines', 'jonas@example.com\r\n\r\nlena@example.com\n'],
  ['commas and semicolons', 'jonas@example.com, lena@example.com;'],
  ['spaces', 'jonas@example.com lena@example.com'],
  [
    'spreadsheet columns',
    'Jonas\tBerg\tjonas@example.com\nLena\tHartwig\tlena@example.com',
  ],
  [
    'a mail header',
    '"Berg, Jonas" <jonas@example.com>, Lena Hartwig <lena@example.com>',
  ],
  [
    'an Outlook recipient list',
    'Berg, Jonas <jonas@example.com>; Hartwig, Lena <lena@example.com>',
  ],
  ['CSV rows', '"Jonas","jonas@example.com"\nLena,lena@example.com'],
  ['links', 'mailto:jonas@example.com\nMAILTO:lena@example.com'],
  [
    'a repeated address',
    'jonas@example.com\nlena@example.com\nJONAS@example.com',
  ],
])('parseEmailList reads %s', (_, text) => {
  expect(parseEmailList(text)).toEqual({ emails: EMAILS, invalidEntries: [] });
});

test.each([
  ['jonas@example.com\nlena.example.com', 'lena.example.com'],
  ['jonas@example.com, lena.example.com', 'lena.example.com'],
  ['jonas@example.com; lena@', 'lena@'],
  ['jonas@example.com\nLena Hartwig', 'Lena Hartwig'],
])('parseEmailList names the invalid entry of %p', (text, expected) => {
  expect(parseEmailList(text).invalidEntries).toEqual([expected]);
});
