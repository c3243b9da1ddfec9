import {afterAll, expect, jest, test} from '@jest/globals';
import {runSimulation} from './runSimulation';

// A business of this size stays below the number of closed orders that a phone caches.
const MAX_OPERATIONS_PER_BUSINESS = 2000;
const MAX_REPORTED_VIOLATION_COUNT = 20;
const DEFAULT_SEED = 20270110;
const apiUrl = process.env.SIMULATION_API_URL;
const firstSeed = Number(process.env.SIMULATION_SEED || DEFAULT_SEED);
const totalOperationCount = Number(process.env.SIMULATION_OPERATIONS || 400);
const businessCount = Math.ceil(
  totalOperationCount / MAX_OPERATIONS_PER_BUSINESS,
);
const runs = Array.from({length: businessCount}, (_, index) => ({
  seed: firstSeed + index,
  operationCount: Math.ceil(totalOperationCount / businessCount),
}));
const totalCounts = {};

// Only a hang reaches this timeout.
jest.setTimeout(600_000 + totalOperationCount * 1000);

afterAll(() => {
  const lines = Object.entries(totalCounts).map(
    ([name, count]) => `${name}: ${count}\n`,
  );
  process.stdout.write(lines.sort().join(''));
});

test.concurrent.each(runs)(
  'no sale is lost or doubled with SIMULATION_SEED=$seed SIMULATION_OPERATIONS=$operationCount',
  async run => {
    const {violations, counts} = await runSimulation({apiUrl, ...run});

    for (const [name, count] of Object.entries(counts)) {
      totalCounts[name] = (totalCounts[name] ?? 0) + count;
    }
    const reportedViolations = violations.slice(
      0,
      MAX_REPORTED_VIOLATION_COUNT,
    );
    // Jest reports only at the end, and the full size takes minutes.
    process.stdout.write(
      [
        `Seed ${run.seed}: ${violations.length} violations`,
        ...reportedViolations,
        '',
      ].join('\n'),
    );
    expect(reportedViolations).toEqual([]);
  },
);

test(`without idempotency the checks find a doubled sale with SIMULATION_SEED=${firstSeed}`, async () => {
  const {violations} = await runSimulation({
    apiUrl,
    seed: firstSeed,
    operationCount: 100,
    faultWeights: {none: 2, duplicateRequest: 2, lostResponse: 1},
    isIdempotencyDisabled: true,
  });

  expect(violations).toContainEqual(
    expect.stringMatching(/^The confirmed order ".+" exists [2-9] times/),
  );
});
