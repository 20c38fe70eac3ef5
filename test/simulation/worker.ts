import {runSimulation} from './simulate';

const [seed, operationCount] = process.argv.slice(2).map(Number);

void runSimulation(seed, operationCount).then(report =>
  process.send(report, () => process.exit(0)),
);
