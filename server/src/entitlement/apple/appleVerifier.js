import { APP_ID, isKnownProductId } from '@leeway/domain';
import { millisecondsInMinute } from 'date-fns/constants';
import { SignJWT } from 'jose';
import { z } from 'zod';

import { InvalidReceiptError, StoreUnavailableError } from '../storeErrors.js';
import { sendStoreRequest } from '../storeRequest.js';
import { verifySignedData } from './signedData.js';

const STATUS_ACTIVE = 1;
const STATUS_GRACE_PERIOD = 4;
const API_TOKEN_LIFETIME_MS = 5 * millisecondsInMinute;
// A 404 for an account, an app or a transaction that Apple may find on a later request.
const RETRYABLE_ERROR_CODES = [4040002, 4040004, 4040006];

const transactionSchema = z.object({
  bundleId: z.literal(APP_ID),
  productId: z.string().refine(isKnownProductId),
  // App review buys in the sandbox and verifies against the production server.
  environment: z.enum(['Production', 'Sandbox']),
  originalTransactionId: z.string().regex(/^\d+$/),
  expiresDate: z.number(),
  revocationDate: z.number().optional(),
});

const statusResponseSchema = z.object({
  data: z.array(
    z.object({
      lastTransactions: z.array(
        z.object({
          originalTransactionId: z.string(),
          status: z.number(),
          signedTransactionInfo: z.string(),
          signedRenewalInfo: z.string(),
        }),
      ),
    }),
  ),
});

function isReceiptRefusal(status, bodyText) {
  return (
    [400, 404].includes(status) && !RETRYABLE_ERROR_CODES.includes(JSON.parse(bodyText).errorCode)
  );
}

function parseTransaction(payload) {
  const { data, error } = transactionSchema.safeParse(payload);
  if (error) {
    const [field] = error.issues[0].path;
    throw new InvalidReceiptError(`transaction has an unacceptable ${field}: ${payload[field]}`);
  }
  return data;
}

/**
 * Returns the StoreVerifier for the App Store. A receipt is a signed transaction, and a
 * subscriptionId is `<environment>:<originalTransactionId>`. apiUrls is keyed by environment.
 */
export function createAppleVerifier({ issuerId, keyId, privateKey, rootCertificate, apiUrls }) {
  function signApiToken(now) {
    return new SignJWT({ bid: APP_ID })
      .setProtectedHeader({ alg: 'ES256', kid: keyId, typ: 'JWT' })
      .setIssuer(issuerId)
      .setAudience('appstoreconnect-v1')
      .setIssuedAt(now)
      .setExpirationTime(new Date(now.getTime() + API_TOKEN_LIFETIME_MS))
      .sign(privateKey);
  }

  /** A response that fails verification says nothing about the member's purchase. */
  async function verifyResponseData(jws) {
    try {
      return await verifySignedData(jws, rootCertificate);
    } catch (error) {
      throw new StoreUnavailableError('status response failed verification', { cause: error });
    }
  }

  async function fetchLastTransaction(subscriptionId, now) {
    const [environment, originalTransactionId] = subscriptionId.split(':');
    const url = `${apiUrls[environment]}/inApps/v1/subscriptions/${originalTransactionId}`;
    const { data: subscriptionGroups } = await sendStoreRequest(url, {
      headers: { Authorization: `Bearer ${await signApiToken(now)}` },
      responseSchema: statusResponseSchema,
      isReceiptRefusal,
    });
    const lastTransaction = subscriptionGroups
      .flatMap((group) => group.lastTransactions)
      .find((item) => item.originalTransactionId === originalTransactionId);
    if (!lastTransaction) {
      throw new InvalidReceiptError('status response does not list originalTransactionId');
    }
    return lastTransaction;
  }

  async function fetchSubscription(subscriptionId, now) {
    const lastTransaction = await fetchLastTransaction(subscriptionId, now);
    const { status, signedTransactionInfo, signedRenewalInfo } = lastTransaction;
    const transaction = parseTransaction(await verifyResponseData(signedTransactionInfo));
    const renewalInfo =
      status === STATUS_GRACE_PERIOD ? await verifyResponseData(signedRenewalInfo) : null;

    const expiresAt = new Date(renewalInfo?.gracePeriodExpiresDate ?? transaction.expiresDate);
    const isActive =
      [STATUS_ACTIVE, STATUS_GRACE_PERIOD].includes(status) &&
      transaction.revocationDate === undefined &&
      expiresAt > now;
    return { subscriptionId, productId: transaction.productId, isActive, expiresAt };
  }

  /** A transaction signed before a refund still verifies, so only the status grants access. */
  async function verifyReceipt(receipt, now) {
    const payload = await verifySignedData(receipt, rootCertificate);
    const { environment, originalTransactionId } = parseTransaction(payload);
    return fetchSubscription(`${environment}:${originalTransactionId}`, now);
  }

  return { verifyReceipt, fetchSubscription };
}
