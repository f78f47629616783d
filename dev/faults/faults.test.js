/** @jest-environment node */
import { runFaultInjection } from './runFaultInjection';

const TIMEOUT_MS = 300000;

test(
  'every submission is stored once, and every phone equals a first sync',
  async () => {
    const { faults, ...results } = await runFaultInjection({
      seed: 'short',
      phoneCount: 4,
      submissionCount: 100,
    });

    expect(Object.keys(faults).filter(name => faults[name] === 0)).toEqual([]);
    expect(results).toEqual({
      problems: [],
      phones: {
        unsent_count: 0,
        diverged_phone_count: 0,
        unexpected_error_count: 0,
      },
      submissions: {
        submitted_count: 100,
        stored_count: 100,
        lost_count: 0,
        duplicate_count: 0,
        corrupt_count: 0,
      },
    });
  },
  TIMEOUT_MS,
);
