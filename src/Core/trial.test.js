import { getTrialDaysLeft } from './trial';

const TENANT = {
  createdAt: '2027-01-04T10:00:00Z',
  trialEndsAt: '2027-01-18T10:00:00Z',
};

test.each([
  ['at creation', '2027-01-04T10:00:00Z', 14],
  ['on a device whose clock is behind', '2027-01-04T09:58:00Z', 14],
  ['after one full day', '2027-01-05T10:00:00Z', 13],
  ['in the last hour', '2027-01-18T09:30:00Z', 1],
  ['on a device whose clock is ahead', '2027-01-18T10:02:00Z', 1],
])('getTrialDaysLeft %s', (_, now, expected) => {
  expect(getTrialDaysLeft(TENANT, Date.parse(now))).toBe(expected);
});
