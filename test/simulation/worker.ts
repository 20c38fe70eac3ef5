import {runSimulation} from './simulate';

const [operationCount, ...seeds] = process.argv.slice(2).map(Number);

async function runSeeds() {
  for (const seed of seeds) {
    const report = await runSimulation(seed, operationCount);
    await new Promise(resolve => process.send(report, resolve));
  }
}

void runSeeds().then(() => process.exit(0));
