import {
  type DocumentData,
  FieldValue,
  type Firestore,
  type Query,
} from 'firebase-admin/firestore';

import {
  type AuditRecord,
  type PayloadField,
  SAVED_ACCOUNT_SERVICES,
  type Transaction,
} from '@contract';
import type {ServerDependencies} from '@server/core/dependencies';
import {bankBalancesCollection} from '@server/db/bank.collections';
import {
  billConfirmationsCollection,
  fetchedBillsCollection,
} from '@server/db/bills.collections';
import {deleteDocuments, updateDocuments} from '@server/db/bulk-writes';
import {certificatesCollection} from '@server/db/certificate.collections';
import {fetchAll} from '@server/db/collection';
import {
  auditCollection,
  transactionsCollection,
  usersCollection,
} from '@server/db/collections';
import {duesCollection} from '@server/db/dues.collections';
import {retailerEarningsCollection} from '@server/db/earnings.collections';
import {panApplicationsCollection} from '@server/db/pan.collections';
import {agentLocationsCollection} from '@server/db/risk.collections';
import {getSavedAccountsRef} from '@server/db/saved-accounts';
import {
  ticketMessagesCollection,
  ticketsCollection,
} from '@server/db/support.collections';
import {remitterGrantsCollection} from '@server/db/transfer.collections';
import {
  payoutAccountsCollection,
  payoutsCollection,
  sweepsCollection,
  topupsCollection,
} from '@server/db/wallet.collections';
import {eraseCounterparty} from '@server/money/journal/counterparty';

import {erasePhotos} from './erase-photos';

const NAME_FIELDS: PayloadField[] = [
  'remitter_name',
  'beneficiary_name',
  'customer_name',
  'applicant_name',
];

function getNameRemovals({payload}: Transaction): DocumentData {
  return Object.fromEntries(
    NAME_FIELDS.filter(field => field in payload).map(field => [
      `payload.${field}`,
      FieldValue.delete(),
    ]),
  );
}

/** The details of `changeMobile` hold the last four digits of both mobiles. */
function getAuditRemovals({action}: AuditRecord): Partial<AuditRecord> {
  return action === 'changeMobile'
    ? {reason: null, details: {}}
    : {reason: null};
}

async function deletePersonalRecords(
  dependencies: ServerDependencies,
  userId: string,
): Promise<void> {
  const {db} = dependencies;
  const ticketsQuery = ticketsCollection(db).where('user_id', '==', userId);
  // Messages go first: a ticket is the only way to find them after an interruption.
  for (const ticket of await fetchAll(ticketsQuery))
    await deleteDocuments(ticketMessagesCollection(db, ticket.id));
  await Promise.all([
    deleteDocuments(ticketsQuery),
    erasePhotos(dependencies, userId),
    deleteDocuments(
      remitterGrantsCollection(db).where('user_id', '==', userId),
    ),
    deleteDocuments(
      billConfirmationsCollection(db).where('user_id', '==', userId),
    ),
    deleteDocuments(fetchedBillsCollection(db).where('user_id', '==', userId)),
    payoutAccountsCollection(db).doc(userId).delete(),
    ...SAVED_ACCOUNT_SERVICES.map(service =>
      getSavedAccountsRef(db, userId, service).delete(),
    ),
    sweepsCollection(db).doc(userId).delete(),
    agentLocationsCollection(db).doc(userId).delete(),
    bankBalancesCollection(db).doc(userId).delete(),
    certificatesCollection(db).doc(userId).delete(),
  ]);
}

/** Free-text reasons are cleared too, because they may name the user. */
async function anonymiseRetainedRecords(
  db: Firestore,
  userId: string,
): Promise<void> {
  const clearFields = <Data>(
    query: Query<Data>,
    userField: keyof Data & string,
    changes: Partial<Data>,
  ) => updateDocuments(query.where(userField, '==', userId), () => changes);
  await Promise.all([
    updateDocuments(
      transactionsCollection(db).where('user_id', '==', userId),
      getNameRemovals,
    ),
    clearFields(panApplicationsCollection(db), 'user_id', {
      applicant_name: '',
      rejection_reason: null,
      next_check_at: null,
    }),
    clearFields(topupsCollection(db), 'user_id', {
      requester: null,
      slip_url: null,
      reason: null,
    }),
    clearFields(topupsCollection(db), 'approver_id', {reason: null}),
    eraseCounterparty(db, userId),
    clearFields(duesCollection(db), 'user_id', {borrower: null}),
    clearFields(duesCollection(db), 'lender_id', {lender: null}),
    clearFields(payoutsCollection(db), 'user_id', {
      bank_name: '',
      ifsc: '',
      account_last4: '',
      reason: null,
    }),
    clearFields(retailerEarningsCollection(db), 'retailer_id', {
      name: '',
      shop_name: '',
    }),
    updateDocuments(
      auditCollection(db).where('user_id', '==', userId),
      getAuditRemovals,
    ),
    // A retailer who registered with the referral code while the account was closing.
    clearFields(usersCollection(db), 'parent_id', {parent_id: null}),
  ]);

  // An admin's reasons are the company's record of changes to other users' money.
  const user = (await usersCollection(db).doc(userId).get()).data();
  if (user?.role === 'distributor')
    await clearFields(auditCollection(db), 'actor_id', {reason: null});
}

/** Removes a closed account's Auth user and personal data. It is safe to repeat. */
export async function erasePersonalData(
  dependencies: ServerDependencies,
  userId: string,
): Promise<void> {
  const {db, auth} = dependencies;
  await auth.deleteUser(userId).catch((error: {code?: string}) => {
    if (error.code !== 'auth/user-not-found') throw error;
  });
  await deletePersonalRecords(dependencies, userId);
  await anonymiseRetainedRecords(db, userId);
}
