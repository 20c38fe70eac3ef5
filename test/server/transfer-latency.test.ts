import {WriteBatch} from 'firebase-admin/firestore';

import {buildTransferInput} from '@dev/seed/transfer.seed';
import {KeyedQueue} from '@server/core/keyed-queue';
import {createTransferShop} from '@test/e2e/flows/transfer';
import {createServerHelpers} from '@test/support/server-helpers';
import {
  callSimultaneously,
  getRefusal,
  setUpTestServer,
} from '@test/support/test-server';

const server = setUpTestServer();

afterEach(() => jest.restoreAllMocks());

test('simultaneous transfers on one instance commit without a conflict', async () => {
  const {agent, beneficiary} = await createTransferShop(server, 1_000_000);
  const instance = createServerHelpers({
    ...server.dependencies,
    commitQueue: new KeyedQueue(),
  });
  const commitSpy = jest.spyOn(WriteBatch.prototype, 'commit');

  const {results} = await callSimultaneously(5, () =>
    instance.callAs(
      agent.claims,
      'sendTransfer',
      buildTransferInput(agent, beneficiary.id),
    ),
  );

  const outcomes = await Promise.allSettled(
    commitSpy.mock.results.map(({value}) => value),
  );
  expect(results).toHaveLength(5);
  expect(outcomes.filter(({status}) => status === 'rejected')).toEqual([]);
});

test('a wrong PIN is refused ahead of anything that the prefetch finds', async () => {
  const agent = await server.createUser();
  const input = {...buildTransferInput(agent, 'missing'), pin: '7391'};

  expect(await getRefusal(agent.call('sendTransfer', input))).toMatchObject({
    reason: 'wrong_pin',
  });
});
