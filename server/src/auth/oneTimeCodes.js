import { randomInt } from 'node:crypto';

import { ONE_TIME_CODE_LENGTH, ONE_TIME_CODE_LIFETIME_MIN } from '@leeway/domain';
import { addMinutes } from 'date-fns/addMinutes';

import { runInTransaction } from '../database/transaction.js';
import { ApiError } from '../http/errors.js';
import { getClientNetwork } from './clientNetwork.js';
import { buildCodeMessage } from './codeMessages.js';
import { createRateLimit } from './createRateLimit.js';
import { computeKeyedHash, hashEmail } from './keyedHash.js';
import { deleteCode, recordCodeAttempt, replaceCode } from './queries.js';

const MAX_ATTEMPT_COUNT = 5;

const CODES_PER_EMAIL_AND_IP = { name: 'codesPerEmailAndIp', maxCount: 5, windowHours: 1 };
const CODES_PER_IP = { name: 'codesPerIp', maxCount: 100, windowHours: 1 };
const FAILURES_PER_EMAIL = { name: 'failuresPerEmail', maxCount: 30, windowHours: 24 };

function generateCode() {
  return String(randomInt(10 ** ONE_TIME_CODE_LENGTH)).padStart(ONE_TIME_CODE_LENGTH, '0');
}

/** Emails and checks codes. purpose is 'signIn' or 'deleteAccount'; a code works only for its own. */
export function createOneTimeCodes({ database, mailer, clock, signingSecret }) {
  const codesPerEmailAndIp = createRateLimit({ database, signingSecret }, CODES_PER_EMAIL_AND_IP);
  const codesPerIp = createRateLimit({ database, signingSecret }, CODES_PER_IP);
  const failuresPerEmail = createRateLimit({ database, signingSecret }, FAILURES_PER_EMAIL);

  function buildCodeRecord({ email, purpose, code }) {
    return {
      emailHash: hashEmail(signingSecret, email),
      purpose,
      codeHash: computeKeyedHash(signingSecret, 'code', email, code),
    };
  }

  async function sendCode({ email, purpose, ipAddress }) {
    const network = getClientNetwork(ipAddress);
    await codesPerIp.consumePoint(network);
    await codesPerEmailAndIp.consumePoint([email, network]);

    const code = generateCode();
    try {
      const message = buildCodeMessage({ purpose, code, lifetimeMin: ONE_TIME_CODE_LIFETIME_MIN });
      await mailer.sendMail({ to: email, ...message });
    } catch (error) {
      // Retries during an SMTP outage must not lock the member out once it is over.
      if (error.code === 'mail_unavailable') {
        await codesPerEmailAndIp.refundPoint([email, network]);
        await codesPerIp.refundPoint(network);
      }
      throw error;
    }

    // Stored after sending, so that a failed resend leaves the previous code valid.
    const expiresAt = addMinutes(clock.now(), ONE_TIME_CODE_LIFETIME_MIN);
    await replaceCode(database, buildCodeRecord({ email, purpose, code }), expiresAt);
  }

  /**
   * Consumes the code and runs operation(client) in the same transaction, so a failed operation
   * leaves the code usable. Returns the operation's result, or throws invalid_code.
   */
  async function redeemCode({ email, purpose, code }, operation) {
    // Counted as a failure first, so that parallel guesses cannot overrun the limit.
    await failuresPerEmail.consumePoint(email);

    const codeRecord = buildCodeRecord({ email, purpose, code });
    const redemption = await runInTransaction(database, async (client) => {
      const isMatch = await recordCodeAttempt(client, codeRecord, {
        maxAttemptCount: MAX_ATTEMPT_COUNT,
        now: clock.now(),
      });
      if (!isMatch) {
        // Throwing here would roll back the attempt count.
        return null;
      }
      await deleteCode(client, codeRecord);
      return { result: await operation(client) };
    });
    if (!redemption) {
      throw new ApiError('invalid_code');
    }

    await failuresPerEmail.refundPoint(email);
    return redemption.result;
  }

  return { sendCode, redeemCode };
}
