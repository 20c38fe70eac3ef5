import type {PartnerSteps} from '@contract';
import type {CallContext} from '@server/access/handlers';

import {ensureBeneficiaryRegistered} from './beneficiary-registration';
import type {TransferParties} from './parties';
import {assertPartnerAllowsTransfer} from './remitter-ekyc';

/** Refuses unless the partner lets the remitter send `amountPaise`. Returns `parties` with the beneficiary registered there. */
export async function prepareParties(
  context: CallContext,
  steps: PartnerSteps,
  parties: TransferParties,
  amountPaise: number,
): Promise<TransferParties> {
  await assertPartnerAllowsTransfer(
    context,
    steps,
    parties.remitter,
    amountPaise,
  );
  return ensureBeneficiaryRegistered(context, steps, parties);
}
