import type {CallContext} from '@server/access/handlers';
import {Refusal} from '@server/core/refusal';
import type {Remitter} from '@server/db/collections';
import {
  beneficiariesCollection,
  type Beneficiary,
} from '@server/db/transfer.collections';
import type {TransferDetails} from '@server/partners/transfer.partner';

import {requireGrantedRemitter} from './remitter-access';

export interface TransferParties {
  remitter: Remitter;
  beneficiary: Beneficiary;
}

/** The beneficiary and their remitter. Refuses unless the caller's shop has access to them. */
export async function fetchParties(
  context: CallContext,
  beneficiaryId: string,
): Promise<TransferParties> {
  const beneficiary = (
    await beneficiariesCollection(context.db).doc(beneficiaryId).get()
  ).data();
  if (!beneficiary) throw new Refusal('not_found');
  const remitter = await requireGrantedRemitter(
    context,
    beneficiary.remitter_id,
  );
  return {remitter, beneficiary};
}

export function toPartnerParties({
  remitter,
  beneficiary,
}: TransferParties): Pick<TransferDetails, 'remitter' | 'beneficiary'> {
  return {
    remitter: {mobile: remitter.mobile, name: remitter.name},
    beneficiary: {
      name: beneficiary.name,
      accountNo: beneficiary.account_no,
      ifsc: beneficiary.ifsc,
      partnerRef: beneficiary.partner_ref,
    },
  };
}
