import type {LedgerEntry} from '@contract';
import {ledgerCollection} from '@server/db/money.collections';

import {getSignedPaise} from '../journal/day-movements';
import type {WalletAudit} from './wallet-audit';

/** Checks `seq`, the running balance, and the wallet's balance and debt. Returns the rows from `startAt`. */
export async function checkLedger({
  snapshot,
  wallet,
  startAt,
  report,
}: WalletAudit): Promise<LedgerEntry[]> {
  const ownRows = ledgerCollection(snapshot.db).where(
    'user_id',
    '==',
    wallet.user_id,
  );
  const [rowBefore, rows, debtRows] = await Promise.all([
    snapshot.getFirst(
      ownRows
        .where('at', '<', startAt)
        .orderBy('at', 'desc')
        .orderBy('seq', 'desc'),
    ),
    snapshot.getAll(
      ownRows.where('at', '>=', startAt).orderBy('at').orderBy('seq'),
    ),
    snapshot.getAll(ownRows.where('reason', 'in', ['debt', 'recovery'])),
  ]);

  let previous = rowBefore ?? {seq: 0, balance_after_paise: 0};
  for (const row of rows) {
    const expectedPaise = previous.balance_after_paise + getSignedPaise(row);
    if (
      row.seq !== previous.seq + 1 ||
      row.balance_after_paise !== expectedPaise ||
      expectedPaise < 0
    )
      report(
        'ledger_chain',
        `ledger/${row.id}`,
        expectedPaise,
        row.balance_after_paise,
      );
    previous = row;
  }

  const walletPath = `wallets/${wallet.user_id}`;
  if (
    wallet.last_seq !== previous.seq ||
    wallet.balance_paise !== previous.balance_after_paise
  )
    report(
      'wallet_balance',
      walletPath,
      previous.balance_after_paise,
      wallet.balance_paise,
    );
  const debtPaise = debtRows.reduce((sum, row) => sum + getSignedPaise(row), 0);
  if (wallet.debt_paise !== debtPaise)
    report('wallet_debt', walletPath, debtPaise, wallet.debt_paise);
  return rows;
}
