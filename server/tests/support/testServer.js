import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import supertest from 'supertest';

import { createTemporaryDatabase } from '../../../dev/server/databases.js';
import { DEV_SIGNING_SECRET, startDevServer } from '../../../dev/server/startDevServer.js';
import { createTestClock } from './testClock.js';
import { createTestLogger } from './testLogger.js';

let emailCount = 0;
let ipAddressCount = 0;

export function createUniqueEmail() {
  emailCount += 1;
  return `member${emailCount}@example.com`;
}

/** Returns a value for X-Forwarded-For, so that tests do not share a rate limit. */
export function createUniqueIpAddress() {
  ipAddressCount += 1;
  return `198.18.${Math.floor(ipAddressCount / 256)}.${ipAddressCount % 256}`;
}

export function createWrongCode(correctCode) {
  return correctCode === '000000' ? '111111' : '000000';
}

/** Returns the sign-in calls for the server at url, which sends its mail to inbox. */
export function createTestClient(url, inbox) {
  const api = supertest(url);

  function postCodeRequest(email, ipAddress = createUniqueIpAddress()) {
    return api.post('/auth/code').set('X-Forwarded-For', ipAddress).send({ email });
  }

  function postVerification({ email, code }) {
    return api.post('/auth/verify').send({ email, code });
  }

  async function requestSignInCode(email) {
    await postCodeRequest(email).expect(204);
    return inbox.findLatestMessage(email).code;
  }

  /** Submits attemptCount codes that differ from the one last sent to email. */
  async function submitWrongCodes(email, attemptCount) {
    const code = createWrongCode(inbox.findLatestMessage(email).code);
    for (let attempt = 0; attempt < attemptCount; attempt += 1) {
      await postVerification({ email, code }).expect(400);
    }
  }

  /** Returns { email, token, authSubject, api }. This api sends the member's bearer token. */
  async function signIn(email = createUniqueEmail()) {
    const code = await requestSignInCode(email);
    const { body } = await postVerification({ email, code }).expect(200);
    return { email, ...body, api: supertest.agent(url).auth(body.token, { type: 'bearer' }) };
  }

  return { api, postCodeRequest, postVerification, requestSignInCode, submitWrongCodes, signIn };
}

/**
 * Starts the API on a temporary database and media directory, with real SMTP on loopback.
 * overrides replace createApp's dependencies. With databaseUrl, it shares that database instead.
 */
export async function startTestServer(overrides = {}) {
  const temporaryDatabase = overrides.databaseUrl ? null : await createTemporaryDatabase();
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'leeway-media-'));
  const { logger, logLines } = createTestLogger();
  const options = {
    databaseUrl: temporaryDatabase?.url,
    mediaDirectory,
    clock: createTestClock(),
    logger,
    signingSecret: DEV_SIGNING_SECRET,
    trustedProxyCount: 1,
    ...overrides,
  };
  const server = await startDevServer(options);

  async function stopServer() {
    await server.stop();
    await temporaryDatabase?.drop();
    await rm(mediaDirectory, { recursive: true });
  }

  return {
    ...options,
    ...server,
    ...createTestClient(server.url, server.inbox),
    logLines,
    stop: stopServer,
  };
}
