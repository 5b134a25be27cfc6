import { calculateAccuracy, type ClipResult } from './accuracy';

interface ResultGroup {
  name: string;
  results: ClipResult[];
}

function formatRatio(count: number, total: number): string {
  return total === 0 ? '-' : `${count}/${total} (${((100 * count) / total).toFixed(1)}%)`;
}

export function printAccuracyTable(groups: ResultGroup[]): void {
  const rows = groups.map(({ name, results }) => {
    const accuracy = calculateAccuracy(results);
    const columns = {
      'Exact clips': formatRatio(accuracy.exactClipCount, accuracy.positiveClipCount),
      'Absolute error': formatRatio(accuracy.absoluteError, accuracy.expectedRepCount),
      'Negative clips': accuracy.negativeClipCount,
      'False reps': accuracy.falseRepCount,
    };
    return [name, columns];
  });
  console.table(Object.fromEntries(rows));
}

function getGroupName({ exercise, view = 'unknown' }: ClipResult): string {
  return `${exercise}, ${view}`;
}

/** Prints accuracy by exercise and view, then each clip that is miscounted or has no label. */
export function printReport(results: ClipResult[]): void {
  const groups = [...new Set(results.map(getGroupName))].sort().map((name) => ({
    name,
    results: results.filter((result) => getGroupName(result) === name),
  }));
  printAccuracyTable([...groups, { name: 'all', results }]);

  for (const { id, repCount, expectedRepCount } of results) {
    if (repCount !== expectedRepCount) {
      console.log(`${id}: counted ${repCount}, expected ${expectedRepCount ?? 'unknown'}`);
    }
  }
}
