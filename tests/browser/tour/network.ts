/** Keeps matching requests waiting. The result ends the wait, by what it does with each. */
export async function hold(page, pattern) {
  const verdict = Promise.withResolvers<(route) => Promise<void>>();
  await page.route(pattern, async (route) => (await verdict.promise)(route));
  return verdict.resolve;
}

export const letThrough = (route) => route.continue();

export const failOnServer = (route) =>
  route.fulfill({ status: 500, json: { error: { code: 'internal', message: '', requestId: '' } } });
