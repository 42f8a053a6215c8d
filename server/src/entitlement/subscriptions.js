import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

import {
  deleteSubscription,
  listSubscriptions,
  updateSubscription,
  upsertSubscription,
} from './queries.js';
import { InvalidReceiptError, StoreUnavailableError } from './storeErrors.js';

const RECHECK_INTERVAL_MS = millisecondsInDay;
const RECHECK_RETRY_DELAY_MS = 5 * millisecondsInMinute;

function getNextCheckAt({ isActive, expiresAt }, now) {
  const dailyCheckAt = new Date(now.getTime() + RECHECK_INTERVAL_MS);
  return isActive && expiresAt < dailyCheckAt ? expiresAt : dailyCheckAt;
}

/** Asks the store about receipt and stores the subscription. Throws the errors of storeErrors.js. */
export async function verifyPurchase(
  { database, storeVerifiers },
  { accountId, store, receipt, allowTransfer, now },
) {
  const verifier = storeVerifiers[store];
  const status = await verifier.verifyReceipt(receipt, now);
  const subscription = { ...status, store, nextCheckAt: getNextCheckAt(status, now) };
  await upsertSubscription(database, accountId, subscription, { allowTransfer });

  if (status.isActive && status.replacedSubscriptionId) {
    await deleteSubscription(database, { store, subscriptionId: status.replacedSubscriptionId });
  }
  // Last, because acknowledgement ends the store's automatic refund of an undelivered purchase.
  if (status.needsAcknowledgement) {
    await verifier.acknowledgeSubscription(status, now);
  }
}

async function fetchSubscriptionChanges({ storeVerifiers, logger }, subscription, now) {
  const verifier = storeVerifiers[subscription.store];
  try {
    const status = await verifier.fetchSubscription(subscription.subscriptionId, now);
    return { ...status, nextCheckAt: getNextCheckAt(status, now) };
  } catch (error) {
    if (error instanceof InvalidReceiptError) {
      return { isActive: false, nextCheckAt: getNextCheckAt({ isActive: false }, now) };
    }
    if (error instanceof StoreUnavailableError) {
      logger.warn({ err: error, store: subscription.store }, 'Subscription recheck failed');
      return { nextCheckAt: new Date(now.getTime() + RECHECK_RETRY_DELAY_MS) };
    }
    throw error;
  }
}

async function recheckIfDue(dependencies, subscription, now) {
  if (now < subscription.nextCheckAt) {
    return subscription;
  }
  const changes = await fetchSubscriptionChanges(dependencies, subscription, now);
  const recheckedSubscription = { ...subscription, ...changes };
  await updateSubscription(dependencies.database, recheckedSubscription);
  return recheckedSubscription;
}

/**
 * Returns the account's active subscription or null, after any recheck that is due.
 * Throws StoreUnavailableError when a period has ended and the store cannot say whether it renewed,
 * so that the app does not ask a subscriber to pay again.
 */
export async function findActiveSubscription(dependencies, { accountId, now }) {
  const stores = Object.keys(dependencies.storeVerifiers);
  const storedSubscriptions = await listSubscriptions(dependencies.database, accountId, stores);
  const subscriptions = await Promise.all(
    storedSubscriptions.map((subscription) => recheckIfDue(dependencies, subscription, now)),
  );

  const activeAtLastCheck = subscriptions.filter(({ isActive }) => isActive);
  const unexpiredSubscription = activeAtLastCheck.find(({ expiresAt }) => expiresAt > now);
  if (activeAtLastCheck.length > 0 && !unexpiredSubscription) {
    throw new StoreUnavailableError(`store ${activeAtLastCheck[0].store} has not reported renewal`);
  }
  return unexpiredSubscription ?? null;
}
