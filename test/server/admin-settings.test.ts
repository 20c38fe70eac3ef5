import {adminCalls, DEFAULT_BUSINESS_SETTINGS} from '@contract';
import {buildWithdrawalInput} from '@dev/seed/aeps.seed';
import {fetchBusinessSettings} from '@server/db/settings';
import {createAdmin} from '@test/support/admin';
import {getRefusal, setUpTestServer} from '@test/support/test-server';

const server = setUpTestServer();
let admin;

beforeEach(async () => {
  admin = await createAdmin(server);
});

const updateSettings = changes =>
  admin.callWithPin('updateSettings', {changes});
const setPaused = (service, is_paused) =>
  admin.callWithPin('setServicePaused', {service, is_paused});
const readSettings = () => fetchBusinessSettings(server.db);

test('a distributor is refused by every admin callable', async () => {
  const distributor = await server.createUser({role: 'distributor'});
  for (const name of Object.keys(adminCalls))
    expect(await getRefusal(distributor.call(name, {}))).toEqual({
      reason: 'forbidden',
    });
});

test('every admin callable except the re-query and the operator list needs the PIN', () => {
  expect(
    Object.keys(adminCalls).filter(name => !adminCalls[name].requiresPin),
  ).toEqual(['listSlabOperators', 'requeryTransaction']);
});

test('the first change keeps the defaults of the other fields', async () => {
  await updateSettings({pan_fee_paise: 11_000});
  expect(await readSettings()).toEqual({
    ...DEFAULT_BUSINESS_SETTINGS,
    pan_fee_paise: 11_000,
  });
});

test('simultaneous changes to different settings all apply', async () => {
  await Promise.all([
    updateSettings({company_name: 'Sample Company'}),
    updateSettings({company_upi_address: ' Sample@Example '}),
    setPaused('dmt', true),
    setPaused('pan', true),
  ]);
  expect(await readSettings()).toMatchObject({
    company_name: 'Sample Company',
    company_upi_address: 'sample@example',
    paused_services: expect.arrayContaining(['dmt', 'pan']),
  });
});

test('null clears an optional setting', async () => {
  await updateSettings({messaging_url: 'https://example.com/chat'});
  await updateSettings({messaging_url: null});
  expect((await readSettings()).messaging_url).toBeNull();
});

test('the audit record holds the new bank account', async () => {
  await updateSettings({
    company_bank_account: {account_no: '0000 1111 2222', ifsc: 'sbin0001234'},
  });
  const [{details}] = await admin.listAudit();
  expect(details).toEqual({
    company_bank_account: '000011112222 SBIN0001234',
    previous_company_bank_account: null,
  });
});

test.each([
  [{messaging_url: 'http://example.com'}, 'https_url_format'],
  [{messaging_url: 'javascript:alert(1)'}, 'https_url_format'],
  [{messaging_url: 'https://example.com@example.org'}, 'https_url_format'],
  [{company_upi_address: 'sample@example&am=1'}, 'upi_address_format'],
  [{pan_fee_paise: 0}, 'amount_positive'],
  [{company_name: null}, 'required'],
])('%j is refused as %s', async (changes, code) => {
  expect((await getRefusal(updateSettings(changes))).code).toBe(code);
});

describe('a paused service', () => {
  let agent;

  beforeEach(async () => {
    agent = await server.createUser();
    await setPaused('aeps_cw', true);
  });

  test('refuses new transactions', async () => {
    expect(
      await getRefusal(agent.call('aepsTxn', buildWithdrawalInput())),
    ).toEqual({reason: 'service_paused'});
  });

  test('works again after a restart', async () => {
    await setPaused('aeps_cw', false);
    const {transaction} = await agent.call('aepsTxn', buildWithdrawalInput());
    expect(transaction.status).toBe('success');
  });
});
