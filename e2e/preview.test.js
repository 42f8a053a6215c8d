import assert from 'node:assert/strict';
import { after, afterEach, before, beforeEach, test } from 'node:test';

import { TEST_LOGINS } from '@leeway/dev/server/testLogins.js';

import {
  getPlayableClassButtons,
  pressButton,
  signIn,
  skipHealthPermission,
} from './support/flows.js';
import { startEnvironment } from './support/startEnvironment.js';

let environment;
let page;

before(async () => {
  environment = await startEnvironment();
});
after(() => environment?.stop());

beforeEach(async () => {
  page = await environment.openApp();
});
afterEach(() => page?.close());

async function completeOnboarding() {
  await page.getByRole('checkbox', { name: 'Stress', exact: true }).click();
  await pressButton(page, 'Continue');
  await page.getByRole('checkbox', { name: 'Work', exact: true }).click();
  await pressButton(page, 'Continue');
  await page.getByRole('radio', { name: /^Maya/ }).click();
  await pressButton(page, 'Finish');
}

async function signInAsFreeMember() {
  await signIn(page, environment.server, TEST_LOGINS.freeMember.email);
  await skipHealthPermission(page);
}

/** Resolves to the video's { currentSrc, videoWidth } once it has played to positionSec. */
async function waitForPlayback(positionSec) {
  const video = await page.locator('video').elementHandle();
  await page.waitForFunction(
    ([element, targetSec]) => element.currentTime >= targetSec,
    [video, positionSec],
  );
  return video.evaluate(({ currentSrc, videoWidth }) => ({ currentSrc, videoWidth }));
}

function waitForSessionUpload() {
  return page.waitForResponse(
    (response) => response.url().endsWith('/sessions') && response.request().method() === 'POST',
  );
}

async function listSessions(email) {
  const { rows } = await environment.server.database.query(
    `SELECT watched_sec, video_path
     FROM sessions
     JOIN accounts ON accounts.id = account_id
     JOIN classes ON classes.id = class_id
     WHERE email = $1`,
    [email],
  );
  return rows;
}

test('a new member signs in, onboards and plays a video, and PostgreSQL has its Session', async () => {
  await signIn(page, environment.server, 'ana@example.com');
  await completeOnboarding();
  await skipHealthPermission(page);

  await getPlayableClassButtons(page).first().click();
  const { currentSrc } = await waitForPlayback(3.5);
  await Promise.all([waitForSessionUpload(), pressButton(page, 'Close')]);

  const sessions = await listSessions('ana@example.com');
  assert.equal(sessions.length, 1);
  assert.equal(currentSrc, `${environment.server.url}/media/${sessions[0].video_path}`);
  assert.ok(sessions[0].watched_sec >= 2, `watched_sec is ${sessions[0].watched_sec}`);
});

test('scrubbing to the end of a video shows the prompt and completes nothing', async () => {
  await signInAsFreeMember();
  await getPlayableClassButtons(page).first().click();
  await waitForPlayback(1.5);

  const slider = page.getByTestId('scrubber-slider');
  const { width, height } = await slider.boundingBox();
  const [response] = await Promise.all([
    waitForSessionUpload(),
    slider.dragTo(slider, { targetPosition: { x: width - 1, y: height / 2 } }),
  ]);

  await page.getByText('How do you feel now?').waitFor();
  assert.equal(response.request().postDataJSON().completed, false);
});

test('Acceptance check 2, Locked class: it plays after a purchase on the Paywall', async () => {
  await signInAsFreeMember();
  await page.getByRole('tab', { name: 'Explore' }).click();
  const lockedClass = page.getByRole('button', { name: /, locked$/ }).first();
  const lockedClassLabel = await lockedClass.getAttribute('aria-label');

  await lockedClass.click();
  await pressButton(page, /^Buy for/);

  const { videoWidth } = await waitForPlayback(1);
  const header = page.getByRole('button', { name: /^About this class/ });
  const [playingTitle] = (await header.innerText()).split('\n');
  assert.equal(videoWidth, 720);
  assert.ok(lockedClassLabel.startsWith(`${playingTitle},`), `${playingTitle} is playing`);
});

test('Calm now guides a breath while signed out and offline', async () => {
  await page.getByRole('button', { name: 'Calm now' }).waitFor();
  await page.context().setOffline(true);

  await pressButton(page, 'Calm now');

  await assert.doesNotReject(page.getByText('Breathe in', { exact: true }).waitFor());
  await assert.doesNotReject(page.getByText('Breathe out', { exact: true }).waitFor());
});
