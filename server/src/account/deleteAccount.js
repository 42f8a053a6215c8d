import { hashEmail } from '../auth/keyedHash.js';
import { deleteCodesByEmailHash } from '../auth/queries.js';
import { deleteAccountByEmail } from './queries.js';

/**
 * Deletes email's account, its data, its tokens and its unused codes, in client's transaction.
 * Returns false when email has no account.
 */
export async function deleteAccount(client, { email, signingSecret }) {
  await deleteCodesByEmailHash(client, hashEmail(signingSecret, email));
  return deleteAccountByEmail(client, email);
}
