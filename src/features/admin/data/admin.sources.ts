import type {ListSource} from '@api/sources';
import type {PagedSource} from '@api/usePagedList';
import type {AuditRecord, Transaction, UserProfile, Wallet} from '@contract';

export const REVIEW_QUEUE_SOURCE: PagedSource<Transaction> = {
  path: 'transactions',
  where: [['in_review', '==', true]],
  orderBy: ['created_at', 'asc'],
};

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

export function getUserByReferralCodeSource(
  referralCode: string,
): ListSource<UserProfile> {
  return {
    path: 'users',
    where: [['referral_code', '==', referralCode]],
    limit: 1,
  };
}

export const SHARED_PANS_SOURCE: ListSource<UserProfile> = {
  path: 'users',
  where: [
    ['has_shared_pan', '==', true],
    ['kyc_status', '==', 'approved'],
  ],
};
