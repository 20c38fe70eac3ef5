import {MINUTE_MS} from '@contract';
import {recordBankOutcomes} from '@test/support/bank-outage';
import {setUpTestServer} from '@test/support/test-server';

const THREE_FAILURES = Array(3).fill('bank_down');

const server = setUpTestServer();

async function listFailingBanks() {
  const agent = await server.createUser();
  const {banks} = await agent.call('getAepsSetup', {});
  return banks.filter(({outage}) => outage);
}

test("another shop's failures mark only their bank", async () => {
  await recordBankOutcomes(server, ['success', ...THREE_FAILURES]);
  expect(await listFailingBanks()).toEqual([
    {
      id: '607094',
      name: 'State Bank of India',
      outage: {failed_count: 3, attempt_count: 4},
    },
  ]);
});

test("a failure that is not the bank's own is not counted", async () => {
  await recordBankOutcomes(server, [
    'bank_down',
    'bank_down',
    'fingerprint_mismatch',
    'customer_low_balance',
    'timeout_before',
  ]);
  expect(await listFailingBanks()).toEqual([]);
});

test('consecutive runs count each result once', async () => {
  await recordBankOutcomes(server, ['bank_down']);
  server.clock.advance(5 * MINUTE_MS);
  await recordBankOutcomes(server, ['bank_down']);
  await recordBankOutcomes(server, ['bank_down']);
  expect(await listFailingBanks()).toMatchObject([
    {outage: {failed_count: 3, attempt_count: 3}},
  ]);
});

test('a mark expires after 30 minutes, even if the schedule has stopped', async () => {
  await recordBankOutcomes(server, THREE_FAILURES);
  server.clock.advance(30 * MINUTE_MS);
  expect(await listFailingBanks()).toEqual([]);
});
