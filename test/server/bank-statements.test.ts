import {randomUUID} from 'node:crypto';

import {DAY_MS, istDay} from '@contract';
import {buildStatementFile} from '@dev/seed/sample-files';
import {buildConfirmation, buildDepositInput} from '@dev/seed/wallet.seed';
import {ensureCompanyUpiAddress} from '@test/support/company-upi';
import {createNetwork, listAuditRecords} from '@test/support/network';
import {
  callSimultaneously,
  getRefusal,
  setUpTestServer,
} from '@test/support/test-server';

const UTR = '700912345678';
const OTHER_UTR = '700900000002';
const AMOUNT_PAISE = 600_000;
const CASH = {narration: 'CASH DEPOSIT BY - TEST AGENT'};

const server = setUpTestServer();
let admin, distributor, retailer;

beforeEach(async () => {
  ({admin, distributor, retailer} = await createNetwork(server));
});

const requestDeposit = (utr, payee = 'company', amountPaise = AMOUNT_PAISE) =>
  retailer.call('requestTopup', {
    ...buildDepositInput(amountPaise),
    utr,
    payee,
  });

async function requestQr() {
  await ensureCompanyUpiAddress(server.db);
  return retailer.call('requestTopup', {
    client_ref: randomUUID(),
    mode: 'online',
    amount_paise: AMOUNT_PAISE,
  });
}

function buildCredit({
  narration = `UPI/${UTR}/note`,
  amountPaise = AMOUNT_PAISE,
  ageDays = 0,
}) {
  return {narration, amountPaise, at: server.clock.now() - ageDays * DAY_MS};
}

const previewCredits = (credits = [{}], manager = admin) =>
  manager.call(
    'previewBankStatement',
    buildStatementFile(credits.map(buildCredit)),
  );

/** Returns the refusal reason of each top-up, or `null` for an approved one. */
async function approveMatches(topups, manager = admin) {
  const {refusals} = await manager.call('approveMatchedTopups', {
    ...buildConfirmation(manager),
    matches: topups.map(({id, credit}) => ({
      topup_id: id,
      credit_id: credit.id,
      utr: credit.reference,
    })),
  });
  return refusals.map(refusal => refusal?.reason ?? null);
}

const approveByHand = ({id}, utr) =>
  admin.call('approveTopup', {
    ...buildConfirmation(admin),
    topup_id: id,
    decision: 'approved',
    utr,
  });

describe('preview', () => {
  test('sorts top-ups and credits into matched, not found and unclaimed', async () => {
    await requestDeposit(UTR);
    await requestDeposit(OTHER_UTR);
    expect(await previewCredits([{}, CASH])).toMatchObject({
      matched: [{utr: UTR, credit: {row_number: 3}}],
      doubtful: [],
      not_found: [{utr: OTHER_UTR}],
      unclaimed: [CASH],
    });
  });

  test.each([
    ['amount_differs', UTR, [{amountPaise: AMOUNT_PAISE + 1}]],
    ['date_far', UTR, [{ageDays: 4}]],
    ['reference_repeated', UTR, [{}, {}]],
    [
      'reference_repeated',
      UTR,
      [{}, {narration: `REV-${UTR}`, amountPaise: -AMOUNT_PAISE}],
    ],
    ['reference_partial', UTR.slice(4), [{}]],
    [
      'reference_partial',
      'N27009000001',
      [{narration: 'NEFT/SBINN27009000001/TEST'}],
    ],
    ['reference_in_note', OTHER_UTR, [{narration: `UPI/${UTR}/${OTHER_UTR}`}]],
    ['no_reference', 'SLIP1234', [CASH]],
  ])('only suggests a credit with %s (row %#)', async (doubt, utr, credits) => {
    await requestDeposit(utr);
    expect(await previewCredits(credits)).toMatchObject({
      matched: [],
      doubtful: [{doubt}],
    });
  });

  test("matches only the bank's reference when the note holds a second", async () => {
    await requestDeposit(OTHER_UTR);
    await requestDeposit(UTR);
    expect(
      await previewCredits([{narration: `UPI/${UTR}/${OTHER_UTR}`}]),
    ).toMatchObject({
      matched: [{utr: UTR}],
      doubtful: [{utr: OTHER_UTR, doubt: 'credit_used'}],
    });
  });

  test.each([
    ['a short form', UTR.slice(4), UTR, {}],
    [
      "the note's reference",
      OTHER_UTR,
      UTR,
      {narration: `UPI/${UTR}/${OTHER_UTR}`},
    ],
    ['a cash slip', 'SLIP1234', 'SLIP5678', CASH],
  ])(
    'does not reuse a credit after an approval by hand of %s',
    async (_, firstUtr, secondUtr, credit) => {
      await approveByHand(await requestDeposit(firstUtr));
      await requestDeposit(secondUtr);
      expect(await previewCredits([credit])).toMatchObject({
        matched: [],
        doubtful: [{doubt: 'credit_used'}],
        unclaimed: [],
      });
    },
  );

  test("lists neither another payee's top-up nor one for cash", async () => {
    await requestDeposit(UTR);
    await retailer.call('requestTopup', {
      ...buildDepositInput(AMOUNT_PAISE),
      utr: null,
      terms: 'cash',
    });
    expect(await previewCredits([{}, CASH], distributor)).toMatchObject({
      matched: [],
      doubtful: [],
      not_found: [],
    });
  });

  test('stores no text of the file', async () => {
    await previewCredits([CASH]);
    expect(await server.dumpFirestore()).not.toContain('TEST AGENT');
  });
});

