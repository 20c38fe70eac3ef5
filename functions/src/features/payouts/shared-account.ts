import {formatMaskedNumber} from '@contract';
import {raiseRiskAlert} from '@server/access/risk-alerts';
import {fetchAll} from '@server/db/collection';
import type {Commit} from '@server/db/commit';
import {
  payoutAccountsCollection,
  type PayoutDestination,
} from '@server/db/wallet.collections';

const MAX_ACCOUNT_NUMBER_LENGTH = 18;
const BANK_CODE_LENGTH = 4;

/** Banks accept an account number with any number of leading zeros. */
function listZeroPaddings(accountNo: string): string[] {
  const digits = accountNo.replace(/^0+/, '');
  const length = MAX_ACCOUNT_NUMBER_LENGTH - digits.length + 1;
  return Array.from({length}, (_, zeroCount) => '0'.repeat(zeroCount) + digits);
}

/** Raises a risk alert if another agent has saved the same account, under any branch of its bank. */
export async function reportSharedAccount(
  commit: Commit,
  {
    user_id,
    account_no,
    ifsc,
  }: Pick<PayoutDestination, 'user_id' | 'account_no' | 'ifsc'>,
): Promise<void> {
  const matches = await fetchAll(
    payoutAccountsCollection(commit.db).where(
      'account_no',
      'in',
      listZeroPaddings(account_no),
    ),
  );
  const matchingUserIds = matches
    .filter(match => match.ifsc.startsWith(ifsc.slice(0, BANK_CODE_LENGTH)))
    .map(match => match.user_id);
  const userIds = [...new Set([user_id, ...matchingUserIds])].sort();
  if (userIds.length === 1) return;

  const last4 = account_no.slice(-4);
  await raiseRiskAlert(commit, {
    kind: 'shared_payout_account',
    subject: `${userIds[0]}_${last4}`,
    user_ids: userIds,
    facts: {account: `${formatMaskedNumber(last4)}, ${ifsc}`},
  });
}
