import {randomUUID} from 'node:crypto';

import {DEFAULT_MAX_REQUEST_BYTES} from '@contract';
import {SIGNATURE_HEADER, signWebhookBody} from '@dev/partners/webhook';
import {buildRechargeInput} from '@dev/seed/recharge.seed';
import {ensureCompanyUpiAddress} from '@test/support/company-upi';
import {postWebhook} from '@test/support/post-webhook';
import {setUpTestServer} from '@test/support/test-server';

const OPENING_PAISE = 100_000;

const server = setUpTestServer();
let agent;

beforeEach(async () => {
  agent = await server.createUser({balancePaise: OPENING_PAISE});
});

function postSigned(fields, signedFields = fields) {
  return postWebhook(server, {
    body: JSON.stringify(fields),
    headers: {
      [SIGNATURE_HEADER]: signWebhookBody(JSON.stringify(signedFields)),
    },
  });
}

async function sendRecharge(outcome) {
  await server.setPartnerSwitch(agent, 'next_recharge_outcome', outcome);
  return (await agent.call('recharge', buildRechargeInput(agent.pin)))
    .transaction;
}

const readStatus = async ({id}) =>
  (await server.readDocument(`transactions/${id}`)).status;

test('a call with the signature of another body changes no document', async () => {
  const {reference} = await sendRecharge('pending');
  await server.setPartnerStatus({reference}, 'failed');
  const documents = await server.dumpFirestore();
  expect(await postSigned({reference}, {reference: 'KHOTHER'})).toBe(401);
  expect(await server.dumpFirestore()).toBe(documents);
});

test('a call that precedes the change at the partner is not believed', async () => {
  const recharge = await sendRecharge('pending');
  await postSigned({reference: recharge.reference, status: 'failed'});
  expect(await readStatus(recharge)).toBe('pending');
});

test('an out-of-order failure does not undo a success', async () => {
  const recharge = await sendRecharge('success');
  await postSigned({reference: recharge.reference, status: 'failed'});
  expect(await readStatus(recharge)).toBe('success');
});

test('simultaneous repeats refund once', async () => {
  const {reference} = await sendRecharge('pending');
  await server.setPartnerStatus({reference}, 'failed');
  await Promise.all([1, 2, 3].map(() => postSigned({reference})));
  expect(await server.readBalance(agent)).toBe(OPENING_PAISE);
});

test('a call during the submission causes no status query', async () => {
  const {recharge} = server.partners;
  const queryStatus = jest.spyOn(recharge, 'queryStatus');
  let httpStatus;
  jest.spyOn(recharge, 'submit').mockImplementation(async ({reference}) => {
    httpStatus = await postSigned({reference});
    return {status: 'success', providerRef: 'SAMPLE'};
  });
  await sendRecharge('success');
  expect(httpStatus).toBe(200);
  expect(queryStatus).not.toHaveBeenCalled();
});

test('a call about a paid QR credits the top-up', async () => {
  await ensureCompanyUpiAddress(server.db);
  const {qr} = await agent.call('requestTopup', {
    client_ref: randomUUID(),
    mode: 'online',
    amount_paise: 50_000,
  });
  await server.setPartnerStatus(qr, 'success');
  await postSigned({reference: qr.reference});
  expect(await server.readBalance(agent)).toBe(OPENING_PAISE + 50_000);
});

test('an unknown reference is acknowledged 20 times an hour', async () => {
  for (let index = 0; index < 20; index++)
    expect(await postSigned({reference: 'KH/unknown'})).toBe(200);
  expect(await postSigned({reference: 'KH/unknown'})).toBe(429);
});

test('a reference that is not text is refused', async () => {
  expect(await postSigned({reference: {id: 1}})).toBe(400);
});

test('an oversized call never reaches the adapter', async () => {
  const readReference = jest.spyOn(
    server.partners.webhooks[0],
    'readReference',
  );
  expect(
    await postSigned({reference: 'x'.repeat(DEFAULT_MAX_REQUEST_BYTES)}),
  ).toBe(400);
  expect(readReference).not.toHaveBeenCalled();
});
