import {MINUTE_MS, SECOND_MS} from '@contract';
import {
  BACKLOG_AMOUNT_PAISE,
  countPendingTransactions,
  createAgentWithBacklog,
} from '@test/support/pending-backlog';
import {setUpTestServer} from '@test/support/test-server';

const SUCCESS = {status: 'success', providerRef: 'P1'};
/** More than the schedule queries concurrently. */
const BACKLOG_SIZE = 30;

const server = setUpTestServer();

function runSchedule() {
  server.clock.advance(5 * MINUTE_MS);
  return server.runJob('requeryTransactions');
}

test('hanging status queries do not block the transactions queued after them', async () => {
  const firstAgent = await createAgentWithBacklog(server, 'bill', BACKLOG_SIZE);
  server.clock.advance(SECOND_MS);
  await createAgentWithBacklog(server, 'bill', 1);
  let resolveHangingQueries;
  const hangingQuery = new Promise(resolve => {
    resolveHangingQueries = resolve;
  });
  // If the last transaction had to wait, the hanging queries would time out and stay pending.
  server.partners.bills.queryStatus = ({agentId}) => {
    if (agentId !== firstAgent.id) resolveHangingQueries(SUCCESS);
    return hangingQuery;
  };

  await runSchedule();

  expect(await countPendingTransactions(server)).toBe(0);
});

test('one run refunds every failed transaction of a wallet that holds many', async () => {
  const agent = await createAgentWithBacklog(server, 'bill', BACKLOG_SIZE);
  server.partners.bills.queryStatus = async () => ({
    status: 'failed',
    reason: 'provider_down',
  });

  await runSchedule();

  expect(await server.readBalance(agent)).toBe(
    BACKLOG_SIZE * BACKLOG_AMOUNT_PAISE,
  );
});

test('when runs exceed their time budget, every transaction is queried before any is queried twice', async () => {
  await createAgentWithBacklog(server, 'bill', BACKLOG_SIZE);
  const queriedReferences = [];
  server.partners.bills.queryStatus = async ({reference}) => {
    queriedReferences.push(reference);
    server.clock.advance(3 * SECOND_MS);
    return {status: 'pending'};
  };

  await runSchedule();
  expect(queriedReferences.length).toBeLessThan(BACKLOG_SIZE);
  await runSchedule();

  expect(new Set(queriedReferences.slice(0, BACKLOG_SIZE)).size).toBe(
    BACKLOG_SIZE,
  );
});
