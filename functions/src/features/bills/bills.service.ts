import {billConfirmationsCollection} from '@server/db/bills.collections';
import type {ServiceModule} from '@server/money/payments/service-module';
import type {BillsPartner} from '@server/partners/bills.partner';
import {toStatusQuery} from '@server/partners/money.partner';

import {queueConfirmation} from './confirmations';

export const billService: ServiceModule<BillsPartner> = {
  selectPartner: partners => partners.bills,
  query: (_dependencies, partner, transaction, deadline) =>
    partner.queryStatus({
      ...toStatusQuery(transaction, deadline),
      fetchReference: transaction.fetch_reference ?? null,
    }),
  listPreloadRefs: (db, id) => [billConfirmationsCollection(db).doc(id)],
  onSettled: queueConfirmation,
};
