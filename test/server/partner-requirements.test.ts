import {buildWithdrawalInput} from '@dev/seed/aeps.seed';
import {prepareBillPayment} from '@dev/seed/bills.seed';
import {buildCardWithdrawalInput} from '@dev/seed/micro-atm.seed';
import {buildPanInput} from '@dev/seed/pan.seed';
import {
  buildRechargeInput,
  SAMPLE_DTH_SUBSCRIBER,
} from '@dev/seed/recharge.seed';
import {
  addSampleBeneficiary,
  buildTransferInput,
  verifySampleRemitter,
} from '@dev/seed/transfer.seed';
import {SERVICES} from '@contract';
import {buildAepsDepositInput} from '@test/support/aeps-deposit';
import {getRefusal, setUpTestServer} from '@test/support/test-server';

const OPENING_PAISE = 500_000;

const server = setUpTestServer();
let agent;

beforeEach(async () => {
  agent = await server.createUser({balancePaise: OPENING_PAISE});
});

async function prepareTransfer() {
  const remitter = await verifySampleRemitter(server.db, agent, '8123456789');
  const beneficiary = await addSampleBeneficiary(agent, remitter.id);
  return buildTransferInput(agent, beneficiary.id);
}

/** Each service's callable and a valid input. */
const CALL_BUILDERS = {
  aeps_cw: () => ['aepsTxn', buildWithdrawalInput()],
  aeps_cd: () => ['aepsTxn', buildAepsDepositInput(agent.pin)],
  aeps_be: () => ['aepsTxn', {...buildWithdrawalInput(0), service: 'aeps_be'}],
  aeps_ms: () => ['aepsTxn', {...buildWithdrawalInput(0), service: 'aeps_ms'}],
  dmt: async () => ['sendTransfer', await prepareTransfer()],
  matm: () => ['matmTxn', buildCardWithdrawalInput()],
  recharge: () => ['recharge', buildRechargeInput(agent.pin)],
  dth: () => [
    'recharge',
    {...buildRechargeInput(agent.pin), ...SAMPLE_DTH_SUBSCRIBER},
  ],
  bill: async () => ['payBill', await prepareBillPayment(agent)],
  pan: () => ['submitPan', buildPanInput(agent.pin)],
};

test.each(SERVICES)(
  'without partners, %s is refused before any debit',
  async service => {
    const [name, input] = await CALL_BUILDERS[service]();
    server.dependencies.partners = {};

    expect(await getRefusal(agent.call(name, input))).toEqual({
      reason: 'service_unavailable',
    });
    expect(await server.listTransactions(agent)).toEqual([]);
    expect(await server.readBalance(agent)).toBe(OPENING_PAISE);
  },
);

describe.each([
  ['dmt', 'transfers', 'submit'],
  ['matm', 'cards', 'authorize'],
])('%s with agent_location declared', (service, partnerName, method) => {
  let name, input;

  beforeEach(async () => {
    [name, input] = await CALL_BUILDERS[service]();
    await server.setPartnerSwitch(agent, 'partner_steps', 'agent_location');
  });

  test('is refused without a location', async () => {
    expect(await getRefusal(agent.call(name, input))).toEqual({
      reason: 'location_required',
    });
  });

  test('passes the location and device to the partner', async () => {
    const partnerCall = jest.spyOn(
      server.partners.banking[partnerName],
      method,
    );
    const origin = {
      location: {latitude: 18.52, longitude: 73.85},
      device: {
        id: 'sample',
        model: 'Sample',
        os: 'Android 14',
        app_version: '1.0',
      },
    };

    await agent.call(name, {...input, ...origin});

    expect(partnerCall).toHaveBeenCalledWith(expect.objectContaining(origin));
  });
});
