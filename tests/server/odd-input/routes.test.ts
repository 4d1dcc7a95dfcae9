import { once } from 'node:events';
import { request } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { crc32 } from 'node:zlib';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { createApp } from '../../../backend/app.ts';
import { oddBody, oddHeaders, runs, spoiler } from './arbitraries.ts';
import { backendWithModel, expectNoAftermath, expectOrderly } from './checks.ts';
import { furnish } from './samples.ts';

const { backend } = await backendWithModel();

const ROUTES = new Set(
  createApp(backend.deps).routes.map(({ method, path }) => `${method} ${path}`)
);
ROUTES.delete('ALL /*');

const RUNS_PER_PART = 25;

/** Leaves % alone, so that broken escapes get through. Node itself refuses addresses over 16 KB. */
function inAddress(value) {
  const text = typeof value === 'string' ? value : String(JSON.stringify(value));
  return encodeURIComponent(text.slice(0, 1000).toWellFormed()).replaceAll('%25', '%');
}

/** Not through `fetch`, which would mend or refuse much of this. */
async function send(route, { token, id, fields, headers, body }) {
  const [method, pattern] = route.split(' ');
  const query = Object.entries(fields).map(([name, value]) => `${name}=${inAddress(value)}`);
  const path =
    pattern.replace(/:\w+/, () => inAddress(id)) + (method === 'GET' ? `?${query.join('&')}` : '');
  const payload = body ?? (method === 'GET' ? '' : JSON.stringify(fields));
  const sending = request(backend.url, {
    method,
    path,
    agent: false,
    headers: {
      Authorization: `Bearer ${token}`,
      'Content-Type': 'application/json',
      'Content-Length': Buffer.byteLength(payload),
      ...headers,
    },
  }).end(payload);
  const [response] = await once(sending, 'response');
  const content = await buffer(response);
  const isJson = response.headers['content-type']?.includes('json');
  return { status: response.statusCode, body: isJson ? JSON.parse(content) : content };
}

/** For each part of a request, the ways to spoil that part alone. */
const spoilersOf = (route, fields) => [
  ...Object.keys(fields).map((name) =>
    spoiler.map((spoil) => (valid) => ({
      fields: { ...valid.fields, [name]: spoil(valid.fields[name]) },
    }))
  ),
  ...(route.includes(':') ? [spoiler.map((spoil) => (valid) => ({ id: spoil(valid.id) }))] : []),
  fc
    .oneof(fc.record({ body: oddBody }), fc.record({ headers: oddHeaders }))
    .map((odd) => () => odd),
];

test.each([...ROUTES])('%s answers odd requests in good order', async (route) => {
  const family = await furnish(backend);
  const validAs = async ({ token }) => ({
    token,
    id: family.idFor(route),
    fields: await family.fieldsFor(route),
  });

  // With an id of nobody's, so that finding out who may call deletes nothing that has one.
  const probe = async (caller) =>
    (await send(route, { ...(await validAs(caller)), id: 'none' })).body.error;
  const caller = (await probe(family.parent))?.code === 'wrong_role' ? family.child : family.parent;
  expect((await probe(caller))?.field, 'samples.ts lacks a valid call').toBeOneOf([
    undefined,
    'file',
  ]);

  for (const [part, spoilers] of spoilersOf(route, await family.fieldsFor(route)).entries()) {
    const property = fc.asyncProperty(spoilers, fc.context(), async (spoil, context) => {
      const valid = await validAs(caller);
      const odd = spoil(valid);
      context.log(JSON.stringify(odd).slice(0, 500));
      const reply = await send(route, { ...valid, ...odd });
      expectOrderly(reply);
      if (reply.status === 429) await backend.reset();
    });
    await fc.assert(property, runs(RUNS_PER_PART, crc32(`${route} ${part}`)));
  }
  await expectNoAftermath(backend, family.parent);
});
