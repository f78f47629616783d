import { compareDueTimes, getDaysUntilDue, getTaskState } from './dueState';

const NOW_MS = new Date(2027, 0, 13, 9, 30).getTime();

test.each([
  ['2027-01-12', null, 'open', 'overdue'],
  ['2027-01-13', null, 'open', 'open'],
  ['2027-01-13', '09:29', 'open', 'overdue'],
  ['2027-01-13', '09:30', 'open', 'open'],
  ['2027-01-14', '00:00', 'open', 'open'],
  ['2027-01-12', null, 'done', 'done'],
])(
  'a task due %s %s with status %s is %s',
  (dueDate, dueTime, status, expected) => {
    expect(getTaskState({ dueDate, dueTime, status }, NOW_MS)).toBe(expected);
  },
);

test('days are counted by the calendar, not in spans of 24 hours', () => {
  const lateEveningMs = new Date(2027, 0, 13, 23, 59).getTime();

  expect(getDaysUntilDue({ dueDate: '2027-01-14' }, lateEveningMs)).toBe(1);
});

test('a task without a time sorts after the timed tasks of its day', () => {
  const expected = [
    { dueDate: '2027-01-13', dueTime: '16:00' },
    { dueDate: '2027-01-13', dueTime: null },
    { dueDate: '2027-01-14', dueTime: '08:00' },
  ];

  expect([...expected].reverse().sort(compareDueTimes)).toEqual(expected);
});
