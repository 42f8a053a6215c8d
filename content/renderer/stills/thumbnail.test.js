import assert from 'node:assert/strict';
import { test } from 'node:test';

import { listThumbnails, renderThumbnail } from './thumbnail.js';

test('no two thumbnails share both a motif and a palette', () => {
  const pairs = listThumbnails().map(
    ({ drawMotif, palette }) => `${drawMotif.name} ${palette.sky}`,
  );

  assert.equal(new Set(pairs).size, 228);
});

test('rendering a thumbnail twice gives the same image', () => {
  const [thumbnail] = listThumbnails();

  assert.equal(renderThumbnail(thumbnail).toDataURL(), renderThumbnail(thumbnail).toDataURL());
});
