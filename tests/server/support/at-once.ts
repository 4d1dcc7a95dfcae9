export const times = (count, make) =>
  Promise.all(Array.from({ length: count }, (_, index) => make(index)));

/** Makes the calls together, and counts the replies by their reason or error code, or as `ok`. */
export async function atOnce(count, call) {
  const replies = await times(count, call);
  const counts = {};
  for (const { code, body } of replies) {
    const result = body.error?.reason ?? code ?? 'ok';
    counts[result] = (counts[result] ?? 0) + 1;
  }
  return counts;
}
