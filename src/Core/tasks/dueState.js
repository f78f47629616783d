import dayjs from 'dayjs';

const getDueTime = task => `${task.dueDate} ${task.dueTime ?? '23:59'}`;

/** Returns the calendar days from today until `task.dueDate`, in the device's time zone. */
export const getDaysUntilDue = (task, nowMs) =>
  dayjs(task.dueDate).diff(dayjs(nowMs).startOf('day'), 'day');

/** Reports whether the task's due time, or without one its due day, has passed. */
export const isOverdue = (task, nowMs) =>
  getDueTime(task) < dayjs(nowMs).format('YYYY-MM-DD HH:mm');

/** @returns {'open'|'overdue'|'done'|'cancelled'} */
export const getTaskState = (task, nowMs) =>
  task.status === 'open' && isOverdue(task, nowMs) ? 'overdue' : task.status;

/** Orders tasks by due date and time; a task without a time is due at the end of its day. */
export const compareDueTimes = (first, second) =>
  Number(getDueTime(first) > getDueTime(second)) -
  Number(getDueTime(first) < getDueTime(second));
