import { mergeSeriesProgress } from '@leeway/domain';

import { lockAccount } from '../account/queries.js';
import { findSeriesDayCount } from '../catalog/queries.js';
import { runInTransaction } from '../database/transaction.js';
import { createInputError } from '../http/errors.js';
import { findSeriesProgress, upsertSeriesProgress } from './queries.js';

/** Merges progress into the stored record, so that no device erases a day from another. */
export async function saveSeriesProgress(database, accountId, progress) {
  const dayCount = await findSeriesDayCount(database, progress.seriesId);
  if (dayCount === null) {
    throw createInputError('seriesId', 'is not in the catalog');
  }

  await runInTransaction(database, async (client) => {
    await lockAccount(client, accountId);
    const storedProgress = await findSeriesProgress(client, accountId, progress.seriesId);
    const mergedProgress = mergeSeriesProgress(storedProgress ?? progress, progress, dayCount);
    await upsertSeriesProgress(client, accountId, mergedProgress);
  });
}
