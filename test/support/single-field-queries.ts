/**
 * The fields of each query that Firestore serves from its automatic single-field
 * indexes: a query on one field, or with equality filters only. The emulator
 * reports none of the first kind, and asks for a needless composite index for the second.
 */
export const SINGLE_FIELD_QUERIES = {
  audit: [['at'], ['user_id'], ['actor_id'], ['action']],
  beneficiaries: [['remitter_id']],
  billConfirmations: [['next_check_at'], ['user_id']],
  booksChecks: [['started_at'], ['is_finished']],
  coupons: [['created_at'], ['assigned_to', 'code']],
  deletions: [['stage']],
  earnings: [['balance_paise']],
  earningsTotals: [['user_id']],
  dues: [['lender_id'], ['user_id']],
  fetchedBills: [['user_id']],
  journal: [['is_counted'], ['sale.distributor_id', 'is_counted']],
  ledger: [['party_id'], ['user_id', 'reason']],
  messages: [['seq']],
  panApplications: [['next_check_at']],
  payouts: [['status'], ['user_id', 'status']],
  photos: [['user_id'], ['viewer_ids', 'purpose']],
  remitterGrants: [['user_id'], ['remitter_id']],
  remitters: [['mobile']],
  retailerEarnings: [['retailer_id'], ['user_id', 'period']],
  slabs: [['service'], ['min_paise']],
  tickets: [['user_id'], ['status']],
  topups: [['user_id'], ['next_check_at'], ['approver_id', 'status']],
  transactions: [
    ['allowance.remitter_id', 'allowance.month'],
    ['allowance.remitter_id', 'customer_ref'],
    ['user_id'],
    ['user_id', 'status'],
    ['user_id', 'in_review'],
    ['user_id', 'id'],
  ],
  users: [
    ['created_at'],
    ['mobile'],
    ['parent_id'],
    ['referral_code'],
    ['role', 'status'],
  ],
  wallets: [['debt_paise']],
};
