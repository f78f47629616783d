/** @jest-environment node */
import { readFileSync } from 'node:fs';
import { createInstance } from 'i18next';
import errors from '../Locales/en/errors.json';
import { AppError, toAppError, translateError } from './errors';

// The API client replaces these with codes of its own.
const REPLACED_CODES = ['internal_error', 'range_not_satisfiable'];

const createTranslate = () =>
  createInstance().init({ lng: 'en', resources: { en: { errors } } });

test('every error code of the API has a text', () => {
  const types = readFileSync('src/API/generated/data-contracts.d.ts', 'utf8');
  const codes = types
    .match(/type ErrorCode =[^;]+/)[0]
    .match(/(?<=")\w+(?=")/g);
  expect(codes.filter(code => !errors[code]).sort()).toEqual(REPLACED_CODES);
});

test.each([new Error('TypeError in x'), { code: 'new_code' }, undefined])(
  'the text of %p is the generic one',
  async error => {
    expect(translateError(await createTranslate(), error)).toBe(errors.unknown);
  },
);

test('the text of an ended trial names the contact', async () => {
  const details = { operatorContact: 'support@example.com' };
  expect(
    translateError(
      await createTranslate(),
      new AppError('trial_ended', { details }),
    ),
  ).toMatch(/^Trial ended.*support@example.com/);
});

test("toAppError keeps a platform's code and no other", () => {
  expect(toAppError({ code: 'storage_full' }).code).toBe('storage_full');
  expect(toAppError({ code: 'ENOENT' }).code).toBe('unknown');
});
