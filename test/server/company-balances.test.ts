import {DAY_MS} from '@contract';
import {setPartnerSwitch} from '@dev/partners/switches';
import {buildStatementFile, buildTopupCredit} from '@dev/seed/sample-files';
import {buildConfirmation, buildDepositInput} from '@dev/seed/wallet.seed';
import {SAMPLE_DOWNLOADS} from '@dev/server/sample-downloads';
import {createAdmin} from '@test/support/admin';
import {buildCompanyEntryInput} from '@test/support/calls/company-calls';
import {
  callSimultaneously,
  getRefusal,
  setUpTestServer,
} from '@test/support/test-server';

const server = setUpTestServer();
const BANK_CREDIT = {
  kind: 'other_in',
  partner_id: null,
  day: '2027-03-09',
};
let admin;

beforeEach(async () => {
  admin = await createAdmin(server);
});

const recordEntry = changes =>
  admin.call('recordCompanyEntry', buildCompanyEntryInput(admin, changes));
const cancelEntry = ({id}) =>
  admin.callWithPin('cancelCompanyEntry', {entry_id: id});
const compareBalances = () => admin.call('compareBalances', {});
const comparePartner = async partnerId =>
  (await compareBalances()).partners.find(
    ({partner_id}) => partner_id === partnerId,
  );
const saveStatement = day =>
  server.db.doc('bankBalances/company').set({closing_paise: 700_000, day});

async function approveStatement(file) {
  const {matched} = await admin.call('previewBankStatement', file);
  await admin.call('approveMatchedTopups', {
    ...buildConfirmation(admin),
    matches: matched.map(({id, credit}) => ({
      topup_id: id,
      credit_id: credit.id,
    })),
  });
}

describe('an entry', () => {
  test.each([
    ['opening_balance', null, 'company:bank', 'company:opening'],
    ['opening_balance', 'sample-pan', 'partner:sample-pan', 'company:opening'],
    ['bank_to_partner', 'sample-pan', 'partner:sample-pan', 'company:bank'],
    ['partner_to_bank', 'sample-pan', 'company:bank', 'partner:sample-pan'],
    ['tds_paid', null, 'company:tax_withheld', 'company:bank'],
    ['gst_paid', null, 'company:gst_paid', 'company:bank'],
    ['other_in', null, 'company:bank', 'company:other'],
    ['other_out', null, 'company:other', 'company:bank'],
  ])(
    'of %s with partner %s debits %s and credits %s',
    async (kind, partner_id, debit_account, credit_account) => {
      const {id} = await recordEntry({kind, partner_id});
      const {legs} = await server.readDocument(`journal/company_${id}_0`);
      expect(legs).toEqual([
        {debit_account, credit_account, amount_paise: 500_000},
      ]);
    },
  );

  test.each([
    [{partner_id: 'unknown-partner'}, 'partner_id'],
    [{partner_id: null}, 'partner_id'],
    [{kind: 'tds_paid'}, 'partner_id'],
    [{day: '2027-03-11'}, 'day'],
  ])('with %j is refused on %s', async (changes, field) => {
    expect(await getRefusal(recordEntry(changes))).toMatchObject({
      reason: 'invalid_input',
      field,
    });
  });

  test('that is sent three times at once posts once', async () => {
    const input = buildCompanyEntryInput(admin);
    await callSimultaneously(3, () => admin.call('recordCompanyEntry', input));
    expect((await comparePartner('sample-bank')).books_paise).toBe(500_000);
  });

  test('that is cancelled twice is undone once', async () => {
    const entry = await recordEntry();
    await callSimultaneously(2, () => cancelEntry(entry));
    expect((await comparePartner('sample-bank')).books_paise).toBe(0);
  });
});

describe("the bank's balance in the books", () => {
  test('has nothing to be compared with before the first statement', async () => {
    await recordEntry(BANK_CREDIT);
    expect(await compareBalances()).toMatchObject({
      bank: null,
      bank_books_paise: 500_000,
    });
  });

  test("includes money that moved by the statement's day and was recorded later", async () => {
    await saveStatement('2027-03-09');
    await recordEntry(BANK_CREDIT);
    await server.runJob('sumJournal');
    expect((await compareBalances()).bank).toMatchObject({
      reported_paise: 700_000,
      books_paise: 500_000,
    });
  });

  test("excludes money that moved after the statement's day", async () => {
    await saveStatement('2027-03-08');
    await recordEntry(BANK_CREDIT);
    expect((await compareBalances()).bank.books_paise).toBe(0);
  });

  test('includes an opening balance, whatever its date', async () => {
    await saveStatement('2027-03-08');
    await recordEntry({...BANK_CREDIT, kind: 'opening_balance'});
    expect((await compareBalances()).bank.books_paise).toBe(500_000);
  });

  test("excludes an entry that was cancelled after the statement's day", async () => {
    await saveStatement('2027-03-10');
    const entry = await recordEntry(BANK_CREDIT);
    server.clock.advance(DAY_MS);
    await cancelEntry(entry);
    expect((await compareBalances()).bank.books_paise).toBe(0);
  });

  test("includes the top-ups that yesterday's statement approved today", async () => {
    const agent = await server.createUser();
    const topup = await agent.call('requestTopup', buildDepositInput());
    server.clock.advance(DAY_MS);
    await approveStatement(buildStatementFile([buildTopupCredit(topup)], 0));
    expect((await compareBalances()).bank).toMatchObject({
      reported_paise: topup.amount_paise,
      books_paise: topup.amount_paise,
      later_topups_paise: 0,
    });
  });

  test("differs from the dev panel's sample statement only by its unclaimed credit and its debit", async () => {
    await recordEntry(BANK_CREDIT);
    const agent = await server.createUser();
    await agent.call('requestTopup', buildDepositInput());
    await approveStatement(
      await SAMPLE_DOWNLOADS.company_statement(server.dependencies),
    );
    const {reported_paise, books_paise} = (await compareBalances()).bank;
    expect(reported_paise - books_paise).toBe(123_400 - 11_800);
  });

  test("names the top-ups that were approved by hand after the statement's day", async () => {
    await saveStatement('2027-03-09');
    const agent = await server.createUser();
    const topup = await agent.call('requestTopup', buildDepositInput());
    await admin.call('approveTopup', {
      ...buildConfirmation(admin),
      topup_id: topup.id,
      decision: 'approved',
    });
    expect((await compareBalances()).bank).toMatchObject({
      books_paise: 0,
      later_topups_paise: topup.amount_paise,
    });
  });
});

describe("a partner's balance", () => {
  test('is set beside the books', async () => {
    await recordEntry();
    await setPartnerSwitch(server.db, 'reported_balance', 'short');
    expect(await comparePartner('sample-bank')).toMatchObject({
      books_paise: 500_000,
      reported_paise: 450_000,
    });
  });

  test.each([
    ['unsupported', 'is absent', undefined],
    [
      'unreachable',
      'throws',
      () => Promise.reject(new Error('Sample failure')),
    ],
    ['unreachable', 'returns a fraction', async () => 10.5],
  ])('is %s if fetchBalance %s', async (status, _description, fetchBalance) => {
    server.partners.pan.fetchBalance = fetchBalance;
    expect((await comparePartner('sample-pan')).status).toBe(status);
  });

  test('is still listed after the partner is removed', async () => {
    await recordEntry({partner_id: 'sample-pan'});
    await server.runJob('sumJournal');
    delete server.partners.pan;
    expect((await comparePartner('sample-pan')).books_paise).toBe(500_000);
  });
});
