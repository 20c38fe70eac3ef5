import {BILL_CATEGORIES} from '@contract';
import {buildBillAccount} from '@dev/seed/bills.seed';
import {getRefusal, setUpTestServer} from '@test/support/test-server';

const server = setUpTestServer();
let agent;

beforeEach(async () => {
  agent = await server.createUser({state: 'RJ'});
});

describe('searchBillers @bills', () => {
  const searchBillers = (query, category = 'electricity') =>
    agent.call('searchBillers', {category, query});

  test('replies stay under 5 KB among 20,000 billers', async () => {
    const replies = await Promise.all(
      BILL_CATEGORIES.map(category => searchBillers('', category)),
    );
    const billerCount = replies.reduce(
      (sum, reply) => sum + reply.match_count,
      0,
    );
    expect(billerCount).toBeGreaterThanOrEqual(20_000);
    for (const reply of replies)
      expect(JSON.stringify(reply).length).toBeLessThan(5000);
  });

  test("the agent's own state comes first", async () => {
    expect((await searchBillers('power')).billers[0].state).toBe('RJ');
  });

  test.each([' BENGAL  500 pow', 'swbp 500'])(
    '%j finds the last biller of the list',
    async query => {
      expect((await searchBillers(query)).billers).toMatchObject([
        {name: 'Sample West Bengal Power 500'},
      ]);
    },
  );

  test("repeated searches load the partner's list once", async () => {
    const listBillers = jest.spyOn(server.partners.bills, 'listBillers');
    await searchBillers('bi');
    await searchBillers('bihar');
    expect(listBillers).toHaveBeenCalledTimes(1);
  });
});

describe('fetchBill @bills', () => {
  const fetchBill = (overrides = {}) =>
    agent.call('fetchBill', {...buildBillAccount(), ...overrides});

  test('a fetch returns the name, the due amount and the date', async () => {
    expect((await fetchBill()).bill).toMatchObject({
      customer_name: 'Sample Customer',
      due_paise: 84_250,
      due_date: '2027-03-20',
    });
  });

  test('the partner receives clean values by name, without blank optional fields', async () => {
    const partnerFetch = jest.spyOn(server.partners.bills, 'fetchBill');
    await fetchBill({
      biller_id: 'water-1',
      values: ['ab 001234', ''],
      customer_mobile: '+91 81234 56789',
    });
    expect(partnerFetch.mock.lastCall[0]).toMatchObject({
      parameters: [{name: 'Connection ID', value: 'AB001234'}],
      customerMobile: '8123456789',
    });
  });

  test.each([
    {status: 'nothing_due'},
    {status: 'due', bill: {duePaise: 0}},
    {status: 'due', bill: {duePaise: -5000}},
  ])('the answer %j means that nothing is due', async outcome => {
    server.partners.bills.fetchBill = async () => outcome;
    expect(await fetchBill()).toEqual({bill: null});
  });

  test.each([
    ['unknown_account', 'bill_account_unknown'],
    ['unreachable', 'partner_unreachable'],
  ])('the answer %s is refused as %s', async (scripted, reason) => {
    await server.setPartnerSwitch(agent, 'next_bill_fetch', scripted);
    expect(await getRefusal(fetchBill())).toEqual({reason});
  });

  test.each([
    [{values: ['123']}, {field: 'values.0', code: 'field_too_short'}],
    [{values: []}, {reason: 'invalid_input'}],
    [{values: ['123456789012', 'extra']}, {reason: 'invalid_input'}],
    [
      {biller_id: 'insurance-1', values: [`${'1'.repeat(60)}!`, '01-01-1990']},
      {code: 'field_pattern'},
    ],
    [{biller_id: 'electricity-0'}, {reason: 'biller_unavailable'}],
    [{biller_id: 'broadband-1'}, {reason: 'bill_fetch_unsupported'}],
  ])('%j is refused with %j', async (overrides, expected) => {
    expect(await getRefusal(fetchBill(overrides))).toMatchObject(expected);
  });
});
