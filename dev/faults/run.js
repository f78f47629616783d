// Usage: npm run test:faults -- [--seed 1] [--phones 20] [--submissions 2000]
import { parseArgs } from 'node:util';
import { runFaultInjection } from './runFaultInjection';

const { values: options } = parseArgs({
  options: {
    seed: { type: 'string', default: '1' },
    phones: { type: 'string', default: '20' },
    submissions: { type: 'string', default: '2000' },
  },
});

const parseCount = name => {
  if (!/^[1-9]\d*$/.test(options[name])) {
    throw new Error(
      `--${name} must be a positive integer, not ${options[name]}`,
    );
  }
  return Number(options[name]);
};

const printCounts = counts =>
  console.log(
    Object.entries(counts)
      .map(([name, count]) => `${name}=${count}`)
      .join(' '),
  );

printCounts(options);
const { faults, phones, submissions, problems } = await runFaultInjection({
  seed: options.seed,
  phoneCount: parseCount('phones'),
  submissionCount: parseCount('submissions'),
});
new Set(problems).forEach(problem => console.error(problem));
[faults, phones, submissions].forEach(printCounts);

const failureCounts = [
  ...Object.values(phones),
  submissions.lost_count,
  submissions.duplicate_count,
  submissions.corrupt_count,
];
process.exitCode = failureCounts.some(count => count > 0) ? 1 : 0;
