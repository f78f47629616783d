const DAY_MS = 24 * 60 * 60 * 1000;

/**
 * Returns the started days that remain of a running trial. A device clock that
 * differs from the server's gives neither an extra day nor less than one.
 * @param {{ createdAt: string, trialEndsAt: string }} tenant
 * @param {number} nowMs
 */
export const getTrialDaysLeft = ({ createdAt, trialEndsAt }, nowMs) => {
  const remainingMs =
    Date.parse(trialEndsAt) - Math.max(nowMs, Date.parse(createdAt));
  return Math.max(Math.ceil(remainingMs / DAY_MS), 1);
};
