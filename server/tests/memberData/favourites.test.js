import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { publishCatalog } from '../../src/catalog/publishCatalog.js';
import { buildCatalog } from '../support/builders.js';
import { startTestServer } from '../support/testServer.js';

const FAVOURITE = { classId: 'class-1', addedAt: '2026-03-02T09:00:00.000Z' };

const server = await startTestServer();
await publishCatalog(server.database, buildCatalog());
after(server.stop);

async function signInWithFavourite() {
  const member = await server.signIn();
  await member.api.put('/favourites/class-1').send(FAVOURITE).expect(204);
  return member;
}

async function listFavourites(member) {
  return (await member.api.get('/favourites').expect(200)).body.items;
}

test('a repeated PUT stores one Favourite', async () => {
  const member = await signInWithFavourite();

  await member.api.put('/favourites/class-1').send(FAVOURITE).expect(204);

  assert.deepEqual(await listFavourites(member), [FAVOURITE]);
});

test('PUT names classId when the class does not exist', async () => {
  const member = await server.signIn();

  const response = await member.api.put('/favourites/missing').send(FAVOURITE).expect(400);

  assert.equal(response.body.error.message, 'classId: is not in the catalog');
});

test('DELETE removes the Favourite', async () => {
  const member = await signInWithFavourite();

  await member.api.delete('/favourites/class-1').expect(204);

  assert.deepEqual(await listFavourites(member), []);
});

test("DELETE leaves another account's Favourite", async () => {
  const owner = await signInWithFavourite();
  const otherMember = await server.signIn();

  await otherMember.api.delete('/favourites/class-1').expect(204);

  assert.deepEqual(await listFavourites(owner), [FAVOURITE]);
});

test("GET omits another account's Favourites", async () => {
  await signInWithFavourite();

  assert.deepEqual(await listFavourites(await server.signIn()), []);
});
