import type {MaskedAccount, User} from '@contract';
import {recordAudit} from '@server/access/audit';
import type {CallContext, Handler} from '@server/access/handlers';
import {consumeOtp, issueOtp, type OtpScope} from '@server/access/otp';
import {Refusal} from '@server/core/refusal';
import {commitAtomically} from '@server/db/commit-atomically';
import {
  type PayoutAccount,
  payoutAccountsCollection,
} from '@server/db/wallet.collections';
import {readWallet, updateWallet} from '@server/money/journal/wallet';
import {
  checkAccountName,
  requireBankName,
} from '@server/partners/bank-accounts';

import {matchHolderName} from './compare-names';

export function maskAccount({
  bank_name,
  ifsc,
  account_no,
}: PayoutAccount): MaskedAccount {
  return {bank_name, ifsc, account_last4: account_no.slice(-4)};
}

function getOtpScope(
  caller: User,
  {
    account_no,
    ifsc,
    holder_name,
  }: Pick<PayoutAccount, 'account_no' | 'ifsc' | 'holder_name'>,
): OtpScope {
  return {
    purpose: 'payout_account',
    mobile: caller.mobile,
    binding: [caller.id, account_no, ifsc, holder_name],
  };
}

/** A name check costs money, so a user without approved KYC needs a balance to withdraw. */
async function assertMayAddAccount(context: CallContext): Promise<void> {
  const {caller} = context;
  if (caller.kyc_status === 'approved') return;
  const wallet = await commitAtomically(context, commit =>
    readWallet(commit, caller.id),
  );
  if (wallet.balance_paise === 0) throw new Refusal('kyc_required');
}

export const getPayoutAccount: Handler<'getPayoutAccount'> = async ({
  db,
  caller,
}) => {
  const account = (
    await payoutAccountsCollection(db).doc(caller.id).get()
  ).data();
  return {account: account ? maskAccount(account) : null};
};

export const verifyPayoutAccount: Handler<'verifyPayoutAccount'> = async (
  context,
  {account_no, ifsc},
) => {
  const {caller} = context;
  await assertMayAddAccount(context);
  const holder_name = await checkAccountName(context, caller, {
    accountNo: account_no,
    ifsc,
  });
  if (!holder_name) throw new Refusal('payout_account_unverifiable');
  if (matchHolderName(holder_name, caller) === 'different')
    throw new Refusal('payout_account_not_own', {field: 'account_no'});

  await issueOtp(
    context,
    getOtpScope(caller, {account_no, ifsc, holder_name}),
    caller.id,
  );
  return {holder_name, bank_name: requireBankName(ifsc)};
};

export const savePayoutAccount: Handler<'savePayoutAccount'> = async (
  context,
  {otp, ...account},
) => {
  const {db, caller} = context;
  const ref = payoutAccountsCollection(db).doc(caller.id);
  const saved = (await ref.get()).data();
  // A retry after a lost reply finds its OTP already consumed.
  if (saved?.account_no === account.account_no && saved.ifsc === account.ifsc)
    return;

  await consumeOtp(context, getOtpScope(caller, account), otp);
  await commitAtomically(context, async commit => {
    const wallet = await readWallet(commit, caller.id);
    if (wallet.closure !== null) throw new Refusal('account_closing');
    // The wallet's precondition keeps this write from racing account deletion.
    updateWallet(commit, wallet, {});
    await commit.preload(ref);
    commit.set(ref, {
      ...account,
      user_id: caller.id,
      bank_name: requireBankName(account.ifsc),
    });
    recordAudit(commit, {
      actor_id: caller.id,
      action: 'savePayoutAccount',
      user_id: caller.id,
    });
  });
};
