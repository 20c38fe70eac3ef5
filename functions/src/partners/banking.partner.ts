import type {PartnerSteps} from '@contract';

import type {AepsPartner} from './aeps.partner';
import type {CardPartner} from './card.partner';
import type {EnrolmentPartner} from './enrolment.partner';
import type {TransferPartner} from './transfer.partner';

/** The bank or aggregator. A service that it leaves out is unavailable. */
export interface BankingPartner {
  /** Called for each banking transaction, so it should not use the network. */
  getRequiredSteps(agentId: string): Promise<PartnerSteps>;
  /** Required if `agent_enrolment` or `agent_ekyc` is declared. */
  enrolment?: EnrolmentPartner;
  aeps?: AepsPartner;
  transfers?: TransferPartner;
  cards?: CardPartner;
}
