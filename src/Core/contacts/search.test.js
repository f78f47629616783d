import { createContactPayload } from './contact';
import { createContactIndex, searchContacts } from './search';

const contactIndex = createContactIndex([
  {
    id: 'weiss',
    payload: createContactPayload({ firstName: 'Łukasz', lastName: 'Weiß' }),
  },
  {
    id: 'mueller',
    payload: createContactPayload({
      firstName: 'Sören',
      lastName: 'Müller',
      company: 'Café Mole',
    }),
  },
  {
    id: 'oeko',
    payload: createContactPayload({ company: 'Öko Bau', notes: 'mole' }),
  },
  { id: 'damaged', payload: null, isUnreadable: true },
]);

const findIds = query =>
  searchContacts(contactIndex, query).map(({ id }) => id);

test('orders by last name or company, with unreadable records first', () => {
  expect(findIds('')).toEqual(['damaged', 'mueller', 'oeko', 'weiss']);
});

test.each([
  ['MULLER', ['mueller']],
  ['soren mül', ['mueller']],
  ['mole', ['mueller']],
  ['lukasz weiss', ['weiss']],
  ['oko', ['oeko']],
  ['.*', []],
])('the query %s matches names and companies only', (query, expected) => {
  expect(findIds(query)).toEqual(expected);
});
