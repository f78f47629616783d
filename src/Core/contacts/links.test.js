import { getDirectionsUrl, getMailUrl, getPhoneUrl } from './links';

test.each([
  ['+49 (0)30 123-45', 'tel:+493012345'],
  ['(030) 123/45', 'tel:03012345'],
  ['+1 202 555 0142 ext. 12', 'tel:+12025550142,12'],
  ['030 123, 030 456', 'tel:030123'],
  ['ask at the desk', null],
])('the number %s dials %s', (phone, expected) => {
  expect(getPhoneUrl(phone)).toBe(expected);
});

test('an e-mail address cannot add a recipient', () => {
  expect(getMailUrl('a@example.com?bcc=b@example.com')).toBe(
    'mailto:a@example.com%3Fbcc%3Db%40example.com',
  );
});

test.each([
  ['android', 'geo:0,0?q=Kai%201%20%26%202%2C%20Kiel'],
  ['ios', 'https://maps.apple.com/?daddr=Kai%201%20%26%202%2C%20Kiel'],
])('directions open the maps app of %s', (osName, expected) => {
  expect(getDirectionsUrl('Kai 1 & 2\nKiel', osName)).toBe(expected);
});
