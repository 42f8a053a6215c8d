import { DEFAULT_REMINDERS } from '@leeway/domain';
import { findOrCreateAccount } from '@leeway/server/src/account/queries.js';
import { listCatalogRecords } from '@leeway/server/src/catalog/queries.js';
import { upsertCheckIn } from '@leeway/server/src/checkIns/queries.js';
import { runInTransaction } from '@leeway/server/src/database/transaction.js';
import { upsertFavourite } from '@leeway/server/src/favourites/queries.js';
import {
  getProfile,
  insertEmptyProfile,
  updateProfile,
} from '@leeway/server/src/profile/queries.js';
import { upsertSeriesProgress } from '@leeway/server/src/seriesProgress/queries.js';
import { upsertSession } from '@leeway/server/src/sessions/queries.js';

import { grantFakeSubscription } from './fakeStoreVerifier.js';
import { buildSampleHistory } from './sampleHistory.js';

export const TEST_LOGINS = {
  newMember: { email: 'new@example.com', description: 'starts at onboarding' },
  freeMember: { email: 'free@example.com', description: 'onboarded, with no subscription' },
  subscriber: { email: 'subscriber@example.com', description: 'subscribed, a month of history' },
};

function buildSampleProfile(catalog, now) {
  return {
    concerns: ['stress', 'poorSleep', 'overthinking'],
    causes: ['work'],
    coachId: catalog.coaches[0].id,
    timezone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    reminders: DEFAULT_REMINDERS,
    healthConnected: false,
    pushToken: null,
    updatedAt: now.toISOString(),
  };
}

async function insertHistory(client, accountId, history) {
  const { checkIns = [], sessions = [], favourites = [], seriesProgress = [] } = history;
  for (const checkIn of checkIns) {
    await upsertCheckIn(client, accountId, checkIn);
  }
  for (const session of sessions) {
    await upsertSession(client, accountId, session);
  }
  for (const favourite of favourites) {
    await upsertFavourite(client, accountId, favourite);
  }
  for (const progress of seriesProgress) {
    await upsertSeriesProgress(client, accountId, progress);
  }
}

/** Returns the account's id. An account that has finished onboarding is left as it is. */
function seedMember(database, { email, profile, history = {}, now }) {
  return runInTransaction(database, async (client) => {
    const accountId = await findOrCreateAccount(client, email, now);
    await insertEmptyProfile(client, accountId);
    const { coachId } = await getProfile(client, accountId);
    if (coachId === null) {
      await updateProfile(client, accountId, profile, now);
      await insertHistory(client, accountId, history);
    }
    return accountId;
  });
}

/** Creates the free member and the subscriber. The catalog must hold a coach and a series. */
export async function seedTestLogins(database, now = new Date()) {
  const catalog = await listCatalogRecords(database);
  const profile = buildSampleProfile(catalog, now);
  await seedMember(database, { email: TEST_LOGINS.freeMember.email, profile, now });

  const subscriberId = await seedMember(database, {
    email: TEST_LOGINS.subscriber.email,
    profile,
    history: buildSampleHistory({ catalog, profile, now }),
    now,
  });
  await grantFakeSubscription(database, subscriberId, now);
}
