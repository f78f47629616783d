import fc from 'fast-check';
import { applyChange, validateSchema } from '..';
import {
  createCondition,
  createField,
  createSchema,
} from '../../../../dev/testing/formBuilders';
import {
  formatOptionList,
  parseOptionList,
  removeOption,
  renameOption,
} from '.';

const parseList = text => parseOptionList(text, { hasHeader: false });
const toSettings = ({ options, columns }) => ({
  options,
  lookups: columns.map(values => ({ fieldId: 'price', locale: 'en', values })),
});

test('a pasted table gives options and columns, without its heading, blank lines and duplicates', () => {
  const text =
    'Part\tPrice\r\n1/2" pipe \t4,50\r\n\r\nPump\r\n1/2" pipe\t9\r\n';

  expect(parseOptionList(text, { hasHeader: true })).toEqual({
    options: ['1/2" pipe', 'Pump'],
    columns: [['4,50', '']],
    duplicateOptions: ['1/2" pipe'],
  });
});

test('any text gives a list that formats and parses to itself', () => {
  fc.assert(
    fc.property(
      fc.string({
        unit: fc.constantFrom(...'ab" \t\r\n'),
        maxLength: 40,
        size: 'max',
      }),
      text => {
        const list = parseList(text);
        expect(parseList(formatOptionList(toSettings(list)))).toEqual({
          ...list,
          duplicateOptions: [],
        });
      },
    ),
    { seed: 20270110, numRuns: 3000 },
  );
});

test('the last of 10,000 pasted options is valid and fills its price', () => {
  const text = Array.from(
    { length: 10000 },
    (_, index) => `Part ${index}\t${index}.25`,
  ).join('\n');
  const schema = createSchema([
    createField('choice', 'part', toSettings(parseList(text))),
    createField('number', 'price'),
  ]);

  expect(validateSchema(schema)).toEqual([]);
  expect(
    applyChange(
      schema,
      {},
      { type: 'setValue', fieldId: 'part', value: 'Part 9999' },
    ).values.price,
  ).toBe(9999.25);
});

test('removing an option removes its lookup entries', () => {
  expect(
    formatOptionList(removeOption(toSettings(parseList('A\t1\nB\t2')), 0)),
  ).toBe('B\t2');
});

test('renaming an option updates the default and the conditions that name it', () => {
  const createTestSchema = option =>
    createSchema([
      createField('choice', 'result', {
        options: ['OK', option],
        defaultValue: { type: 'fixed', value: option },
      }),
      createField('photo', 'photo', {
        visibleIf: createCondition('result', 'notEquals', 'OK'),
        requiredIf: createCondition('result', 'equals', option),
      }),
    ]);
  expect(
    renameOption(createTestSchema('Defect'), 'result', 1, 'Fault'),
  ).toEqual(createTestSchema('Fault'));
});
