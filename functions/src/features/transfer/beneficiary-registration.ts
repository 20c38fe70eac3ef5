import type {PartnerSteps} from '@contract';
import type {CallContext} from '@server/access/handlers';
import {Refusal} from '@server/core/refusal';
import type {Remitter} from '@server/db/collections';
import {
  beneficiariesCollection,
  type Beneficiary,
} from '@server/db/transfer.collections';
import {requirePartner, runLookup} from '@server/partners/lookup';
import {toPartnerAgent} from '@server/partners/money.partner';

import type {TransferParties} from './parties';

/** Registers an account with the current transfer partner, and returns the fields that record it. */
export async function registerBeneficiary(
  {partners, caller}: CallContext,
  remitter: Remitter,
  {name, account_no, ifsc}: Pick<Beneficiary, 'name' | 'account_no' | 'ifsc'>,
  mobile: string | null,
): Promise<Pick<Beneficiary, 'partner_id' | 'partner_ref'>> {
  const transfers = requirePartner(partners.banking?.transfers);
  const {partnerRef} = await runLookup('transfers.addBeneficiary', () =>
    transfers.addBeneficiary({
      agent: toPartnerAgent(caller),
      remitter: {mobile: remitter.mobile, name: remitter.name},
      beneficiary: {name, accountNo: account_no, ifsc, mobile},
    }),
  );
  return {partner_id: transfers.id, partner_ref: partnerRef};
}

/**
 * `parties`, with a beneficiary that the current partner has registered. Another partner's
 * `partner_ref` must never be sent, because it may name a different account here.
 */
export async function ensureBeneficiaryRegistered(
  context: CallContext,
  steps: PartnerSteps,
  parties: TransferParties,
): Promise<TransferParties> {
  const {remitter, beneficiary} = parties;
  const transfers = requirePartner(context.partners.banking?.transfers);
  if (beneficiary.partner_id === transfers.id) return parties;
  // A beneficiary's mobile is not stored.
  if (steps.beneficiary_mobile) throw new Refusal('beneficiary_not_registered');

  const registration = await registerBeneficiary(
    context,
    remitter,
    beneficiary,
    null,
  );
  await beneficiariesCollection(context.db)
    .doc(beneficiary.id)
    .update(registration);
  return {remitter, beneficiary: {...beneficiary, ...registration}};
}