describe('approval', () => {
  test('credits and audits once, however often it is sent', async () => {
    await requestDeposit(UTR);
    const {matched} = await previewCredits();
    const {results} = await callSimultaneously(3, () =>
      approveMatches(matched),
    );
    expect(results).toEqual([[null], [null], [null]]);
    expect(await server.readBalance(retailer)).toBe(AMOUNT_PAISE);
    expect(await listAuditRecords(server, retailer)).toMatchObject([
      {action: 'approveTopup'},
    ]);
  });

  test('pays only one of two top-ups from one cash credit', async () => {
    await requestDeposit('SLIP1234');
    await requestDeposit('SLIP5678');
    const {doubtful} = await previewCredits([CASH]);
    expect((await approveMatches(doubtful)).sort()).toEqual([
      'bank_credit_used',
      null,
    ]);
  });

  test('leaves an overlapping file only its new cash credit', async () => {
    await requestDeposit('SLIP1234');
    await approveMatches((await previewCredits([CASH])).doubtful);
    await requestDeposit('SLIP5678');
    expect(await previewCredits([CASH, CASH])).toMatchObject({
      doubtful: [{doubt: 'no_reference', credit: {row_number: 4}}],
      unclaimed: [],
    });
  });

  test('of a short form claims the whole reference', async () => {
    await requestDeposit(UTR.slice(4));
    await approveMatches((await previewCredits()).doubtful);
    expect(await getRefusal(requestDeposit(UTR))).toMatchObject({
      reason: 'utr_used',
    });
  });

  test("gives a QR top-up the credit's reference", async () => {
    const {id, qr} = await requestQr();
    const {doubtful} = await previewCredits([
      {narration: `UPI/${UTR}/${qr.reference}`},
    ]);
    await approveMatches(doubtful);
    expect(await server.readDocument(`topups/${id}`)).toMatchObject({
      status: 'approved',
      utr: UTR,
    });
  });

  test('by a distributor refuses only what their wallet cannot pay', async () => {
    await requestDeposit(UTR, 'distributor');
    await requestDeposit(OTHER_UTR, 'distributor');
    const {matched} = await previewCredits(
      [{}, {narration: `UPI/${OTHER_UTR}`}],
      distributor,
    );
    expect(await approveMatches(matched, distributor)).toEqual([
      null,
      'low_balance',
    ]);
  });

  test("of another payee's top-up is refused", async () => {
    await requestDeposit(UTR);
    const {matched} = await previewCredits();
    expect(await approveMatches(matched, distributor)).toEqual(['forbidden']);
  });
});

