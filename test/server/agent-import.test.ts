import {MINUTE_MS} from '@contract';
import {
  buildAgentCells,
  buildAgentNetwork,
  buildAgentsFile,
} from '@dev/seed/sample-files';
import {buildAgentBatches} from '@features/imports/domain/agent-batches';
import {fetchAll} from '@server/db/collection';
import {createAdmin} from '@test/support/admin';
import {
  callSimultaneously,
  getRefusal,
  setUpTestServer,
} from '@test/support/test-server';

const AGENT = buildAgentCells(1);
const OTHER_AGENT = buildAgentCells(2);

const server = setUpTestServer();
let admin;

beforeEach(async () => {
  admin = await createAdmin(server);
});

const previewRows = rows =>
  admin.call('previewAgentImport', buildAgentsFile(rows));

async function importRows(rows) {
  const {new_agents} = await previewRows(rows);
  for (const agents of buildAgentBatches(new_agents))
    await admin.callWithPin('importAgents', {agents});
}

async function readUser({mobile}) {
  const {user_id} = await server.readDocument(`mobiles/${mobile}`);
  return server.readDocument(`users/${user_id}`);
}

async function sumBalances() {
  const wallets = await fetchAll(server.db.collection('wallets'));
  return wallets.reduce((sum, wallet) => sum + wallet.balance_paise, 0);
}

describe('dry run', () => {
  test('reads cells as people type them, and creates nobody', async () => {
    const cells = {
      ...AGENT,
      name: 'राम लाल',
      mobile: '+91 83000-00001',
      pan: 'movps1001z',
      state: 'jammu & kashmir',
      role: '',
      opening_paise: '₹1,25,000.50',
    };
    expect(await previewRows([cells])).toMatchObject({
      total_paise: 12_500_050,
      new_agents: [
        {
          name: 'राम लाल',
          mobile: AGENT.mobile,
          pan: AGENT.pan,
          state: 'JK',
          role: 'retailer',
        },
      ],
    });
    expect(
      await server.readDocument(`mobiles/${AGENT.mobile}`),
    ).toBeUndefined();
  });

  test('names the row, the column and the cause of each problem', async () => {
    const existing = await server.createUser();
    const cases = [
      [{mobile: '83000'}, 'mobile_length'],
      [{pan: 'ABC'}, 'pan_format'],
      [{state: 'Nowhere'}, 'not_in_list'],
      [{role: 'admin'}, 'import_role'],
      [{shop_name: '??? Store'}, 'import_encoding'],
      [{opening_paise: '-5'}, 'amount_positive'],
      [{mobile: AGENT.mobile}, 'agent_repeated'],
      [{pan: AGENT.pan}, 'agent_repeated'],
      [{mobile: existing.mobile}, 'agent_mobile_registered'],
      [{pan: existing.pan}, 'pan_taken'],
      [{distributor_mobile: existing.mobile}, 'agent_distributor_unknown'],
      [
        {distributor_mobile: AGENT.mobile, role: 'distributor'},
        'agent_distributor_nested',
      ],
    ];
    const {problems} = await previewRows([
      AGENT,
      ...cases.map(([cells], index) => ({
        ...buildAgentCells(10 + index),
        ...cells,
      })),
    ]);
    expect(
      problems.map(({row_number, column, refusal}) => [
        row_number,
        column,
        refusal.code ?? refusal.reason,
      ]),
    ).toEqual(
      cases.map(([cells, cause], index) => [
        3 + index,
        Object.keys(cells)[0],
        cause,
      ]),
    );
  });

  test('reads a balance whose commas are not quoted', async () => {
    const {file_name, base64} = buildAgentsFile([AGENT]);
    const file = {file_name, base64: btoa(atob(base64).replaceAll('"', ''))};
    expect(await admin.call('previewAgentImport', file)).toMatchObject({
      total_paise: 100_000,
    });
  });

  test('refuses a file that lacks a column', async () => {
    const base64 = Buffer.from(
      'Name,Shop name,Mobile,Email,PAN,State',
    ).toString('base64');
    expect(
      await getRefusal(
        admin.call('previewAgentImport', {file_name: 'agents.csv', base64}),
      ),
    ).toMatchObject({
      reason: 'agents_header_missing',
    });
  });

  test('reports a balance that changed after its import', async () => {
    await importRows([AGENT]);
    const {problems} = await previewRows([{...AGENT, opening_paise: '5'}]);
    expect(problems).toMatchObject([
      {refusal: {reason: 'agent_balance_changed', imported_paise: 100_000}},
    ]);
  });
});

describe('import', () => {
  test('creates an approved, funded retailer under a distributor from a later row', async () => {
    const [distributorCells, retailerCells] = buildAgentNetwork(2);
    await importRows([retailerCells, distributorCells]);
    const distributor = await readUser(distributorCells);
    const retailer = await readUser(retailerCells);
    expect(distributor).toMatchObject({
      role: 'distributor',
      referral_code: expect.any(String),
    });
    expect(retailer).toMatchObject({
      parent_id: distributor.id,
      kyc_status: 'approved',
    });
    expect(await server.readBalance(retailer)).toBe(100_000);
  });

  test('credits once when it is repeated, also simultaneously', async () => {
    const {new_agents: agents} = await previewRows([AGENT]);
    await callSimultaneously(3, () =>
      admin.callWithPin('importAgents', {agents}),
    );
    expect(await admin.callWithPin('importAgents', {agents})).toEqual({
      refusals: [null],
    });
    expect(await sumBalances()).toBe(100_000);
  });

  test('does not credit an agent again under a corrected mobile', async () => {
    await importRows([AGENT]);
    await importRows([{...AGENT, mobile: OTHER_AGENT.mobile}]);
    expect(await sumBalances()).toBe(100_000);
  });

  test('finishes after a crash that left a mobile leased', async () => {
    const lease_until = server.clock.now() + 2 * MINUTE_MS;
    await server.db
      .doc(`mobiles/${AGENT.mobile}`)
      .set({user_id: 'crashed', lease_until});
    await importRows([AGENT, OTHER_AGENT]);
    expect(await sumBalances()).toBe(100_000);
    server.clock.advance(2 * MINUTE_MS);
    await importRows([AGENT, OTHER_AGENT]);
    expect(await sumBalances()).toBe(200_000);
  });
});

describe('first sign-in', () => {
  async function setPassword(pan) {
    const {mobile} = AGENT;
    await server.callAs(undefined, 'sendPasswordOtp', {mobile});
    const otp = await server.readOtp(mobile);
    return server.callAs(undefined, 'resetPassword', {
      mobile,
      otp,
      pan,
      new_password: 'sample-password',
    });
  }

  beforeEach(() => importRows([AGENT]));

  test.each([
    ['without a PAN', null, 'invalid_input'],
    ['with another PAN', OTHER_AGENT.pan, 'pan_wrong'],
  ])('is refused %s', async (_, pan, reason) => {
    expect(await getRefusal(setPassword(pan))).toMatchObject({
      reason,
      field: 'pan',
    });
  });

  test('allows five guesses an hour', async () => {
    for (let index = 0; index < 5; index++)
      await getRefusal(setPassword(OTHER_AGENT.pan));
    expect(await getRefusal(setPassword(AGENT.pan))).toMatchObject({
      reason: 'rate_limited',
    });
  });

  test('succeeds with the PAN', async () => {
    await setPassword(AGENT.pan.toLowerCase());
    expect((await readUser(AGENT)).mobile_verified_at).toBe(server.clock.now());
  });
});
