import AsyncStorage from '@react-native-async-storage/async-storage';

import { openStore } from '../../src/store/openStore';
import { flushSyncQueue } from '../../src/store/syncQueue/thunks';
import { terminateApp } from '../support/process';
import { createServices } from '../support/services';
import { launchSignedInStore, launchStore } from '../support/store';
// Phones hold rows in this format, so the file must never be edited.
import versionOneRows from './storedFormatVersion1.json';

async function replaceStoredRows(rows) {
  await AsyncStorage.clear();
  await AsyncStorage.multiSet(Object.entries(rows).map(([key, row]) => [key, JSON.stringify(row)]));
}

test('state stored in format version 1 opens whole', async () => {
  await replaceStoredRows(versionOneRows);

  const { store } = await openStore(createServices());

  expect(store.getState()).toMatchObject({
    account: { status: 'signedIn', email: 'ana@example.com' },
    catalog: { classes: [{ id: 'meeting' }, { id: 'focus-1' }] },
    checkIns: { items: [{ mood: 2, stress: 4, localDate: '2026-03-10' }] },
    entitlement: { record: { active: true, productId: 'leeway.plus.annual' } },
    favourites: { items: [{ classId: 'meeting' }] },
    health: { access: 'granted', days: [{ date: '2026-03-10', sleepMin: 480 }] },
    playback: { areCaptionsOn: false },
    profile: { record: { concerns: ['burnout'] } },
    reminders: { plan: [{ slot: 'morning', date: '2026-03-11' }] },
    seriesProgress: { items: [{ seriesId: 'focus', completedDays: [1] }] },
    sessions: { items: [{ classId: 'focus-1', completed: true }] },
  });
});

test('writes queued in format version 1 reach the server', async () => {
  const { member, services } = await launchSignedInStore();
  await member.sendRequest('PUT', '/favourites/cafe', { addedAt: '2026-03-09T09:00:00.000Z' });
  await terminateApp();
  await replaceStoredRows(versionOneRows);

  const store = await launchStore(services);
  await store.dispatch(flushSyncQueue());

  expect(await member.fetchServerData()).toMatchObject({
    checkIns: [{ mood: 2, stress: 4 }],
    favourites: [{ classId: 'meeting' }],
    profile: { concerns: ['burnout'] },
    seriesProgress: [{ completedDays: [1] }],
    sessions: [{ classId: 'focus-1' }],
  });
});
