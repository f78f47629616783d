import {
  createCondition,
  createField,
  createSchema,
  createTable,
} from '../../../dev/testing/formBuilders';
import { FORMAT_VERSION, isSchemaSupported } from '.';

test('a schema of known types is supported', () => {
  expect(
    isSchemaSupported(
      createSchema([createTable('rows', [createField('text', 'name')])]),
    ),
  ).toBe(true);
});

test.each([
  ['a newer format', createSchema([], { formatVersion: FORMAT_VERSION + 1 })],
  ['an unknown field type', createSchema([createField('video', 'clip')])],
  [
    'an inherited property as type',
    createSchema([createField('constructor', 'clip')]),
  ],
  [
    'an unknown column type',
    createSchema([createTable('rows', [createField('video', 'clip')])]),
  ],
  [
    'an unknown operator',
    createSchema([
      createField('text', 'name', {
        visibleIf: createCondition('name', 'matches'),
      }),
    ]),
  ],
  ['no field list', { formatVersion: FORMAT_VERSION }],
  ['null', null],
])('%s is not supported', (description, schema) => {
  expect(isSchemaSupported(schema)).toBe(false);
});
