import {istDay} from '@contract';
import {buildDepositInput} from '@dev/seed/wallet.seed';
import {
  AMOUNT_PAISE,
  OTHER_UTR,
  setUpBankStatements,
  UTR,
} from '@test/support/bank-statements';
import {listAuditRecords} from '@test/support/network';
import {
  callSimultaneously,
  getRefusal,
  setUpTestServer,
} from '@test/support/test-server';

const CASH = {narration: 'CASH DEPOSIT BY - TEST AGENT'};

const server = setUpTestServer();
const {
  network,
  requestDeposit,
  requestQr,
  previewCredits,
  approveMatches,
  approveByHand,
} = setUpBankStatements(server);
let distributor, retailer;

beforeEach(() => {
  ({distributor, retailer} = network);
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
