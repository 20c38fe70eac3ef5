import {FieldPath, type Firestore, type Query} from 'firebase-admin/firestore';

import {
  DAY_MS,
  getIstDayStart,
  getLabels,
  MAX_STATEMENT_ROWS,
  splitSearchWords,
  type StatementRequest,
  type Transaction,
  type User,
} from '@contract';
import {assertManages} from '@server/access/authorize';
import type {CallContext, Handler} from '@server/access/handlers';
import {Refusal} from '@server/core/refusal';
import {countDocuments, fetchAll, fetchExisting} from '@server/db/collection';
import {transactionsCollection, usersCollection} from '@server/db/collections';
import {renderStatementCsv} from '@server/documents/statement-csv';
import {renderStatementPdf} from '@server/documents/statement-pdf';
import {sumTransactions} from '@server/documents/statement-sums';

/** About 200 KB per reply, so that a retry on a weak signal repeats little. */
const CSV_CHUNK_ROW_COUNT = 1000;
const MAX_FILE_NAME_SHOP_LENGTH = 40;

/** The caller or their retailer. An admin may name any user, because a deleted account's records are kept. */
async function fetchStatementOwner(
  {db, caller}: CallContext,
  {user_id}: StatementRequest,
): Promise<User> {
  if (!user_id || user_id === caller.id) return caller;
  const owner = await fetchExisting(usersCollection(db).doc(user_id));
  if (caller.role !== 'admin') assertManages(caller, owner);
  return owner;
}

/** Newest first, so a transaction that is made during an export does not enter it. */
function queryTransactions(
  db: Firestore,
  ownerId: string,
  {from_day, to_day, service}: StatementRequest,
): Query<Transaction> {
  const query = transactionsCollection(db)
    .where('user_id', '==', ownerId)
    .where('created_at', '>=', getIstDayStart(from_day))
    .where('created_at', '<', getIstDayStart(to_day) + DAY_MS)
    .orderBy('created_at', 'desc')
    .orderBy(FieldPath.documentId(), 'desc');
  return service ? query.where('service', '==', service) : query;
}

/** Counts index entries, so a refusal reads no transaction. */
async function assertRowLimit(
  query: Query<Transaction>,
  maxRowCount: number,
): Promise<void> {
  const rowCount = await countDocuments(query.limit(maxRowCount + 1));
  if (rowCount > maxRowCount)
    throw new Refusal('statement_too_long', {max_rows: maxRowCount});
}

function getShopName(owner: User, {language}: StatementRequest): string {
  return owner.shop_name || getLabels(language).statement.deletedAccount;
}

/** A request that names a user gets that shop's first words in its file name, which tells apart a manager's downloads. */
function buildFileName(
  {shop_name}: User,
  {user_id, service, from_day, to_day}: StatementRequest,
): string {
  const shopWords = user_id
    ? splitSearchWords(shop_name.slice(0, MAX_FILE_NAME_SHOP_LENGTH))
    : [];
  return ['statement', ...shopWords, service, from_day, 'to', to_day]
    .filter(Boolean)
    .join('-');
}

/**
 * Stateless, so any chunk can be retried. The cursor carries the running sums,
 * so the totals row equals the exported rows even if a status changes meanwhile.
 */
export const getStatementCsvChunk: Handler<'getStatementCsvChunk'> = async (
  context,
  {cursor, ...request},
) => {
  const owner = await fetchStatementOwner(context, request);
  const query = queryTransactions(context.db, owner.id, request);
  if (!cursor) await assertRowLimit(query, MAX_STATEMENT_ROWS.CSV);

  const remainingQuery = cursor
    ? query.startAfter(cursor.created_at, cursor.transaction_id)
    : query;
  const transactions = await fetchAll(
    remainingQuery.limit(CSV_CHUNK_ROW_COUNT),
  );
  const sums = sumTransactions(transactions, cursor?.sums);
  const lastOfFullChunk = transactions[CSV_CHUNK_ROW_COUNT - 1];
  const csv = await renderStatementCsv(transactions, {
    shopName: getShopName(owner, request),
    language: request.language,
    isFirstChunk: !cursor,
    finalSums: lastOfFullChunk ? null : sums,
  });
  return {
    file: {
      name: `${buildFileName(owner, request)}.csv`,
      mime_type: 'text/csv',
      base64: Buffer.from(csv).toString('base64'),
    },
    row_count: transactions.length,
    next_cursor: lastOfFullChunk
      ? {
          created_at: lastOfFullChunk.created_at,
          transaction_id: lastOfFullChunk.id,
          sums,
        }
      : null,
  };
};

export const getStatementPdf: Handler<'getStatementPdf'> = async (
  context,
  request,
) => {
  const {db, clock, fontDirectory} = context;
  const owner = await fetchStatementOwner(context, request);
  const query = queryTransactions(db, owner.id, request);
  await assertRowLimit(query, MAX_STATEMENT_ROWS.PDF);
  return renderStatementPdf(
    {
      shopName: getShopName(owner, request),
      request,
      transactions: await fetchAll(query),
      generatedAt: clock.now(),
    },
    {fontDirectory, fileName: buildFileName(owner, request)},
  );
};
