import assert from 'node:assert/strict';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { after, describe, test } from 'node:test';

import fc from 'fast-check';

import { publishCatalog } from '../../src/catalog/publishCatalog.js';
import {
  buildCatalog,
  buildCheckIn,
  buildProfile,
  buildSeriesProgress,
  buildSession,
} from '../support/builders.js';
import { startTestServer } from '../support/testServer.js';
import {
  headerValueArbitrary,
  invalidValueArbitrary,
  textArbitrary,
  valueArbitrary,
} from './arbitraries.js';

const PUBLIC_BODIES = {
  'POST /auth/code': { email: 'ana@example.com' },
  'POST /auth/verify': { email: 'ana@example.com', code: '123456' },
};
const AUTHENTICATED_BODIES = {
  'PUT /profile': buildProfile(),
  'POST /check-ins': buildCheckIn(),
  'POST /sessions': buildSession(),
  'PUT /favourites/class-1': { addedAt: '2026-03-02T09:00:00Z' },
  'PUT /series-progress/series-1': buildSeriesProgress({ seriesId: undefined }),
  'POST /entitlement/verify': { store: 'fake', receipt: 'receipt', allowTransfer: true },
};
const AUTHENTICATED_ROUTES = [
  ...Object.keys(AUTHENTICATED_BODIES),
  'POST /auth/sign-out',
  'GET /profile',
  'GET /check-ins',
  'GET /sessions',
  'GET /favourites',
  'DELETE /favourites/class-1',
  'GET /series-progress',
  'GET /catalog',
  'GET /entitlement',
  'GET /account/export',
  'DELETE /account',
];

const server = await startTestServer();
await publishCatalog(server.database, buildCatalog());
await writeFile(path.join(server.mediaDirectory, 'image.webp'), '0123456789');
const member = await server.signIn();
after(server.stop);

function createRequest(route, api = member.api) {
  const [method, url] = route.split(' ');
  return api[method.toLowerCase()](url);
}

function checkProperty(runCount, ...propertyArguments) {
  return fc.assert(fc.asyncProperty(...propertyArguments), { seed: 1, numRuns: runCount });
}

function assertNoServerError({ status, text }) {
  assert.ok(status < 500, `status must be below 500, received ${status}: ${text}`);
}

function assertFieldError({ status, body }, field) {
  assert.deepEqual([status, body.error?.code], [400, 'invalid_input']);
  assert.match(body.error.message, new RegExp(`^${field}[.:]`));
}

for (const route of AUTHENTICATED_ROUTES) {
  test(`${route} returns 401 without a token`, async () => {
    const response = await createRequest(route, server.api).send(AUTHENTICATED_BODIES[route]);

    assert.equal(response.status, 401);
  });
}

for (const [route, validBody] of Object.entries({ ...PUBLIC_BODIES, ...AUTHENTICATED_BODIES })) {
  const fields = Object.keys(validBody).filter((field) => validBody[field] !== undefined);
  const fieldArbitrary = fc.constantFrom(...fields);
  const sendField = (field, value) => createRequest(route).send({ ...validBody, [field]: value });

  describe(route, () => {
    test('names the field that holds an invalid value', () =>
      checkProperty(
        fields.length * 10,
        fieldArbitrary,
        invalidValueArbitrary,
        async (field, value) => assertFieldError(await sendField(field, value), field),
      ));

    test('returns no 5xx for any value in any field', () =>
      checkProperty(fields.length * 20, fieldArbitrary, valueArbitrary, async (field, value) =>
        assertNoServerError(await sendField(field, value)),
      ));

    test('returns 400 for any JSON or malformed text as the whole body', () =>
      checkProperty(20, fc.oneof(fc.json({ maxDepth: 2 }), fc.string()), async (text) => {
        const response = await createRequest(route).type('json').send(text);
        assert.deepEqual([response.status, response.body.error.code], [400, 'invalid_input']);
      }));

    test('returns 400 without a body', async () => {
      assert.equal((await createRequest(route)).status, 400);
    });

    test('returns 413 for a body over 32 kB', async () => {
      const response = await sendField('padding', 'x'.repeat(33_000));

      assert.deepEqual([response.status, response.body.error.code], [413, 'body_too_large']);
    });
  });
}

for (const [field, value] of [
  ['at', '2026-02-30T09:00:00Z'],
  ['at', '0000-01-01T00:00:00Z'],
  ['at', '2026-03-02T09:00:00'],
  ['localDate', '2026-02-29'],
  ['localDate', '0000-01-01'],
  ['mood', 0],
  ['mood', '3'],
  ['stress', 6],
]) {
  test(`POST /check-ins names ${field} for ${JSON.stringify(value)}`, async () => {
    const response = await member.api.post('/check-ins').send(buildCheckIn({ [field]: value }));

    assertFieldError(response, field);
  });
}

for (const [routePrefix, field] of Object.entries({
  'GET /catalog?updatedSince=': 'updatedSince',
  'GET /check-ins?cursor=': 'cursor',
  'GET /sessions?cursor=1&cursor=': 'cursor',
  'PUT /favourites/a': 'classId',
  'DELETE /favourites/a': 'classId',
  'PUT /series-progress/a': 'seriesId',
})) {
  test(`${routePrefix} names ${field} when it holds NUL`, async () => {
    assertFieldError(await createRequest(`${routePrefix}%00`), field);
  });

  test(`${routePrefix} returns no 5xx for any ${field}`, () =>
    checkProperty(40, textArbitrary, async (text) =>
      assertNoServerError(await createRequest(routePrefix + encodeURIComponent(text))),
    ));
}

test('GET /media returns 404 for any unknown name and token', () =>
  checkProperty(60, textArbitrary, textArbitrary, async (name, token) => {
    const response = await server.api
      .get(`/media/${encodeURIComponent(name)}.mp4`)
      .query({ token });
    assert.equal(response.status, 404);
  }));

for (const route of ['POST /delete-account', 'POST /delete-account/confirm']) {
  test(`${route} returns no 5xx for any form`, () =>
    checkProperty(40, valueArbitrary, valueArbitrary, async (email, code) =>
      assertNoServerError(await createRequest(route).type('form').send({ email, code })),
    ));
}

for (const [route, headerNames] of Object.entries({
  'GET /media/image.webp': ['Range', 'If-Range', 'If-Match', 'If-Unmodified-Since'],
  'POST /auth/code': ['Content-Encoding', 'Content-Type', 'X-Forwarded-For'],
  'POST /check-ins': ['Authorization'],
})) {
  test(`${route} returns no 5xx for any ${headerNames.join(', ')}`, () =>
    checkProperty(
      80,
      fc.constantFrom(...headerNames),
      headerValueArbitrary,
      async (name, value) => {
        const request = createRequest(route, server.api).type('json').set(name, value);
        assertNoServerError(await request.send(JSON.stringify(PUBLIC_BODIES[route])));
      },
    ));
}

test('a path with invalid percent-encoding names path', async () => {
  assertFieldError(await server.api.get('/media/%E0%A4%A'), 'path');
});

test('an unknown route returns not_found', async () => {
  const response = await member.api.get('/unknown');

  assert.deepEqual([response.status, response.body.error.code], [404, 'not_found']);
});
