import type {Coordinates, PersonalDetails} from '@contract';

import type {FingerprintProof} from './aeps.partner';
import type {PartnerAgent, PartnerOtp} from './money.partner';

interface AgentEkycRequest {
  agent: PartnerAgent;
  aadhaar: string;
  location: Coordinates;
}

/** An agent's one-time steps at the banking partner. Adapters must not store or log a request. */
export interface EnrolmentPartner {
  /** The key of the agent's code in `agent.partnerCodes`. With a new one, every agent enrols again. */
  readonly id: string;
  /** For `agent_enrolment`. An agent whom the partner already knows keeps their code; `null` means rejected. */
  enrolAgent(request: {
    agent: PartnerAgent;
    email: string;
    details: PersonalDetails;
  }): Promise<{agentCode: string | null}>;
  /** The first call of `agent_ekyc`. `null` means that the bank has not activated the agent yet. */
  sendEkycOtp(
    request: AgentEkycRequest,
  ): Promise<{otpReference: string | null}>;
  /** `null` means a wrong or expired OTP. */
  verifyEkycOtp(
    request: AgentEkycRequest & {otp: PartnerOtp},
  ): Promise<{ekycReference: string | null}>;
  completeEkyc(
    request: FingerprintProof & {
      agent: PartnerAgent;
      bankId: string;
      ekycReference: string;
    },
  ): Promise<{isVerified: boolean}>;
}
