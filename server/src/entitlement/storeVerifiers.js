import { createPrivateKey } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { z } from 'zod';

import { CommandError } from '../commands/runCommand.js';
import { createAppleVerifier } from './apple/appleVerifier.js';
import { createGoogleVerifier } from './google/googleVerifier.js';
import { StoreUnavailableError } from './storeErrors.js';

const APPLE_VARIABLES = ['APP_STORE_ISSUER_ID', 'APP_STORE_KEY_ID', 'APP_STORE_KEY_FILE'];
const GOOGLE_VARIABLES = ['GOOGLE_PLAY_KEY_FILE'];

const serviceAccountSchema = z.object({ client_email: z.string(), private_key: z.string() });

function parseServiceAccount(content) {
  const serviceAccount = serviceAccountSchema.parse(JSON.parse(content));
  return {
    clientEmail: serviceAccount.client_email,
    privateKey: createPrivateKey(serviceAccount.private_key),
  };
}

function readKeyFile(environment, variable, parseContent) {
  const path = environment[variable];
  try {
    return parseContent(new TextDecoder().decode(readFileSync(path)));
  } catch (error) {
    // A parser's message can quote the key, so only a file system error is repeated.
    const problem = error.syscall ? error.message : `${path} is not a key file from the store`;
    throw new CommandError(`${variable} is invalid: ${problem}`);
  }
}

function configureAppleVerifier(environment) {
  return createAppleVerifier({
    issuerId: environment.APP_STORE_ISSUER_ID,
    keyId: environment.APP_STORE_KEY_ID,
    privateKey: readKeyFile(environment, 'APP_STORE_KEY_FILE', createPrivateKey),
    rootCertificate: readFileSync(new URL('apple/AppleRootCA-G3.pem', import.meta.url), 'utf8'),
    apiUrls: {
      Production: 'https://api.storekit.apple.com',
      Sandbox: 'https://api.storekit-sandbox.apple.com',
    },
  });
}

function configureGoogleVerifier(environment) {
  return createGoogleVerifier({
    ...readKeyFile(environment, 'GOOGLE_PLAY_KEY_FILE', parseServiceAccount),
    tokenUrl: 'https://oauth2.googleapis.com/token',
    apiUrl: 'https://androidpublisher.googleapis.com',
  });
}

function createUnconfiguredVerifier(variables) {
  async function rejectRequest() {
    throw new StoreUnavailableError(`The store has no credentials: set ${variables.join(', ')}`);
  }
  return { verifyReceipt: rejectRequest, fetchSubscription: rejectRequest };
}

function createVerifier(environment, variables, configureVerifier) {
  const missingVariables = variables.filter((variable) => !environment[variable]);
  if (missingVariables.length === variables.length) {
    return createUnconfiguredVerifier(variables);
  }
  if (missingVariables.length > 0) {
    throw new CommandError(`Store credentials are incomplete: set ${missingVariables.join(', ')}`);
  }
  return configureVerifier(environment);
}

/**
 * Returns each store's StoreVerifier. Its verifyReceipt(receipt, now) and
 * fetchSubscription(subscriptionId, now) resolve to `{ subscriptionId, productId, isActive,
 * expiresAt, replacedSubscriptionId?, needsAcknowledgement? }` or throw an error of storeErrors.js.
 * A verifier that reports needsAcknowledgement also has acknowledgeSubscription(status, now).
 */
export function createStoreVerifiers(environment) {
  return {
    apple: createVerifier(environment, APPLE_VARIABLES, configureAppleVerifier),
    google: createVerifier(environment, GOOGLE_VARIABLES, configureGoogleVerifier),
  };
}
