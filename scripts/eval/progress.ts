const INTERVAL_MS = 2000;

let lastShownAt = performance.now();

/** Reports on stderr every few seconds, so a short run stays silent. */
export function showProgress(done: number, total: number): void {
  if (performance.now() - lastShownAt < INTERVAL_MS) return;
  lastShownAt = performance.now();
  console.error(`${done} of ${total} done`);
}

export function mapWithProgress<Row, Outcome>(
  rows: Row[],
  score: (row: Row) => Outcome
): Outcome[] {
  return rows.map((row, index) => {
    showProgress(index, rows.length);
    return score(row);
  });
}
