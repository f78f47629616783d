import { getReportNumber } from './reportNumber';

test.each([
  ['11111111-1111-4111-8000-000000000000', '00000-00000'],
  ['11111111-1111-4111-8000-000000000021', '00000-00011'],
  ['11111111-1111-4111-8002-000000000000', 'G0000-00000'],
  ['11111111-1111-4111-bfff-ffffffffffff', 'ZZZZZ-ZZZZZ'],
])('the number of %s encodes its last 50 bits', (id, expected) => {
  expect(getReportNumber(id)).toBe(expected);
});
