import assert from 'node:assert/strict';

import {HOUR_MS} from '@contract';
import {generateDigits} from '@dev/partners/network';
import {
  addPayoutAccount,
  buildConfirmation,
  buildDepositInput,
  requestSamplePayout,
} from '@dev/seed/wallet.seed';
import {commitAtomically} from '@server/db/commit-atomically';
import {createLeg} from '@server/money/journal/legs';
import {postJournal} from '@server/money/journal/post-journal';

import {askPartner, decideReview} from '../back-office';
import {sendRequest} from '../run-operation';
import {SERVICE_OPERATIONS} from '../service-operations';
import {prepareDeposit, preparePayout} from '../wallet-operations';

/** `#` stands for the 12 digits. */
const UTR_SPELLINGS = [
  'UPI/CR/#',
  'IMPS/P2A/#',
  'UPI/#/Payment',
  '#/SBI',
  'Txn ID #',
  'UTR Number #',
  'UPI transaction ID #',
  'UTR#',
  '0000#',
];

function buildCompanyDeposit(amountPaise) {
  return {...buildDepositInput(amountPaise), payee: 'company'};
}

/** A new agent pays out a withdrawal that the partner then reverses. A deposit repays part or all of the debt. */
export async function correctBeyondWallet({world, random}) {
  const agent = await world.createUser();
  await addPayoutAccount(world.db, agent);
  const context = {world, agent, random};
  const withdrawal = await SERVICE_OPERATIONS.aeps_cw.prepare(context);
  const {amountPaise} = withdrawal.order;
  const {transaction} = await withdrawal.invoke();
  await sendRequest(preparePayout(context, amountPaise, 'paid'));

  world.network.setStatus(transaction.reference, 'reversed');
  await decideReview(world, await askPartner(world, transaction), false);

  const {debt_paise} = await world.readDocument(`wallets/${agent.id}`);
  assert.equal(debt_paise, amountPaise);
  const refusal = {reason: 'debt_outstanding'};
  await assert.rejects(requestSamplePayout(agent, amountPaise), refusal);
  await assert.rejects(
    agent.call('deleteAccount', buildConfirmation(agent)),
    refusal,
  );

  const deposit = buildCompanyDeposit(random.getInteger(100, 4000) * 100);
  await sendRequest(prepareDeposit(context, deposit, 'approved'));
}

export async function claimDepositAgain(context) {
  const utr = generateDigits(12);
  const buildClaim = spelling => ({
    ...buildCompanyDeposit(500_000),
    utr: spelling.replace('#', utr),
  });
  await sendRequest(prepareDeposit(context, buildClaim('#'), 'approved'));

  for (const claim of UTR_SPELLINGS.map(buildClaim)) {
    await assert.rejects(
      context.agent.call('requestTopup', claim),
      {reason: 'utr_used'},
      `utr "${claim.utr}" must be refused as utr_used`,
    );
  }
}

/** No call posts twice, so this uses the journal directly, as a defective handler would. */
export async function postTwiceInOneCommit({world, agent}) {
  const posting = {
    refType: 'adjustment',
    refId: 'repeated',
    legs: [
      createLeg(
        'expense:adjustments',
        `wallet:${agent.id}`,
        10_000,
        'adjustment',
      ),
    ],
  };
  await assert.rejects(
    commitAtomically(world.dependencies, async commit => {
      await postJournal(commit, posting);
      await postJournal(commit, posting);
    }),
    /created twice/,
  );
}

/** A balance is edited outside the journal. Every books check must report it until it is repaired. */
export async function editIdleWallet({world, random}) {
  const balancePaise = 100_000;
  const {id} = await world.createUser({balancePaise});
  const setBalance = balance_paise =>
    world.db.doc(`wallets/${id}`).update({balance_paise});
  async function findViolation(scope) {
    const {violations} = await world.admins[0].call('checkBooks', {scope});
    return violations.find(({user_id}) => user_id === id);
  }
  world.advanceTime(HOUR_MS);

  const editedPaise = balancePaise + random.getInteger(1, 50_000);
  await setBalance(editedPaise);
  const violations = [
    await findViolation('all'),
    await findViolation('changes'),
  ];
  await setBalance(balancePaise);

  for (const violation of violations) {
    assert.equal(violation?.actual_paise, editedPaise);
    assert.equal(violation.expected_paise, balancePaise);
  }
  assert.equal(await findViolation('changes'), undefined);
}
