import {runSimulation} from './simulate';

test('a short faulted run violates no invariant', async () => {
  const {violations, faultedOperationCount} = await runSimulation(1, 120);
  expect(violations).toEqual([]);
  expect(faultedOperationCount).toBeGreaterThan(120 / 5);
}, 600_000);
