import { createFilterQuery } from './filter';

test('a period covers its first and last local day in full', () => {
  expect(
    createFilterQuery({ fromDate: '2027-03-27', toDate: '2027-03-28' }),
  ).toEqual({
    receivedFrom: new Date(2027, 2, 27).toISOString(),
    receivedBefore: new Date(2027, 2, 29).toISOString(),
  });
});

test('a replaced submission does not wait for review', () => {
  expect(createFilterQuery({ reviewState: 'pending', userId: null })).toEqual({
    reviewState: 'pending',
    isCurrent: true,
  });
});
