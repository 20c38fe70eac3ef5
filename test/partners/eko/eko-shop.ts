import {buildWithdrawalInput} from '@dev/seed/aeps.seed';
import {
  buildTransferInput,
  SAMPLE_BENEFICIARY_ACCOUNT,
  verifySampleRemitter,
} from '@dev/seed/transfer.seed';
import {
  buildEkycInput,
  SAMPLE_PERSONAL_DETAILS,
} from '@test/support/ekyc-inputs';
import {postWebhook} from '@test/support/post-webhook';
import {setUpTestServer} from '@test/support/test-server';

import {createEkoPartners} from './adapter';
import {startEkoServer} from './server';

export const OPENING_PAISE = 1_000_000;
export const CUSTOMER_MOBILE = '8123456789';

/** Gives each test of a file an agent whose calls reach a new loopback server through the example adapter. */
export function setUpEkoShop() {
  const server = setUpTestServer();
  const shop = {server};
  beforeEach(async () => {
    shop.eko = await startEkoServer();
    Object.assign(server.partners, createEkoPartners(shop.eko.settings));
    shop.agent = await server.createUser({balancePaise: OPENING_PAISE});
  });
  afterEach(() => shop.eko.close());
  return shop;
}

export function readBalance({server, agent}) {
  return server.readBalance(agent);
}

export function readTransaction({server}, {id}) {
  return server.readDocument(`transactions/${id}`);
}

export function buildAgentProof() {
  return {...buildEkycInput(), bank_id: 'SBIN'};
}

export function buildWithdrawal(amountPaise) {
  return {
    ...buildWithdrawalInput(amountPaise),
    bank_id: 'SBIN',
    customer_mobile: CUSTOMER_MOBILE,
  };
}

/** Calls `name`, and returns its `otp_reference` with the OTP that `mobile` received. */
export async function fetchPartnerOtp(
  {agent, eko},
  name,
  input,
  mobile = CUSTOMER_MOBILE,
) {
  const {otp_reference} = await agent.call(name, input);
  return {otp_reference, otp: eko.state.latestOtpsByMobile.get(mobile)};
}

/** Returns Eko's record of the agent. */
export async function enrolAgent({agent, eko}) {
  await agent.call('enrolAgent', SAMPLE_PERSONAL_DETAILS);
  return [...eko.state.agentsByCode.values()].at(-1);
}

export async function completeAgentEkyc(shop) {
  const {agent} = shop;
  const ekoAgent = await enrolAgent(shop);
  ekoAgent.isActive = true;
  const proof = buildAgentProof();
  const otp = await fetchPartnerOtp(
    shop,
    'sendAgentEkycOtp',
    proof,
    agent.mobile,
  );
  const reference = await agent.call('verifyAgentEkycOtp', {...proof, ...otp});
  await agent.call('completeAgentEkyc', {...proof, ...reference});
  return ekoAgent;
}

/** Enrols the agent, completes a new sender's eKYC, and returns the sender's id. */
export async function registerSender(shop) {
  const {server, agent} = shop;
  await enrolAgent(shop);
  const {id} = await verifySampleRemitter(server.db, agent, CUSTOMER_MOBILE);
  const otp = await fetchPartnerOtp(shop, 'startRemitterEkyc', {
    ...buildEkycInput(),
    remitter_id: id,
    details: SAMPLE_PERSONAL_DETAILS,
  });
  await agent.call('confirmRemitterEkyc', {...otp, remitter_id: id});
  return id;
}

export function addBeneficiary({agent}, remitterId) {
  return agent.call('addBeneficiary', {
    ...SAMPLE_BENEFICIARY_ACCOUNT,
    remitter_id: remitterId,
    name: 'Sample Holder',
    mobile: '8200000001',
  });
}

/** The input of a ₹1,000 transfer for a new sender, with its OTP. */
export async function prepareTransfer(shop) {
  const {id} = await addBeneficiary(shop, await registerSender(shop));
  const input = buildTransferInput(shop.agent, id);
  return {...input, ...(await fetchPartnerOtp(shop, 'sendTransferOtp', input))};
}

/** Eko's callback about its latest transaction. */
export function postCallback(
  {server, eko},
  token = eko.settings.callbackToken,
) {
  return postWebhook(server, {
    query: {token},
    body: JSON.stringify(eko.state.transactions.at(-1)),
  });
}
