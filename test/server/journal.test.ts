import {DAY_MS} from '@contract';
import {buildWithdrawalInput} from '@dev/seed/aeps.seed';
import {commitAtomically} from '@server/db/commit-atomically';
import {createLeg} from '@server/money/journal/legs';
import {postJournal} from '@server/money/journal/post-journal';
import {callSimultaneously, setUpTestServer} from '@test/support/test-server';

const server = setUpTestServer();
let agent;

beforeEach(async () => {
  await server.seedSlabs();
  agent = await server.createUser();
});

function postOpening(commit) {
  return postJournal(commit, {
    refType: 'opening',
    refId: agent.id,
    legs: [
      createLeg('company:opening', `wallet:${agent.id}`, 500, 'adjustment'),
    ],
  });
}

test('the same posting twice in one commit throws, and moves nothing', async () => {
  const doublePosting = commitAtomically(server.dependencies, async commit => {
    await postOpening(commit);
    await postOpening(commit);
  });
  await expect(doublePosting).rejects.toThrow('created twice');
  expect(await server.readBalance(agent)).toBe(0);
});

test('the same posting in a later commit throws with its cause', async () => {
  await commitAtomically(server.dependencies, postOpening);
  await expect(
    commitAtomically(server.dependencies, postOpening),
  ).rejects.toMatchObject({cause: {code: 6}});
  expect(await server.readBalance(agent)).toBe(500);
});

test("a withdrawal names the other side of its amount, commission and partner's rate", async () => {
  const {transaction} = await agent.call('aepsTxn', buildWithdrawalInput());
  const {legs} = await server.readDocument(
    `journal/transaction_${transaction.id}_1`,
  );
  expect(legs).toEqual([
    {
      debit_account: 'partner:sample-bank',
      credit_account: `wallet:${agent.id}`,
      amount_paise: 100_000,
    },
    {
      debit_account: 'expense:commission',
      credit_account: `wallet:${agent.id}`,
      amount_paise: 400,
    },
    {
      debit_account: 'partner:sample-bank',
      credit_account: 'income:partner_rates',
      amount_paise: 480,
    },
  ]);
});

describe('the totals', () => {
  const readWalletCredits = async period =>
    (await server.readDocument(`journalTotals/${period}`)).causes.aeps_cw.wallet
      .credit_paise;

  beforeEach(() => agent.call('aepsTxn', buildWithdrawalInput()));

  test('count an entry once under overlapping runs', async () => {
    await callSimultaneously(3, () => server.runJob('sumJournal'));
    expect(await readWalletCredits('all')).toBe(100_400);
  });

  test('count an entry on the day that it was posted', async () => {
    server.clock.advance(DAY_MS);
    await agent.call('aepsTxn', buildWithdrawalInput());
    await server.runJob('sumJournal');
    expect(
      await Promise.all(
        ['2027-03-10', '2027-03-11', 'all'].map(readWalletCredits),
      ),
    ).toEqual([100_400, 100_400, 200_800]);
  });
});
