import { afterAll, expect } from 'vitest';
import { ERROR_STATUS, errorBodySchema } from '../../../schemas/errors.ts';
import { teacher } from '../support/deployment.ts';
import { backendForFile, ok } from '../support/index.ts';
import { startModelServer } from '../support/model-server.ts';

export async function backendWithModel() {
  const model = await startModelServer(teacher);
  afterAll(model.close);
  const environment = {
    ...model.environment,
    TRUSTED_PROXIES: '1',
    SIGN_IN_MAILS_PER_CLIENT: '10000',
  };
  return { model, backend: await backendForFile({ environment }) };
}

/** A success, or a refusal in the API's own shape that puts the fault on the request. */
export function expectOrderly({ status, body }) {
  expect(status).toBeLessThan(500);
  if (status >= 300) expect(ERROR_STATUS[errorBodySchema.parse(body).error.code]).toBe(status);
}

/** Whatever was let in must not break a screen or a job afterwards. */
export async function expectNoAftermath(backend, parent) {
  for (const path of [
    '/family',
    '/children',
    '/subjects',
    '/sessions',
    '/summary',
    '/family/export',
  ]) {
    expectOrderly(await parent.get(path));
  }
  await backend.runJobs();
  await ok(backend.visitor.get('/health'));
  const errors = backend.logLines.splice(0).map((line) => JSON.parse(line));
  expect(errors.filter(({ level, status }) => level >= 50 && status !== 502)).toEqual([]);
}
