import { parseArgs } from 'node:util';

import { evaluateClip } from './repEvaluation/accuracy';
import { checkTargets } from './repEvaluation/checkTargets';
import { loadClips } from './repEvaluation/loadClips';
import { sweepPositions } from './repEvaluation/positionSweep';
import { printReport } from './repEvaluation/report';

const USAGE = 'Usage: npm run evaluate:reps -- DIRECTORY [--json | --check], or -- --sweep';

function evaluateReps(): void {
  const { values: options, positionals } = parseArgs({
    options: { json: { type: 'boolean' }, check: { type: 'boolean' }, sweep: { type: 'boolean' } },
    allowPositionals: true,
  });
  if (options.sweep) return sweepPositions();

  const [directory] = positionals;
  if (!directory || positionals.length > 1 || (options.json && options.check))
    throw new Error(USAGE);

  const clips = loadClips(directory);
  const results = clips.map(evaluateClip);
  if (options.json) {
    const counts = results.map(({ id, fullReps, partialReps }) => ({ id, fullReps, partialReps }));
    console.log(JSON.stringify(counts, null, 2));
    return;
  }
  printReport(results);
  if (options.check) checkTargets(clips);
}

try {
  evaluateReps();
} catch (error) {
  console.error(String(error));
  process.exitCode = 1;
}
