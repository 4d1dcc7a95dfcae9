/** "46 of 47 (97.9%)" */
export function share<Row>(rows: Row[], counts: (row: Row) => boolean): string {
  const count = rows.filter(counts).length;
  const percent = rows.length > 0 ? ` (${((100 * count) / rows.length).toFixed(1)}%)` : '';
  return `${count} of ${rows.length}${percent}`;
}
