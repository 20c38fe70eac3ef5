import type {
  Coordinates,
  DeviceDetails,
  FailureReason,
  Service,
  Transaction,
  TransactionPayload,
  User,
} from '@contract';

/** The agent on whose behalf a partner is called. */
export interface PartnerAgent extends Pick<
  User,
  'id' | 'name' | 'shop_name' | 'mobile' | 'pan' | 'state'
> {
  /** What `enrolAgent` returned, by the id of each `EnrolmentPartner`. */
  partnerCodes: Record<string, string>;
}

export function toPartnerAgent(user: User): PartnerAgent {
  const {id, name, shop_name, mobile, pan, state, enrolments = {}} = user;
  const partnerCodes = Object.fromEntries(
    Object.entries(enrolments).flatMap(([partnerId, {agent_code}]) =>
      agent_code ? [[partnerId, agent_code]] : [],
    ),
  );
  return {id, name, shop_name, mobile, pan, state, partnerCodes};
}

/** An OTP that a partner issued, with the reference that it gave. Adapters must not store or log `code`. */
export interface PartnerOtp {
  code: string;
  reference: string;
}

export function toPartnerOtp(input: {
  otp: string;
  otp_reference: string;
}): PartnerOtp {
  return {code: input.otp, reference: input.otp_reference};
}

/**
 * Cloud Run keeps a function running after its timeout, when the engine may already have
 * refunded. An adapter must pass `signal` to its HTTP client, and send nothing after `deadlineAt`.
 */
export interface Deadline {
  signal: AbortSignal;
  deadlineAt: number;
}

/** The part of a money request that the engine supplies. */
export interface MoneyRequest extends Deadline {
  /** At most 20 letters and digits. The engine submits each reference once. */
  reference: string;
  agent: PartnerAgent;
  amountPaise: number;
}

/** Where a transfer or card withdrawal was requested. */
export interface RequestOrigin {
  ipAddress: string;
  /** Never `null` if `agent_location` is declared. */
  location: Coordinates | null;
  device: DeviceDetails | null;
}

/** `partner_low_balance` is about the company's own balance at the partner. Only admins are told. */
export type DeclineReason = FailureReason | 'partner_low_balance';

/**
 * A partner's answer. Return `failed` only when the partner states that no money
 * moved. A timeout, a "duplicate reference" or an unmapped status is `pending`,
 * and so is a thrown error.
 */
export type PartnerOutcome =
  | {status: 'success'; providerRef: string; payload?: TransactionPayload}
  | {status: 'pending'; providerRef?: string; payload?: TransactionPayload}
  | {
      status: 'failed' | 'reversed';
      reason: DeclineReason;
      /** The partner's raw code. */
      code?: string;
      providerRef?: string;
    }
  /** A transfer has failed, and the partner holds the money until the remitter gives an OTP. */
  | {status: 'refund_pending'; providerRef: string}
  | {status: 'unknown_reference'};

export interface StatusQuery extends Deadline {
  reference: string;
  providerRef: string | null;
  service: Service | 'payout';
  agentId: string;
  amountPaise: number;
  createdAt: number;
}

export function toStatusQuery(
  transaction: Pick<StatusQuery, 'service'> &
    Pick<
      Transaction,
      'reference' | 'provider_ref' | 'user_id' | 'amount_paise' | 'created_at'
    >,
  deadline: Deadline,
): StatusQuery {
  return {
    ...deadline,
    reference: transaction.reference,
    providerRef: transaction.provider_ref,
    service: transaction.service,
    agentId: transaction.user_id,
    amountPaise: transaction.amount_paise,
    createdAt: transaction.created_at,
  };
}

/** What every partner that moves money provides. */
export interface MoneyPartner {
  /** Names the partner on its transactions and its journal account. It must never change. */
  readonly id: string;
  /** The services that `submit` also takes, of those whose `ServiceModule` has `isOptional`. */
  readonly optionalServices?: readonly Service[];
  /** The current status of a submitted reference. It must have no side effect. */
  queryStatus(query: StatusQuery): Promise<PartnerOutcome>;
  /**
   * The paise that the partner now holds for the company; negative if the company owes it.
   * Of several adapters with one `id`, only one is asked, so it reports their total.
   */
  fetchBalance?(deadline: Deadline): Promise<number>;
}
