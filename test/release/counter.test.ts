import {generateRemitterMobile} from '@dev/seed/transfer.seed';
import {fillRegistration} from '@test/e2e/flows/registration';
import {
  createTransferShop,
  startTransfer,
  submitTransfer,
} from '@test/e2e/flows/transfer';
import {submitWithdrawal} from '@test/e2e/flows/withdrawal';

import {setUpPhone} from './phone/phone';
import {setUpReleaseServer} from './release-server';

const server = setUpReleaseServer();
const phone = setUpPhone();

test('a new agent registers, chooses a PIN and sees the KYC banner', async () => {
  await fillRegistration(phone, generateRemitterMobile());
  await phone.tap('Register');
  await phone.enterPin('2580');
  await phone.expectText('Enter the PIN again');
  await phone.enterPin('2580');

  await phone.expectText('KYC is pending');
});

test('an Aadhaar withdrawal says to give the cash, is spoken, and credits the wallet', async () => {
  const agent = await server.createUser({balancePaise: 50_000});
  await phone.signIn(agent);

  await submitWithdrawal(phone);

  await phone.expectText('Give ₹1,000');
  await phone.tap('Done');
  await phone.expectText('₹1,504');
  expect(await server.readBalance(agent)).toBe(150_400);
  expect(phone.device.spokenText).toBe('₹1,000 withdrawn.');
});

describe('after a transfer', () => {
  let shop;

  beforeEach(async () => {
    shop = await createTransferShop(server, 500_000);
    await phone.signIn(shop.agent);
    await submitTransfer(phone, shop);
    await phone.expectText('Collect ₹1,010');
    await phone.tap('Done');
    await phone.expectText('₹3,993');
  });

  test('the app has used three functions', () => {
    expect([...phone.device.calledFunctions].sort()).toEqual([
      'api',
      'sendTransfer',
      'verifyPin',
    ]);
  });

  test('the same transfer after a restart gets the duplicate warning', async () => {
    // The Dashboard's list no longer counts as recent, as on a phone whose clock is fast.
    const [{id, created_at}] = await server.listTransactions(shop.agent);
    await server.db
      .doc(`transactions/${id}`)
      .update({created_at: created_at - 600_000});
    phone.launch();
    await phone.unlock(shop.agent);

    await startTransfer(phone, shop.mobile);

    await phone.expectText('Same as a moment ago');
  });

  test('a restart offline shows it under the lock', async () => {
    phone.setNetwork('offline');
    phone.launch();

    await phone.expectText('Connect to unlock');
    await phone.expectText('−₹1,000');
  });

  test('a restart with a signal but no data shows it, and the PIN works once data returns', async () => {
    phone.setNetwork('no_data');
    phone.launch();
    await phone.expectText('−₹1,000');

    phone.setNetwork('offline');
    phone.setNetwork('online');

    await phone.unlock(shop.agent);
  });
});
