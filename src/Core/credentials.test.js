import { isEmailAddress, validateNewPassword } from './credentials';

test.each([
  ['9 characters', 'a'.repeat(9), 'passwordTooShort'],
  ['10 characters', 'a'.repeat(10), null],
  ['5 emoji', '🔑'.repeat(5), 'passwordTooShort'],
  ['72 bytes', 'ä'.repeat(36), null],
  ['73 bytes', `${'ä'.repeat(36)}a`, 'passwordTooLong'],
])('validateNewPassword with %s', (_, password, expected) => {
  expect(validateNewPassword(password)).toBe(expected);
});

test.each([
  ["o'brien+site@mail.example.com", true],
  ['jonas.example.com', false],
  ['jonas@example..com', false],
  ['jonas berg@example.com', false],
  [`${'a'.repeat(250)}@example.com`, false],
])('isEmailAddress(%p) is %p', (text, expected) => {
  expect(isEmailAddress(text)).toBe(expected);
});
