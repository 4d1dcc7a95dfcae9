/**
 * The rows of an earlier load that come after a fresh first page. Null when the two don't meet,
 * since joining them would leave sessions out.
 */
export function continuation<Row extends { id: string }>(firstPage: Row[], loaded: Row[]) {
  const lastId = firstPage.at(-1)?.id;
  const seam = loaded.findIndex(({ id }) => id === lastId);
  return seam === -1 ? null : loaded.slice(seam + 1);
}
