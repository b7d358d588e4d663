import { parseArgs } from 'node:util';

import { simulateRun } from './run';

const PROGRESS_INTERVAL = 100;

function parseCount(name: string, text: string): number {
  if (!/^[1-9]\d*$/.test(text)) throw new Error(`--${name} is "${text}", expected a positive integer`);
  return Number(text);
}

async function runSimulation() {
  const { values } = parseArgs({
    options: { runs: { type: 'string', default: '1000' }, seed: { type: 'string', default: '1' } },
  });
  const runCount = parseCount('runs', values.runs);
  const firstSeed = parseCount('seed', values.seed);
  let faultCount = 0;
  let violationCount = 0;

  for (let runIndex = 0; runIndex < runCount; runIndex += 1) {
    if (runIndex > 0 && runIndex % PROGRESS_INTERVAL === 0)
      console.log(`Finished ${runIndex} of ${runCount}`);
    const seed = firstSeed + runIndex;
    const result = await simulateRun(seed);
    faultCount += result.faultCount;
    if (result.violation === null) continue;
    violationCount += 1;
    console.log(`Seed ${seed} failed. Repeat it with: npm run test:simulation -- --seed ${seed} --runs 1`);
    console.log(result.violation instanceof Error ? result.violation.stack : result.violation);
  }

  console.log(`${runCount} runs, ${faultCount} faults, ${violationCount} violations`);
  process.exitCode = violationCount === 0 ? 0 : 1;
}

void runSimulation();
