import {
  type Dues,
  getDuesChangePaise,
  getLoanEntryId,
  type TopupRequest,
} from '@contract';
import {
  duesCollection,
  duesEntriesCollection,
} from '@server/db/dues.collections';
import {topupsCollection} from '@server/db/wallet.collections';

import type {WalletAudit} from './wallet-audit';

/** Recounts `dues` from its newest `entryCount` entries and the one before them. */
async function checkBalance(
  {snapshot, changedSince, report}: WalletAudit,
  dues: Dues,
  entryCount: number,
): Promise<void> {
  const previousSeq = changedSince === 0 ? 0 : dues.last_seq - entryCount;
  const entries = await snapshot.getAll(
    duesEntriesCollection(snapshot.db)
      .where('lender_id', '==', dues.lender_id)
      .where('user_id', '==', dues.user_id)
      .where('seq', '>=', previousSeq)
      .orderBy('seq', 'desc'),
  );
  const expectedPaise = entries
    .map(entry =>
      entry.seq === previousSeq
        ? entry.due_after_paise
        : getDuesChangePaise(entry),
    )
    .reduce((sum, amountPaise) => sum + amountPaise, 0);
  if (dues.due_paise !== expectedPaise)
    report('dues', `dues/${dues.id}`, expectedPaise, dues.due_paise);
}

async function checkLoan(
  {snapshot, report}: WalletAudit,
  topup: TopupRequest,
): Promise<void> {
  const entry = await snapshot.get(
    duesEntriesCollection(snapshot.db).doc(getLoanEntryId(topup.id)),
  );
  const lentPaise = entry?.amount_paise ?? 0;
  if (lentPaise !== topup.amount_paise)
    report('dues', `topups/${topup.id}`, topup.amount_paise, lentPaise);
}

async function checkLentTotal({
  snapshot,
  wallet,
  report,
}: WalletAudit): Promise<void> {
  const {user_id, lent_paise = 0} = wallet;
  const lentDues = await snapshot.getAll(
    duesCollection(snapshot.db).where('lender_id', '==', user_id),
  );
  const expectedPaise = lentDues.reduce((sum, dues) => sum + dues.due_paise, 0);
  if (lent_paise !== expectedPaise)
    report('dues', `wallets/${user_id}`, expectedPaise, lent_paise);
}

/** Checks what the wallet's owner owes other agents, and what they owe the owner. */
export async function checkDues(audit: WalletAudit): Promise<void> {
  const {snapshot, wallet, startAt} = audit;
  const {db} = snapshot;
  const [owedDues, ownEntries, ownTopups] = await Promise.all([
    snapshot.getAll(duesCollection(db).where('user_id', '==', wallet.user_id)),
    snapshot.getAll(
      duesEntriesCollection(db)
        .where('user_id', '==', wallet.user_id)
        .where('at', '>=', startAt)
        .orderBy('at', 'desc'),
    ),
    snapshot.getAll(
      topupsCollection(db)
        .where('user_id', '==', wallet.user_id)
        .where('decided_at', '>=', startAt)
        .orderBy('decided_at', 'desc'),
    ),
    checkLentTotal(audit),
  ]);
  for (const dues of owedDues) {
    const entries = ownEntries.filter(
      ({lender_id}) => lender_id === dues.lender_id,
    );
    await checkBalance(audit, dues, entries.length);
  }
  for (const topup of ownTopups) {
    if (topup.terms === 'credit' && topup.status === 'approved')
      await checkLoan(audit, topup);
  }
}
