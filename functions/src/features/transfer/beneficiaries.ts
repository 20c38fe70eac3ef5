import type {Firestore} from 'firebase-admin/firestore';

import {type BeneficiarySummary, HOUR_MS, type ParsedInput} from '@contract';
import type {CallContext, Handler} from '@server/access/handlers';
import {computeKeyedHash} from '@server/core/crypto';
import {Refusal} from '@server/core/refusal';
import {commitAtomically} from '@server/db/commit-atomically';
import {
  beneficiariesCollection,
  type Beneficiary,
  nameChecksCollection,
} from '@server/db/transfer.collections';
import {
  assertListedBranch,
  checkAccountName,
  requireBankName,
} from '@server/partners/bank-accounts';
import {requirePartner} from '@server/partners/lookup';
import {fetchStepsIfEnrolled} from '@server/partners/required-steps';

import {registerBeneficiary} from './beneficiary-registration';
import {requireGrantedRemitter} from './remitter-access';
import {fetchBeneficiaries, removeBeneficiary} from './remove-beneficiary';

const MAX_BENEFICIARY_COUNT = 25;

/** The id derives from the account, so adding the same account twice stores it once. */
function getBeneficiaryId(
  {secrets}: CallContext,
  {remitter_id, account_no, ifsc}: ParsedInput<'checkBeneficiaryName'>,
): string {
  return computeKeyedHash(secrets, 'beneficiary-id', [
    remitter_id,
    account_no,
    ifsc,
  ]);
}

function getNameCheckRef({db, caller}: CallContext, beneficiaryId: string) {
  return nameChecksCollection(db).doc(`${caller.id}_${beneficiaryId}`);
}

function summarizeBeneficiary(beneficiary: Beneficiary): BeneficiarySummary {
  const {id, name, account_no, ifsc, bank_name, verified} = beneficiary;
  return {
    id,
    name,
    account_last4: account_no.slice(-4),
    ifsc,
    bank_name,
    verified,
  };
}

/** The remitter's beneficiaries, newest first. */
export async function listBeneficiaries(
  db: Firestore,
  remitterId: string,
): Promise<BeneficiarySummary[]> {
  const beneficiaries = await fetchBeneficiaries(db, remitterId);
  return beneficiaries
    .sort((left, right) => right.created_at - left.created_at)
    .map(summarizeBeneficiary);
}

export const checkBeneficiaryName: Handler<'checkBeneficiaryName'> = async (
  context,
  input,
) => {
  await requireGrantedRemitter(context, input.remitter_id);
  const name = await checkAccountName(context, context.caller, {
    accountNo: input.account_no,
    ifsc: input.ifsc,
  });
  if (name !== null) {
    await getNameCheckRef(context, getBeneficiaryId(context, input)).set({
      name,
      delete_at: new Date(context.clock.now() + HOUR_MS),
    });
  }
  return {account_name: name};
};

/** Enforces the `beneficiary_mobile` step. Returns `null` unless the partner declares it. */
async function resolveDeclaredMobile(
  context: CallContext,
  mobile: string | null | undefined,
): Promise<string | null> {
  const steps = await fetchStepsIfEnrolled(context, 'dmt');
  if (!steps.beneficiary_mobile) return null;
  if (mobile) return mobile;
  throw new Refusal('invalid_input', {
    field: 'mobile',
    code: 'beneficiary_mobile_required',
  });
}

export const addBeneficiary: Handler<'addBeneficiary'> = async (
  context,
  input,
) => {
  const {db, clock, partners} = context;
  const {name, account_no, ifsc} = input;
  const transfers = requirePartner(partners.banking?.transfers);
  const remitter = await requireGrantedRemitter(context, input.remitter_id);
  const bankName = await requireBankName(ifsc);
  const id = getBeneficiaryId(context, input);

  const [beneficiaries, nameCheck] = await Promise.all([
    fetchBeneficiaries(db, remitter.id),
    getNameCheckRef(context, id).get(),
  ]);
  const isVerified = nameCheck.data()?.name === name;
  const existing = beneficiaries.find(beneficiary => beneficiary.id === id);
  // A typed name never replaces one that the bank has verified.
  const verifiedName = existing?.verified && !isVerified ? existing.name : null;
  if (verifiedName !== null && existing?.partner_id === transfers.id)
    return summarizeBeneficiary(existing);
  if (!nameCheck.exists && !existing) await assertListedBranch(ifsc);
  if (!existing && beneficiaries.length >= MAX_BENEFICIARY_COUNT)
    throw new Refusal('beneficiary_limit', {limit: MAX_BENEFICIARY_COUNT});

  const mobile = await resolveDeclaredMobile(context, input.mobile);
  const account = {name: verifiedName ?? name, account_no, ifsc};
  const beneficiary: Beneficiary = {
    id,
    remitter_id: remitter.id,
    ...account,
    ...(await registerBeneficiary(context, remitter, account, mobile)),
    bank_name: bankName,
    verified: isVerified || verifiedName !== null,
    created_at: clock.now(),
  };
  await beneficiariesCollection(db).doc(id).set(beneficiary);
  return summarizeBeneficiary(beneficiary);
};

/** Succeeds if the beneficiary is already deleted, so a retry after a lost reply is safe. */
export const deleteBeneficiary: Handler<'deleteBeneficiary'> = async (
  context,
  {beneficiary_id},
) => {
  const ref = beneficiariesCollection(context.db).doc(beneficiary_id);
  const beneficiary = (await ref.get()).data();
  if (!beneficiary) return;
  await requireGrantedRemitter(context, beneficiary.remitter_id);
  await commitAtomically(context, commit =>
    removeBeneficiary(commit, beneficiary),
  );
};