describe("an approval by hand that quotes a row's second reference", () => {
  const NOTED = {narration: `UPI/${UTR}/${OTHER_UTR}`};
  const UTR_USED = {reason: 'utr_used', field: 'utr'};

  async function approveFromStatement(utr, credit) {
    await requestDeposit(utr);
    const {matched, doubtful} = await previewCredits([credit]);
    await approveMatches([...matched, ...doubtful]);
  }

  test.each([
    ['a UPI row', UTR, NOTED],
    ['a cash row', 'SLIP1234', {narration: `BY CASH SLIP1234 ${OTHER_UTR}`}],
  ])('is refused once %s has paid a top-up', async (_, utr, credit) => {
    await approveFromStatement(utr, credit);
    const topup = await requestDeposit(OTHER_UTR);
    expect(await getRefusal(approveByHand(topup))).toEqual(UTR_USED);
    expect(await server.readBalance(retailer)).toBe(AMOUNT_PAISE);
  });

  test('is refused for a QR top-up', async () => {
    await approveFromStatement(UTR, NOTED);
    const approval = approveByHand(await requestQr(), OTHER_UTR);
    expect(await getRefusal(approval)).toEqual(UTR_USED);
  });

  test("is refused while another request has the row's own UTR", async () => {
    await requestDeposit(UTR);
    await previewCredits([NOTED]);
    const topup = await requestDeposit(OTHER_UTR);
    expect(await getRefusal(approveByHand(topup))).toEqual(UTR_USED);
  });

  test('is refused for a row that 2.0.0 matched, once it is uploaded again', async () => {
    await approveFromStatement(UTR, NOTED);
    await server.db.recursiveDelete(server.db.collection('creditReferences'));
    await previewCredits([NOTED]);
    const topup = await requestDeposit(OTHER_UTR);
    expect(await getRefusal(approveByHand(topup))).toEqual(UTR_USED);
  });

  test('succeeds while no other top-up has the row', async () => {
    const topup = await requestDeposit(OTHER_UTR);
    await previewCredits([NOTED]);
    expect(await approveByHand(topup)).toMatchObject({status: 'approved'});
  });

  test('succeeds for another amount', async () => {
    await approveFromStatement(UTR, NOTED);
    const topup = await requestDeposit(OTHER_UTR, 'company', 2 * AMOUNT_PAISE);
    expect(await approveByHand(topup)).toMatchObject({status: 'approved'});
  });

  test("succeeds if the row is in another payee's statement", async () => {
    await requestDeposit(UTR, 'distributor');
    await previewCredits([NOTED], distributor);
    const topup = await requestDeposit(OTHER_UTR);
    expect(await approveByHand(topup)).toMatchObject({status: 'approved'});
  });

  test('can be replaced by a match with a row of its own', async () => {
    await approveFromStatement(UTR, NOTED);
    await approveFromStatement(OTHER_UTR, {narration: `UPI/${OTHER_UTR}`});
    expect(await server.readBalance(retailer)).toBe(2 * AMOUNT_PAISE);
  });

  test('is detected without storing that reference', async () => {
    await approveFromStatement(UTR, NOTED);
    expect(await server.dumpFirestore()).not.toContain(OTHER_UTR);
  });
});

describe('closing balance', () => {
  const readCompanyBalance = () => server.readDocument('bankBalances/company');

  test("is recorded under the uploader's own account", async () => {
    const {closing_paise} = await previewCredits([{}], distributor);
    expect(await server.readDocument(`bankBalances/${distributor.id}`)).toEqual(
      {closing_paise, day: istDay(server.clock.now())},
    );
    expect(await readCompanyBalance()).toBeUndefined();
  });

  test.each([
    ['an earlier day', [{ageDays: 1}]],
    ['earlier on the same day', [{}]],
    ['a future day', [{ageDays: -2}]],
  ])('is not replaced by a statement of %s', async (_, credits) => {
    const {closing_paise} = await previewCredits([{}, CASH]);
    await previewCredits(credits);
    expect(await readCompanyBalance()).toMatchObject({closing_paise});
  });

  test('is replaced by a statement of later on the same day', async () => {
    await previewCredits([{}]);
    const {closing_paise} = await previewCredits([{}, CASH]);
    expect(await readCompanyBalance()).toMatchObject({closing_paise});
  });
});
