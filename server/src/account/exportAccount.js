import { listCheckIns } from '../checkIns/queries.js';
import { runInSnapshot } from '../database/transaction.js';
import { listFavourites } from '../favourites/queries.js';
import { getProfile } from '../profile/queries.js';
import { listSeriesProgress } from '../seriesProgress/queries.js';
import { listSessions } from '../sessions/queries.js';
import { ALL_RECORDS, omitRevision } from '../sync/paging.js';
import { findAccountEmail } from './queries.js';

export function exportAccount(database, accountId) {
  return runInSnapshot(database, async (client) => ({
    email: await findAccountEmail(client, accountId),
    profile: await getProfile(client, accountId),
    checkIns: (await listCheckIns(client, accountId, ALL_RECORDS)).map(omitRevision),
    sessions: (await listSessions(client, accountId, ALL_RECORDS)).map(omitRevision),
    favourites: await listFavourites(client, accountId),
    seriesProgress: await listSeriesProgress(client, accountId),
  }));
}
