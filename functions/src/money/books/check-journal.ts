import type {LedgerEntry} from '@contract';
import {journalCollection} from '@server/db/money.collections';

import {getSignedPaise} from '../journal/day-movements';
import {sumAccountChange} from '../journal/legs';
import {getLedgerEntryId} from '../journal/wallet-ledger';
import type {WalletAudit} from './wallet-audit';

/** Checks that the wallet's legs and ledger rows match and, over the whole history, that they sum to its balance. */
export async function checkJournal(
  {snapshot, wallet, changedSince, startAt, report}: WalletAudit,
  rows: LedgerEntry[],
): Promise<void> {
  const userId = wallet.user_id;
  const entries = await snapshot.getAll(
    journalCollection(snapshot.db)
      .where('user_ids', 'array-contains', userId)
      .where('at', '>=', startAt)
      .orderBy('at'),
  );
  const changesByRowId = new Map(
    rows.map(row => [row.id, getSignedPaise(row)]),
  );

  // A migration's entry stands for rows that were already in the ledger.
  for (const {id, legs} of entries.filter(
    entry => entry.ref_type !== 'migration',
  )) {
    legs.forEach((leg, legIndex) => {
      const legPaise = sumAccountChange([leg], `wallet:${userId}`);
      const rowId = getLedgerEntryId(userId, id, legIndex);
      const rowPaise = changesByRowId.get(rowId) ?? 0;
      changesByRowId.delete(rowId);
      if (legPaise !== rowPaise)
        report('journal', `journal/${id}`, rowPaise, legPaise);
    });
  }

  if (changedSince > 0) {
    // The id of a row from before the journal ends in no leg index.
    const unmatchedRows = rows.filter(
      ({id, at}) =>
        at >= changedSince && changesByRowId.has(id) && /_\d+$/.test(id),
    );
    for (const row of unmatchedRows)
      report('journal', `ledger/${row.id}`, getSignedPaise(row), 0);
    return;
  }
  const journalPaise = sumAccountChange(
    entries.flatMap(entry => entry.legs),
    `wallet:${userId}`,
  );
  const ledgerPaise = rows.at(-1)?.balance_after_paise ?? 0;
  if (journalPaise !== ledgerPaise)
    report('journal', `wallets/${userId}`, ledgerPaise, journalPaise);
}
