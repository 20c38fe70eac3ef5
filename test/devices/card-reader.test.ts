import {SAMPLE_CARD, SAMPLE_ISSUER_RESPONSE} from '@dev/devices/sample-card';
import {addPeripherals, standInRadio} from '@dev/devices/stand-in-radio';
import {standInReader} from '@dev/devices/stand-in-reader';
import {standInReaderDriver} from '@dev/devices/stand-in-reader-driver';
import {setSwitch} from '@dev/devices/switches';
import {openReaderSession} from '@services/card-reader/reader-session';

import {
  getLastDeviceEvent,
  getProblem,
  runToCompletion,
  setUpDevices,
} from './device-test';

const AMOUNT_PAISE = 150_000;

setUpDevices();

function openSession(readerState, peripheral = standInReader) {
  setSwitch('card_reader', readerState);
  return openReaderSession(
    addPeripherals(standInRadio, [peripheral]),
    standInReaderDriver,
    peripheral.id,
  );
}

async function runWithdrawal(session) {
  await runToCompletion(session.readCard(AMOUNT_PAISE, jest.fn()));
  return runToCompletion(session.requestCardAnswer(SAMPLE_ISSUER_RESPONSE));
}

test('card data that spans several packets is returned unchanged', async () => {
  const session = await openSession('ready');
  expect(
    await runToCompletion(session.readCard(AMOUNT_PAISE, jest.fn())),
  ).toEqual(SAMPLE_CARD);
});

test('prompts are reported in order', async () => {
  const onPrompt = jest.fn();
  const session = await openSession('ready');
  await runToCompletion(session.readCard(AMOUNT_PAISE, onPrompt));
  expect(onPrompt.mock.calls.flat()).toEqual(['insert_card', 'enter_pin']);
});

test.each([
  ['card_unreadable', 'card_unreadable'],
  ['waits_for_card', 'timeout'],
  ['waits_for_pin', 'timeout'],
  ['disconnects_at_card', 'disconnected'],
  ['disconnects_at_pin', 'disconnected'],
])(
  'reader state %s rejects readCard with %s',
  async (readerState, expected) => {
    const session = await openSession(readerState);
    expect(await getProblem(session.readCard(AMOUNT_PAISE, jest.fn()))).toBe(
      expected,
    );
  },
);

test.each([
  ['ready', 'approved'],
  ['card_refuses', 'declined'],
  ['disconnects_before_approval', 'interrupted'],
  ['disconnects_after_approval', 'interrupted'],
])(
  'reader state %s gives the card answer %s',
  async (readerState, expected) => {
    expect(await runWithdrawal(await openSession(readerState))).toBe(expected);
  },
);

test('a reader that never answers the approval gives interrupted', async () => {
  const session = await openSession('ready', {
    ...standInReader,
    acceptConnection: () => jest.fn(),
  });
  expect(
    await runToCompletion(session.requestCardAnswer(SAMPLE_ISSUER_RESPONSE)),
  ).toBe('interrupted');
});

test('close cancels an unfinished withdrawal on the reader', async () => {
  const session = await openSession('ready');
  await runToCompletion(session.readCard(AMOUNT_PAISE, jest.fn()));
  await session.close();
  expect(getLastDeviceEvent()).toBe('Reader shows Cancelled');
});

test('close sends no cancel after the card has answered', async () => {
  const session = await openSession('ready');
  await runWithdrawal(session);
  await session.close();
  expect(getLastDeviceEvent()).toBe('Reader shows ₹1,500');
});

test('close rejects a pending readCard', async () => {
  const session = await openSession('waits_for_card');
  setTimeout(session.close, 1000);
  expect(await getProblem(session.readCard(AMOUNT_PAISE, jest.fn()))).toBe(
    'disconnected',
  );
});
