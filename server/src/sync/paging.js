import { z } from 'zod';

const PAGE_SIZE = 1_000;

/** The range that selects an account's whole history. PostgreSQL reads LIMIT NULL as no limit. */
export const ALL_RECORDS = { afterRevision: '0', limit: null };

/**
 * A common table expression that advances the revision of the account in $1. Its row lock makes
 * the account's writes commit in revision order, so a cursor never passes an uncommitted record.
 * Following the clock keeps new revisions above the phones' cursors after a backup is restored.
 */
export const NEXT_REVISION_SQL = `next_revision AS (
  UPDATE accounts SET revision = greatest(revision + 1, extract(epoch FROM now()) * 1000)
  WHERE id = $1 RETURNING revision
)`;

const pageQuerySchema = z.object({
  cursor: z
    .string()
    .regex(/^\d{0,18}$/, 'must be the cursor of an earlier page')
    .optional(),
});

export function omitRevision(row) {
  const record = { ...row };
  delete record.revision;
  return record;
}

/**
 * Returns the route handler of a paged list.
 * listRows(database, accountId, { afterRevision, limit }) returns rows in revision order, and
 * countRows(database, accountId) counts all of the account's rows.
 */
export function createPageHandler(database, { listRows, countRows }) {
  return async function sendPage(request, response) {
    const { cursor } = pageQuerySchema.parse(request.query);
    const afterRevision = cursor || ALL_RECORDS.afterRevision;
    const range = { afterRevision, limit: PAGE_SIZE + 1 };
    const rows = await listRows(database, request.accountId, range);
    const pageRows = rows.slice(0, PAGE_SIZE);
    response.json({
      items: pageRows.map(omitRevision),
      cursor: pageRows.at(-1)?.revision ?? afterRevision,
      hasMore: rows.length > PAGE_SIZE,
      totalCount: await countRows(database, request.accountId),
    });
  };
}
