import {once} from 'node:events';

import {MINUTE_MS} from '@contract';
import {SUBMIT_TIMEOUT_MS} from '@server/partners/deadline';
import {getRefusal} from '@test/support/test-server';
import {setUpTimeoutControl} from '@test/support/timeouts';

import {createEkoPartners} from './adapter';
import {
  CUSTOMER_MOBILE,
  OPENING_PAISE,
  prepareTransfer,
  readBalance,
  readTransaction,
  setUpEkoShop,
} from './eko-shop';

const shop = setUpEkoShop();
const expireTimeout = setUpTimeoutControl();
let input;

beforeEach(async () => {
  input = await prepareTransfer(shop);
});

async function sendWithFault(faultName) {
  shop.eko.setNextFault('POST', faultName);
  return (await shop.agent.call('sendTransfer', input)).transaction;
}

/** Late enough for an unknown reference to count as a failure. */
async function requeryLater(transfer) {
  shop.server.clock.advance(6 * MINUTE_MS);
  await shop.server.runJob('requeryTransactions');
  return readTransaction(shop, transfer);
}

const lookUpSender = () =>
  shop.agent.call('lookUpRemitter', {mobile: CUSTOMER_MOBILE});

test.each([
  'connection_reset',
  'http_502',
  'html_body',
  'truncated_json',
  'empty_object',
  'missing_data',
  'unlisted_tx_status',
])(
  'a paid transfer answered with %s is pending, then succeeds, and is sent once',
  async faultName => {
    const transfer = await sendWithFault(faultName);
    expect(transfer.status).toBe('pending');
    expect((await requeryLater(transfer)).status).toBe('success');
    expect(shop.eko.state.transactions).toHaveLength(1);
  },
);

test('at its timeout, an unanswered transfer is pending and its connection closes', async () => {
  const sending = sendWithFault('no_response');
  const [response] = await once(shop.eko.events, 'fault');
  expireTimeout(SUBMIT_TIMEOUT_MS);
  await once(response, 'close');
  expect((await sending).status).toBe('pending');
});

test('a transfer that Eko never processed is refunded once it cannot arrive', async () => {
  await requeryLater(await sendWithFault('http_503_unprocessed'));
  expect(await readBalance(shop)).toBe(OPENING_PAISE);
});

test.each(['http_502', 'missing_data'])(
  'a status query answered with %s refunds nothing',
  async faultName => {
    const transfer = await sendWithFault('connection_reset');
    shop.eko.setNextFault('GET', faultName);
    expect((await requeryLater(transfer)).status).toBe('pending');
  },
);

test('a lookup with a malformed answer is refused as unreachable', async () => {
  shop.eko.setNextFault('GET', 'missing_data');
  expect((await getRefusal(lookUpSender())).reason).toBe('partner_unreachable');
});

test.each(['developerKey', 'accessKey', 'initiatorId'])(
  'the server rejects a wrong %s',
  async settingName => {
    Object.assign(
      shop.server.partners,
      createEkoPartners({...shop.eko.settings, [settingName]: 'wrong'}),
    );
    expect((await getRefusal(lookUpSender())).reason).toBe(
      'partner_unreachable',
    );
  },
);
