import {buildConfirmation} from '@dev/seed/wallet.seed';
import {
  createEngineAt,
  insertEnquiries,
  TRANSFER,
  WITHDRAWAL,
} from '@test/support/dated-transactions';
import {readPdfPages} from '@test/support/pdf-text';
import {parseStatement} from '@test/support/statement-csv';
import {getRefusal, setUpTestServer} from '@test/support/test-server';

const server = setUpTestServer();
const MARCH = {from_day: '2027-03-01', to_day: '2027-03-31', language: 'en'};
const MORNING = '2027-03-10T10:00';
let agent;

beforeEach(async () => {
  await server.seedSlabs();
  agent = await server.createUser({balancePaise: 500_000});
});

function parseChunks(...chunks) {
  return parseStatement(
    Buffer.concat(chunks.map(({file}) => Buffer.from(file.base64, 'base64'))),
  );
}

async function fetchReferences(caller, overrides = {}) {
  const chunk = await caller.call('getStatementCsvChunk', {
    ...MARCH,
    ...overrides,
  });
  return parseChunks(chunk).rows.map(row => row.Reference);
}

function executeAt(istTime, order, user = agent) {
  return createEngineAt(server, istTime).execute(user, order);
}

describe('the CSV', () => {
  test('names the shop in its rows and in its file name', async () => {
    await executeAt(MORNING, WITHDRAWAL);
    const admin = await server.createUser({role: 'admin', shop_name: 'Office'});
    const chunk = await admin.call('getStatementCsvChunk', {
      ...MARCH,
      user_id: agent.id,
    });
    expect(parseChunks(chunk).rows).toMatchObject([
      {Shop: 'Sample Seva Kendra'},
    ]);
    expect(chunk.file.name).toBe(
      'statement-sample-seva-kendra-2027-03-01-to-2027-03-31.csv',
    );
  });

  test('covers whole IST days, newest first', async () => {
    await executeAt('2027-03-10T23:59:59.999', WITHDRAWAL);
    const first = await executeAt('2027-03-11T00:00', WITHDRAWAL);
    const last = await executeAt('2027-03-31T23:59:59.999', WITHDRAWAL);
    await executeAt('2027-04-01T00:00', WITHDRAWAL);
    expect(await fetchReferences(agent, {from_day: '2027-03-11'})).toEqual([
      last.reference,
      first.reference,
    ]);
  });

  test('is filtered by service', async () => {
    await executeAt(MORNING, WITHDRAWAL);
    const {reference} = await executeAt(MORNING, TRANSFER);
    expect(await fetchReferences(agent, {service: 'dmt'})).toEqual([reference]);
  });

  test('has each row once when a chunk ends among equal timestamps', async () => {
    await insertEnquiries(server, agent, MORNING, 1002);
    const first = await agent.call('getStatementCsvChunk', MARCH);
    const second = await agent.call('getStatementCsvChunk', {
      ...MARCH,
      cursor: first.next_cursor,
    });
    const references = parseChunks(first, second).rows.map(
      row => row.Reference,
    );
    expect([references.length, new Set(references).size]).toEqual([1002, 1002]);
  });

  test('totals the exported rows when a status changes between chunks', async () => {
    await insertEnquiries(server, agent, MORNING, 999);
    const engine = createEngineAt(server, '2027-03-10T18:00');
    const transfer = await engine.execute(agent, TRANSFER);
    const first = await agent.call('getStatementCsvChunk', MARCH);
    await engine.settle(transfer, 'reversed');
    const second = await agent.call('getStatementCsvChunk', {
      ...MARCH,
      cursor: first.next_cursor,
    });
    expect(parseChunks(first, second).totalsRow).toMatchObject({
      Status: 'Successful: 1000',
      Amount: '1000.00',
    });
  });

  test('refuses a reversed range', async () => {
    expect(
      await getRefusal(fetchReferences(agent, {to_day: '2027-02-28'})),
    ).toEqual({
      reason: 'invalid_input',
      field: 'to_day',
      code: 'day_range_order',
    });
  });
});

describe('the PDF', () => {
  test('repeats the headings on each page', async () => {
    await insertEnquiries(server, agent, MORNING, 60);
    const headings = expect.stringContaining('Date Reference Service');
    expect(readPdfPages(await agent.call('getStatementPdf', MARCH))).toEqual([
      headings,
      headings,
    ]);
  });

  test('refuses more than 2,000 rows', async () => {
    await insertEnquiries(server, agent, MORNING, 2001);
    expect(await getRefusal(agent.call('getStatementPdf', MARCH))).toEqual({
      reason: 'statement_too_long',
      max_rows: 2000,
    });
  });
});

describe("another user's statement", () => {
  test('is available to their distributor', async () => {
    const distributor = await server.createUser({role: 'distributor'});
    const retailer = await server.createUser({parentId: distributor.id});
    const {reference} = await executeAt(MORNING, WITHDRAWAL, retailer);
    expect(await fetchReferences(distributor, {user_id: retailer.id})).toEqual([
      reference,
    ]);
  });

  test('is available to an admin', async () => {
    const admin = await server.createUser({role: 'admin'});
    const {reference} = await executeAt(MORNING, WITHDRAWAL);
    expect(await fetchReferences(admin, {user_id: agent.id})).toEqual([
      reference,
    ]);
  });

  test('is available to an admin after the account is deleted', async () => {
    const admin = await server.createUser({role: 'admin'});
    const owner = await server.createUser();
    const {reference} = await executeAt(
      MORNING,
      {...WITHDRAWAL, status: 'failed'},
      owner,
    );
    await owner.call('deleteAccount', buildConfirmation(owner));
    expect(await fetchReferences(admin, {user_id: owner.id})).toEqual([
      reference,
    ]);
  });

  test.each([
    ['retailer', 'getStatementCsvChunk'],
    ['distributor', 'getStatementCsvChunk'],
    ['distributor', 'getStatementPdf'],
  ])('is refused to an unrelated %s by %s', async (role, callName) => {
    const caller = await server.createUser({role});
    expect(
      await getRefusal(caller.call(callName, {...MARCH, user_id: agent.id})),
    ).toEqual({reason: 'forbidden'});
  });
});
