import assert from 'node:assert/strict';
import { rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { after, describe, test } from 'node:test';

import { grantFakeSubscription } from '../../../dev/server/fakeStoreVerifier.js';
import { publishCatalog } from '../../src/catalog/publishCatalog.js';
import { buildClass, buildCoach } from '../support/builders.js';
import { startTestServer } from '../support/testServer.js';

const FILE_CONTENT = '0123456789';

const server = await startTestServer();
const { api, clock, database, mediaDirectory } = server;
after(server.stop);

async function storeFile(fileName) {
  await writeFile(path.join(mediaDirectory, fileName), FILE_CONTENT);
  return `/media/${fileName}`;
}

/** Publishes a class, stores its video, and returns the video's URL. */
async function publishVideo(overrides) {
  const videoClass = buildClass(overrides);
  await publishCatalog(database, { coaches: [buildCoach()], classes: [videoClass] });
  return storeFile(videoClass.videoPath);
}

async function signInSubscriber() {
  const member = await server.signIn();
  await grantFakeSubscription(database, member.authSubject, clock.now());
  const { body } = await member.api.get('/entitlement').expect(200);
  return { ...member, mediaToken: body.mediaToken };
}

const freeVideoUrl = await publishVideo({ id: 'free', isFree: true });
const paidVideoUrl = await publishVideo({ id: 'paid', isFree: false });

describe('range requests', () => {
  for (const { range, expectedRange, expectedBody } of [
    { range: '0-1', expectedRange: '0-1', expectedBody: '01' },
    { range: '7-', expectedRange: '7-9', expectedBody: '789' },
    { range: '-2', expectedRange: '8-9', expectedBody: '89' },
    { range: '8-500', expectedRange: '8-9', expectedBody: '89' },
  ]) {
    test(`bytes=${range} returns 206 with bytes ${expectedRange}`, async () => {
      const response = await api.get(freeVideoUrl).set('Range', `bytes=${range}`).expect(206);

      assert.equal(response.headers['content-range'], `bytes ${expectedRange}/10`);
      assert.equal(response.headers['content-length'], String(expectedBody.length));
      assert.equal(response.body.toString(), expectedBody);
    });
  }

  test('a range past the end returns 416 with the file size', async () => {
    const response = await api.get(freeVideoUrl).set('Range', 'bytes=10-').expect(416);

    assert.equal(response.headers['content-range'], 'bytes */10');
    assert.equal(response.body.error.code, 'range_not_satisfiable');
  });
});

describe('public files', () => {
  for (const { fileName, expectedType } of [
    { fileName: 'free.0123456789ab.mp4', expectedType: 'video/mp4' },
    { fileName: 'paid.0123456789ab.webp', expectedType: 'image/webp' },
    { fileName: 'paid.0123456789ab.vtt', expectedType: 'text/vtt; charset=utf-8' },
  ]) {
    test(`${fileName} is sent without a token as cacheable ${expectedType}`, async () => {
      const response = await api.get(await storeFile(fileName)).expect(200);

      assert.equal(response.headers['content-type'], expectedType);
      assert.match(response.headers['cache-control'], /^public,/);
    });
  }

  test('a missing file returns a 404 that is not cached', async () => {
    const response = await api.get('/media/missing.webp').expect(404);

    assert.equal(response.headers['cache-control'], 'no-store');
  });

  test('a stored video that no class uses returns 404', async () => {
    assert.equal((await api.get(await storeFile('unpublished.mp4'))).status, 404);
  });

  for (const fileName of ['.hidden.webp', 'notes.txt']) {
    test(`the stored file ${fileName} returns 404`, async () => {
      assert.equal((await api.get(await storeFile(fileName))).status, 404);
    });
  }

  for (const prefix of ['..%2F', '%2E%2E%2F', '..%5C', 'a%2F..%2F..%2F', '..%252F']) {
    test(`the prefix ${prefix} does not reach a file outside the directory`, async (context) => {
      const outsidePath = `${mediaDirectory}-outside.webp`;
      await writeFile(outsidePath, FILE_CONTENT);
      context.after(() => rm(outsidePath));

      const response = await api.get(`/media/${prefix}${path.basename(outsidePath)}`);

      assert.equal(response.status, 404);
    });
  }
});

describe('a paid video', () => {
  test('returns subscription_required without a token', async () => {
    const response = await api.get(paidVideoUrl).expect(403);

    assert.equal(response.body.error.code, 'subscription_required');
  });

  test('is sent as private with a media token', async () => {
    const { mediaToken } = await signInSubscriber();

    const response = await api.get(paidVideoUrl).query({ token: mediaToken }).expect(200);

    assert.match(response.headers['cache-control'], /^private,/);
  });

  test('returns 403 with a media token that is 12 hours old', async () => {
    const { mediaToken } = await signInSubscriber();
    clock.advanceHours(12);

    assert.equal((await api.get(paidVideoUrl).query({ token: mediaToken })).status, 403);
  });

  test("returns 403 with a subscriber's auth token", async () => {
    const { token } = await signInSubscriber();

    assert.equal((await api.get(paidVideoUrl).query({ token })).status, 403);
  });

  test('needs no token as soon as a free class shares it', async () => {
    const url = await publishVideo({ id: 'shared-paid', videoPath: 'shared.mp4', isFree: false });
    await api.get(url).expect(403);

    await publishVideo({ id: 'shared-free', videoPath: 'shared.mp4', isFree: true });

    assert.equal((await api.get(url)).status, 200);
  });
});

for (const { id, change } of [
  { id: 'repriced', change: { isFree: false } },
  { id: 'withdrawn', change: { isWithdrawn: true } },
]) {
  test(`a free video needs a token within seconds of its class being ${id}`, async () => {
    const url = await publishVideo({ id });
    await api.get(url).expect(200);

    await publishVideo({ id, ...change });
    clock.advanceMinutes(0.1);

    assert.equal((await api.get(url)).status, 403);
  });
}
