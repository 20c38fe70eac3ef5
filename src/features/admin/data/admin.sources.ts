import type {ListSource} from '@api/sources';
import type {PagedSource} from '@api/usePagedList';
import {
  type AuditRecord,
  normalizeCode,
  normalizeTyped,
  type Transaction,
  type Wallet,
} from '@contract';

/** Different partners may issue the same reference. */
const MAX_REFERENCE_MATCH_COUNT = 10;

export const REVIEW_QUEUE_SOURCE: PagedSource<Transaction> = {
  path: 'transactions',
  where: [['in_review', '==', true]],
  orderBy: ['created_at', 'asc'],
};

/** Matches `text` as typed and as a code, because a partner's reference may have lower case or dashes. */
export function getReferenceMatchesSource(
  field: 'reference' | 'provider_ref',
  text: string,
): ListSource<Transaction> {
  return {
    path: 'transactions',
    where: [
      [field, 'in', [...new Set([normalizeTyped(text), normalizeCode(text)])]],
    ],
    limit: MAX_REFERENCE_MATCH_COUNT,
  };
}

/** The audit log, newest first. With `userId`, only the actions that affected that user. */
export function getAuditSource(userId?: string): PagedSource<AuditRecord> {
  return {
    path: 'audit',
    where: userId ? [['user_id', '==', userId]] : [],
    orderBy: ['at', 'desc'],
  };
}

export const DEBTS_SOURCE: ListSource<Wallet> = {
  path: 'wallets',
  where: [['debt_paise', '!=', 0]],
  orderBy: ['debt_paise', 'desc'],
};
