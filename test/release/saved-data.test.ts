import {randomUUID} from 'node:crypto';

import {buildWithdrawalInput} from '@dev/seed/aeps.seed';

import {SAMPLE_PHOTO_BASE64} from './phone/library-modules';
import {setUpPhone} from './phone/phone';
import {setUpReleaseServer} from './release-server';

const server = setUpReleaseServer();
const phone = setUpPhone();
let agent;

function dumpPlainStorage() {
  return Object.values(phone.device.databases)
    .flatMap(database => [...database.values()])
    .join();
}

async function withdrawOnAnotherPhone(amountPaise) {
  const {transaction} = await agent.call('aepsTxn', {
    ...buildWithdrawalInput(),
    amount_paise: amountPaise,
  });
  return transaction;
}

function waitUntilSaved(text) {
  return phone.waitUntil(`${text} in storage`, () =>
    dumpPlainStorage().includes(text),
  );
}

beforeEach(async () => {
  agent = await server.createUser();
  await phone.signIn(agent);
});

test('the sign-in token is in the Keystore only', () => {
  expect(JSON.stringify([...phone.device.keystore])).toContain('refreshToken');
  expect(dumpPlainStorage()).not.toContain('refreshToken');
});

test('the language survives a restart', async () => {
  await phone.tap('Profile');
  await phone.tap('Language: English');
  await phone.tap('हिन्दी', 'radio');
  phone.launch();
  await phone.expectText('खिड़की');
});

test('offline, History has every transaction made since it was last opened, with its receipt', async () => {
  await phone.tap('History');
  await phone.expectText('the receipt is kept here');
  await phone.tap('Back');
  const transactions = [];
  for (let hundreds = 1; hundreds <= 8; hundreds++)
    transactions.push(await withdrawOnAnotherPhone(hundreds * 10_000));
  await waitUntilSaved(transactions.at(-1).provider_ref);

  phone.setNetwork('offline');
  await phone.tap('History');

  for (let hundreds = 1; hundreds <= 8; hundreds++)
    await phone.expectText(`+₹${hundreds}00`);
  await phone.tap(/₹200/);
  await phone.expectText(transactions[1].reference);
});

test('a restart saves the transactions that were made while the app was closed', async () => {
  await waitUntilSaved((await withdrawOnAnotherPhone(10_000)).provider_ref);
  phone.kill();
  const missedTransaction = await withdrawOnAnotherPhone(20_000);
  phone.launch();
  await waitUntilSaved(missedTransaction.provider_ref);

  phone.setNetwork('offline');

  await phone.expectText('+₹100');
  await phone.expectText('+₹200');
});

describe('after the app is killed in a form with a photo', () => {
  beforeEach(async () => {
    await phone.tap('Support');
    await phone.tap('New ticket');
    await phone.fill('Subject', 'Scanner cable');
    await phone.fill('Message', 'Aadhaar 2341 2341 2346');
    await phone.tap('Camera');
    await phone.waitUntil('a cached photo', () => phone.device.files.size > 0);
    phone.launch();
    await phone.unlock(agent);
  });

  test('Resume restores the text and the photo, but no Aadhaar number', async () => {
    await phone.tap('Resume');
    await phone.expectText('Scanner cable');
    await phone.expectText('Aadhaar XXXX XXXX 2346');
    await phone.expectText('Photo added');
    expect([...phone.device.files.values()]).toEqual([SAMPLE_PHOTO_BASE64]);
  });

  test('a new form of the same kind does not replace it', async () => {
    phone.getNavigation().navigate('NewTicket', {});
    await phone.fill('Subject', 'Printer paper');
    await waitUntilSaved('Printer paper');
    expect(dumpPlainStorage()).toContain('Scanner cable');
    expect([...phone.device.files.values()]).toEqual([SAMPLE_PHOTO_BASE64]);
  });

  test.each([
    ['sent', ['Resume', 'Send ticket']],
    ['discarded', ['Discard']],
  ])(
    'the photo is deleted once the form is %s',
    async (_outcome, buttonNames) => {
      for (const name of buttonNames) await phone.tap(name);
      await phone.waitUntil(
        'an empty cache',
        () => phone.device.files.size === 0,
      );
      expect(dumpPlainStorage()).not.toContain('Scanner cable');
    },
  );
});

test('screenshots are blocked only while an Aadhaar field or a PIN pad shows', async () => {
  const waitForProtection = isExpected =>
    phone.waitUntil(
      `protection ${isExpected}`,
      () => phone.device.isScreenProtected === isExpected,
    );
  await waitForProtection(false);
  await phone.tap('Aadhaar cash');
  await waitForProtection(true);
  await phone.tap('Back');
  await waitForProtection(false);
  phone.launch();
  await waitForProtection(true);
});

describe('data saved in format 1', () => {
  beforeEach(async () => {
    const {provider_ref} = await withdrawOnAnotherPhone(10_000);
    const {databases, keystore} = phone.device;
    await phone.waitUntil('saved queries', () =>
      databases.khidki.get('user.queries')?.includes(provider_ref),
    );
    phone.kill();

    const reference = {
      clientRef: randomUUID(),
      userId: agent.id,
      service: 'dmt',
      totalPaise: 71_000,
      status: 'unresolved',
    };
    const format1Entries = [...databases.khidki].filter(([key]) =>
      ['session', 'user.queries'].includes(key),
    );
    databases.khidki = new Map([
      ...format1Entries,
      [
        'references',
        JSON.stringify({state: {references: [reference]}, version: 1}),
      ],
    ]);
    databases['khidki-auth'] = new Map(
      [...keystore].map(([key, {password}]) => [key, password]),
    );
    keystore.clear();
  });

  test('keeps its history for an offline start', async () => {
    phone.setNetwork('offline');
    phone.launch();
    await phone.expectText('+₹100');
  });

  test('keeps its sign-in, which moves to the Keystore', async () => {
    phone.launch();
    await phone.unlock(agent);
    expect(dumpPlainStorage()).not.toContain('refreshToken');
  });

  test('keeps its unresolved reference', async () => {
    phone.launch();
    await phone.unlock(agent);
    await phone.expectText('₹710 was not sent');
  });
});
