import { MAX_CLASS_DURATION_SEC } from '@leeway/domain';

import { fetchEntitlement, postReceipt } from '../../services/entitlementApi';
import { attemptRequest, isRefusal, isRequestError } from '../../services/errors';
import { clockTicked, readClock } from '../device/slice';
import {
  selectHasEntitlement,
  selectHasLostEntitlement,
  selectIsPurchaseInProgress,
  selectMediaToken,
  selectPurchaseStage,
  selectVerificationCount,
} from './selectors';
import { entitlementReceived, purchaseStageChanged, receiptVerified } from './slice';

// A token is renewed early enough to outlast the longest class.
const MIN_MEDIA_TOKEN_LIFETIME_MS = MAX_CLASS_DURATION_SEC * 1000;

function saveEntitlement(response) {
  return (dispatch) => {
    // A checkedAt later than selectNow is not trusted, so selectNow advances first.
    const clock = readClock();
    dispatch(clockTicked(clock));
    dispatch(entitlementReceived({ response, nowMs: clock.nowMs }));
  };
}

/** Rejects with an ApiError or a NetworkError, and then keeps the cached Entitlement. */
export function refreshEntitlement() {
  return async (dispatch, getState, { httpClient }) => {
    const verificationCount = selectVerificationCount(getState());
    const response = await fetchEntitlement(httpClient);
    // Closing the store's sheet starts a refresh, whose response can predate the purchase.
    if (verificationCount === selectVerificationCount(getState())) {
      dispatch(saveEntitlement(response));
    }
  };
}

/**
 * Resolves to 'subscribed', 'refused', or 'unreachable' when no verdict arrives.
 * allowTransfer lets the subscription move here from another account.
 */
export function verifyPurchase(purchase, { allowTransfer }) {
  return async (dispatch, getState, { billing, httpClient }) => {
    try {
      dispatch(saveEntitlement(await postReceipt(httpClient, { ...purchase, allowTransfer })));
    } catch (error) {
      if (isRefusal(error)) {
        dispatch(purchaseStageChanged(null));
        return 'refused';
      }
      if (isRequestError(error)) {
        return 'unreachable';
      }
      throw error;
    }
    dispatch(receiptVerified());
    await billing.finishPurchase(purchase);
    return selectHasEntitlement(getState()) ? 'subscribed' : 'refused';
  };
}

/**
 * Verifies the store's current purchase when it is unfinished. A finished one is sent only for a
 * member who paid for it or lost access, since the server's daily recheck can lag behind the store.
 * Resolves to the outcome of verifyPurchase, or to 'skipped'.
 */
function recoverPurchase() {
  return async (dispatch, getState, { billing }) => {
    let purchase;
    try {
      purchase = await billing.getEntitlement();
    } catch {
      // A phone can lack a store or a store account, so only a known payment causes a retry.
      return selectPurchaseStage(getState()) === 'paid' ? 'unreachable' : 'skipped';
    }
    if (selectIsPurchaseInProgress(getState())) {
      return 'skipped';
    }

    const purchaseStage = selectPurchaseStage(getState());
    const isAccessExpected = purchaseStage === 'paid' || selectHasLostEntitlement(getState());
    if (purchase && (!purchase.isFinished || isAccessExpected)) {
      const isOwnPayment = purchaseStage !== null && !purchase.isFinished;
      return dispatch(verifyPurchase(purchase, { allowTransfer: isOwnPayment }));
    }
    if (purchaseStage === 'paid') {
      dispatch(purchaseStageChanged(null));
    }
    return 'skipped';
  };
}

/** Reconciles the Entitlement with our server and the store. Resolves to false if a request fails. */
export function syncEntitlement() {
  return async (dispatch) => {
    const isRefreshed = await attemptRequest(dispatch(refreshEntitlement()));
    const recoveryOutcome = await dispatch(recoverPurchase());
    return isRefreshed && recoveryOutcome !== 'unreachable';
  };
}

/**
 * Resolves to a token for paid videos, or to null without a subscription. Renews the token when it
 * is about to expire or shouldForce is true, and rejects when that request fails.
 */
export function ensureMediaToken({ shouldForce = false } = {}) {
  return async (dispatch, getState) => {
    const expiresAtMs = selectMediaToken(getState())?.expiresAtMs ?? 0;
    if (shouldForce || expiresAtMs - Date.now() < MIN_MEDIA_TOKEN_LIFETIME_MS) {
      await dispatch(refreshEntitlement());
    }
    return selectMediaToken(getState())?.value ?? null;
  };
}

export function openSubscriptionManagement() {
  return async (dispatch, getState, { billing }) => {
    try {
      await billing.openSubscriptionManagement();
    } catch (error) {
      throw new Error('Open Subscriptions in your phone’s app store to change or cancel.', {
        cause: error,
      });
    }
  };
}
