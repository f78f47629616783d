/** @jest-environment node */
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import de from './de';
import en from './en';
import { createI18n } from '.';

const flattenTexts = (node, prefix) =>
  typeof node === 'string'
    ? [[prefix, node]]
    : Object.entries(node).flatMap(([key, child]) =>
        flattenTexts(child, `${prefix}.${key}`),
      );

const listTexts = resources =>
  Object.entries(resources)
    .flatMap(([namespace, texts]) => flattenTexts(texts, `${namespace}:`))
    .map(([key, text]) => [key.replace(':.', ':'), text]);

const listKeys = resources =>
  listTexts(resources)
    .map(([key]) => key)
    .sort();

// A singular may spell out its count.
const getPlaceholdersByKey = resources =>
  Object.fromEntries(
    listTexts(resources).map(([key, text]) => [
      key,
      [...new Set(text.match(/{{\w+/g))]
        .filter(name => name !== '{{count')
        .sort(),
    ]),
  );

/** Returns the literal keys that a source file passes to `t`, each with its namespace if the file names one. */
const findLiteralKeys = source => {
  const namespace = source.match(/useTranslation\(\[?'(\w+)'/)?.[1];
  return [...source.matchAll(/\bt\(\s*'([\w.:]+)'/g)]
    .map(([, key]) =>
      key.includes(':') || !namespace ? key : `${namespace}:${key}`,
    )
    .filter(key => key.includes(':'));
};

const readSources = () =>
  readdirSync('src', { recursive: true })
    .filter(
      filePath => filePath.endsWith('.js') && !filePath.endsWith('.test.js'),
    )
    .map(filePath => readFileSync(path.join('src', filePath), 'utf8'));

test('German has the same keys as English', () => {
  expect(listKeys(de)).toEqual(listKeys(en));
});

test('German texts have the same placeholders as English ones', () => {
  expect(getPlaceholdersByKey(de)).toEqual(getPlaceholdersByKey(en));
});

test('every literal key in the source has a text', () => {
  const keys = new Set(listKeys(en));

  const missingKeys = readSources()
    .flatMap(findLiteralKeys)
    .filter(key => !keys.has(key) && !keys.has(`${key}_other`));

  expect(missingKeys).toEqual([]);
});

test.each([
  ['de-AT', 'de'],
  ['en-US', 'en'],
  ['fr-FR', 'en'],
])('locale %s resolves to language %s', (locale, expected) => {
  expect(createI18n(locale).resolvedLanguage).toBe(expected);
});
