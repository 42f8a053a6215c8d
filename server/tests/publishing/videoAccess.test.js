import { after, beforeEach, test } from 'node:test';

import { generateMedia, getVideoInputOptions } from './mediaFixtures.js';
import { createPublishingFixture } from './publishingFixture.js';

const fixture = await createPublishingFixture();
const { api } = fixture.server;

beforeEach(fixture.resetContent);
after(fixture.stopFixture);

/** Publishes the default class with cellOverrides, and returns the URL path of its video. */
async function publishClass(cellOverrides) {
  await fixture.writeClasses(cellOverrides);
  await fixture.publishContent();
  return `/media/${(await fixture.readCatalog()).classes[0].videoPath}`;
}

test('a free video needs a token once it is republished as paid', async () => {
  const videoUrl = await publishClass({ free: 'Yes' });

  await publishClass({ free: 'No' });

  await api.get(videoUrl).expect(403);
});

test('a free video needs a token once its class is withdrawn', async () => {
  const videoUrl = await publishClass({ free: 'Yes' });

  await publishClass({ free: 'Yes', withdrawn: 'Yes' });

  await api.get(videoUrl).expect(403);
});

test('a replaced paid video is not served without a token', async () => {
  const videoUrl = await publishClass({ free: 'No' });
  await generateMedia(fixture.directory, 'trailer.mov', getVideoInputOptions(15));

  await publishClass({ free: 'Yes', video: 'trailer.mov' });

  await api.get(videoUrl).expect(404);
});
