import type {CallContext} from '@server/access/handlers';
import {Refusal} from '@server/core/refusal';
import type {Remitter} from '@server/db/collections';
import {
  beneficiariesCollection,
  type Beneficiary,
} from '@server/db/transfer.collections';
import {assertBankNotMerged} from '@server/partners/bank-accounts';
import type {TransferDetails} from '@server/partners/transfer.partner';

import {
  fetchRemitter,
  type RemitterAccess,
  requireGrant,
} from './remitter-access';

export interface TransferParties {
  remitter: Remitter;
  beneficiary: Beneficiary;
}

/** `null` if the beneficiary does not exist or is hidden. */
export type PartyRecords = {
  beneficiary: Beneficiary;
  access: RemitterAccess;
} | null;

export async function fetchPartyRecords(
  context: CallContext,
  beneficiaryId: string,
): Promise<PartyRecords> {
  const beneficiary = (
    await beneficiariesCollection(context.db).doc(beneficiaryId).get()
  ).data();
  if (!beneficiary || beneficiary.is_hidden) return null;
  return {
    beneficiary,
    access: await fetchRemitter(context, beneficiary.remitter_id),
  };
}

/** The beneficiary and their remitter. Refuses unless the caller's shop has access to them, or if the saved IFSC's bank has merged. */
export function requireParties(records: PartyRecords): TransferParties {
  if (!records) throw new Refusal('not_found');
  const {access, beneficiary} = records;
  const remitter = requireGrant(access);
  assertBankNotMerged(beneficiary.ifsc);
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
