import {getNetDebit, istDay} from '@contract';
import {fetchClosingRows} from '@server/money/books/balances';
import {readAtSnapshot} from '@server/money/books/snapshot';
import type {MoneyPartner} from '@server/partners/money.partner';

import type {StandInContext} from './network';
import {definePartnerSwitch} from './switches';

const SHORTFALL_PAISE = 50_000;

const readReportedBalance = definePartnerSwitch('reported_balance', [
  'agrees',
  'short',
  'timeout',
]);

/** The journal's current net debit of `account`. */
export async function fetchAccountBalance(
  {db, clock}: Pick<StandInContext, 'db' | 'clock'>,
  account: string,
): Promise<number> {
  const rows = await readAtSnapshot(db, snapshot =>
    fetchClosingRows(snapshot, istDay(clock.now())),
  );
  return getNetDebit(rows, account);
}

/** A stand-in knows neither its rates nor the company's payments to it, so it reports the journal's balance, as the switch alters it. */
export function addReportedBalance<Partner extends MoneyPartner>(
  {db, clock}: StandInContext,
  partner: Partner,
): Partner {
  return {
    ...partner,
    async fetchBalance() {
      const scripted = await readReportedBalance(db);
      if (scripted === 'timeout') throw new Error('Stand-in balance timeout');
      const booksPaise = await fetchAccountBalance(
        {db, clock},
        `partner:${partner.id}`,
      );
      const shortfallPaise = scripted === 'short' ? SHORTFALL_PAISE : 0;
      return booksPaise - shortfallPaise;
    },
  };
}
