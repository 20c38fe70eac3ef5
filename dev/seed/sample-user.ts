import {randomInt, randomUUID} from 'node:crypto';

import {
  type AgentDetails,
  type CallInput,
  type CallName,
  type CallResult,
  createKycApproval,
  type KycStatus,
  type Role,
  SECOND_MS,
} from '@contract';
import {createAccount} from '@server/access/accounts';
import type {CallerClaims} from '@server/access/authorize';
import {computePinHash} from '@server/access/pin';
import {generateCode} from '@server/core/crypto';
import type {ServerDependencies} from '@server/core/dependencies';
import {usersCollection} from '@server/db/collections';
import {invokeCall} from '@server/invoke-call';
import {postOpeningBalance} from '@server/money/journal/opening-balance';

import {DEV_HOST} from '../environment';

export interface SampleUserOptions extends Partial<AgentDetails> {
  role?: Role;
  kycStatus?: KycStatus;
  parentId?: string;
  referralCode?: string;
  balancePaise?: number;
  password?: string;
  pin?: string;
}

export interface SampleUser extends AgentDetails {
  id: string;
  password: string;
  pin: string;
  referralCode: string | null;
  /** The claims of the PIN-verified session that `call` uses. */
  claims: CallerClaims;
  /** Invokes a callable in this process, as this user. */
  call<Name extends CallName>(
    name: Name,
    data: CallInput<Name>,
  ): Promise<CallResult<Name>>;
}

/** A random personal PAN, because one PAN is approved on only one account. */
export function generateSamplePan(): string {
  const generateLetters = (length: number) =>
    generateCode(length, 'ABCDEFGHIJKLMNOPQRSTUVWXYZ');
  return `${generateLetters(3)}PS${randomInt(1000, 10_000)}${generateLetters(1)}`;
}

/** Creates a ready account for the seed, tests and benchmarks: by default an approved retailer. */
export async function createSampleUser(
  dependencies: ServerDependencies,
  options: SampleUserOptions = {},
): Promise<SampleUser> {
  const {
    role = 'retailer',
    kycStatus = 'approved',
    parentId = null,
    referralCode = role === 'distributor' ? generateCode(8) : null,
    balancePaise = 0,
    password = randomUUID(),
    pin = '2580',
    ...givenDetails
  } = options;
  const details: AgentDetails = {
    name: 'Sample Agent',
    shop_name: 'Sample Seva Kendra',
    mobile: String(randomInt(6_000_000_000, 8_000_000_000)),
    email: 'sample@example.com',
    pan: generateSamplePan(),
    state: 'MH',
    ...givenDetails,
  };
  const isApproved = kycStatus === 'approved';
  const pinHash = await computePinHash(dependencies, pin);

  const {id} = await createAccount(dependencies, {
    details,
    role,
    parentId,
    password,
    async onCreate(commit, user) {
      commit.update(usersCollection(commit.db).doc(user.id), {
        kyc_status: kycStatus,
        kyc_approval: isApproved ? createKycApproval(user, commit.now) : null,
        mobile_verified_at: isApproved ? commit.now : null,
        pin_hash: pinHash,
        referral_code: referralCode,
      });
      await postOpeningBalance(commit, user.id, balancePaise);
    },
  });

  const claims = {
    uid: id,
    auth_time: Math.floor(dependencies.clock.now() / SECOND_MS),
    pin_epoch: 0,
    admin: role === 'admin',
  };
  return {
    ...details,
    id,
    password,
    pin,
    referralCode,
    claims,
    call: (name, data) =>
      invokeCall(dependencies, name, {claims, ipAddress: DEV_HOST, data}),
  };
}
