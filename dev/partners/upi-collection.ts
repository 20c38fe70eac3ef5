import type {UpiCollectionPartner} from '@server/partners/upi-collection.partner';

import {partnerRecordsCollection, type StandInContext} from './network';

/** A QR stays unpaid until its record is set to `success` in the dev panel or by a test. */
export function createStandInUpiCollection({
  db,
  network,
}: StandInContext): UpiCollectionPartner {
  const fetchRecord = async (reference: string) =>
    (await partnerRecordsCollection(db).doc(reference).get()).data();
  return {
    async registerCollection(request) {
      if (!(await fetchRecord(request.reference)))
        await network.submit(request, 'pending', {});
      return {upiLink: null};
    },

    async findPayment(reference) {
      const record = await fetchRecord(reference);
      return record?.status === 'success'
        ? {utr: record.provider_ref, amountPaise: record.amount_paise}
        : null;
    },
  };
}
