import {ALL_TIME_TOTALS_ID, listPartnerIds, listTotalsRows} from '@contract';
import type {ServerDependencies} from '@server/core/dependencies';
import {journalTotalsCollection} from '@server/db/money.collections';
import {listMoneyPartners} from '@server/partners/partners';

/** The configured partners, and removed ones that still have an account in the journal. */
export async function fetchPartnerIds({
  db,
  partners,
}: ServerDependencies): Promise<string[]> {
  const allTime = (
    await journalTotalsCollection(db).doc(ALL_TIME_TOTALS_ID).get()
  ).data();
  const ids = new Set([
    ...listMoneyPartners(partners).map(({id}) => id),
    ...listPartnerIds(listTotalsRows(allTime ? [allTime] : [])),
  ]);
  return [...ids].sort();
}
