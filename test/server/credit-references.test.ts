import {
  AMOUNT_PAISE,
  OTHER_UTR,
  setUpBankStatements,
  UTR,
} from '@test/support/bank-statements';
import {listWrittenPaths} from '@test/support/spy-on-writes';
import {getRefusal, setUpTestServer} from '@test/support/test-server';

const NOTED = {narration: `UPI/${UTR}/${OTHER_UTR}`};

const server = setUpTestServer();
const {
  network,
  requestDeposit,
  requestQr,
  previewCredits,
  approveMatches,
  approveByHand,
} = setUpBankStatements(server);

describe("an approval by hand that quotes a row's second reference", () => {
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
    expect(await server.readBalance(network.retailer)).toBe(AMOUNT_PAISE);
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

  test('succeeds for a NEFT reference that shares only its first 12 digits', async () => {
    await approveFromStatement(UTR, {
      narration: `UPI/${UTR}/HDFCN52027010900000001`,
    });
    const topup = await requestDeposit('HDFCN52027010900000002');
    expect(await approveByHand(topup)).toMatchObject({status: 'approved'});
  });

  test('is refused for a NEFT reference without its bank code', async () => {
    await approveFromStatement(UTR, {
      narration: `UPI/${UTR}/HDFCN52027010900000001`,
    });
    const topup = await requestDeposit('52027010900000001');
    expect(await getRefusal(approveByHand(topup))).toEqual(UTR_USED);
  });

  test("blocks a later one with the row's own UTR", async () => {
    const first = await requestDeposit(OTHER_UTR);
    await previewCredits([NOTED]);
    await approveByHand(first);
    const second = await requestDeposit(UTR);
    expect(await getRefusal(approveByHand(second))).toEqual(UTR_USED);
  });

  test("blocks a later one with the row's own UTR, once the row is uploaded", async () => {
    await approveByHand(await requestDeposit(OTHER_UTR));
    await previewCredits([NOTED]);
    const second = await requestDeposit(UTR);
    expect(await getRefusal(approveByHand(second))).toEqual(UTR_USED);
  });

  test('does not block that row if its UTR has a row of its own', async () => {
    await approveByHand(await requestDeposit(OTHER_UTR));
    const second = await requestDeposit(UTR);
    await previewCredits([{narration: `UPI/${OTHER_UTR}`}, NOTED]);
    expect(await approveByHand(second)).toMatchObject({status: 'approved'});
  });

  test("excludes a simultaneous one with the row's third reference", async () => {
    const thirdUtr = '700900000003';
    const topups = [
      await requestDeposit(OTHER_UTR),
      await requestDeposit(thirdUtr),
    ];
    await previewCredits([{narration: `${NOTED.narration}/${thirdUtr}`}]);
    await Promise.allSettled(topups.map(topup => approveByHand(topup)));
    expect(await server.readBalance(network.retailer)).toBe(AMOUNT_PAISE);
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
    await previewCredits([NOTED], network.distributor);
    const topup = await requestDeposit(OTHER_UTR);
    expect(await approveByHand(topup)).toMatchObject({status: 'approved'});
  });

  test('can be replaced by a match with a row of its own', async () => {
    await approveFromStatement(UTR, NOTED);
    await approveFromStatement(OTHER_UTR, {narration: `UPI/${OTHER_UTR}`});
    expect(await server.readBalance(network.retailer)).toBe(2 * AMOUNT_PAISE);
  });

  test('is detected without storing that reference', async () => {
    await approveFromStatement(UTR, NOTED);
    expect(await server.dumpFirestore()).not.toContain(OTHER_UTR);
  });
});

test("a second upload does not rewrite a row's references", async () => {
  await requestDeposit(UTR);
  const upload = () => previewCredits([NOTED]);
  const referencesPath = expect.stringMatching(/^creditReferences/);
  expect(await listWrittenPaths(upload)).toContainEqual(referencesPath);
  expect(await listWrittenPaths(upload)).not.toContainEqual(referencesPath);
});
