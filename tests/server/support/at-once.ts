/** Makes the calls together, and counts the replies by their reason or error code, or as `ok`. */
export async function atOnce(times, call) {
  const replies = await Promise.all(Array.from({ length: times }, (_, index) => call(index)));
  const counts = {};
  for (const { code, body } of replies) {
    const result = body.error?.reason ?? code ?? 'ok';
    counts[result] = (counts[result] ?? 0) + 1;
  }
  return counts;
}
