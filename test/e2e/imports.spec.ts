import {randomInt} from 'node:crypto';

import {buildWithdrawalInput} from '@dev/seed/aeps.seed';
import {
  buildAgentCells,
  buildAgentsFile,
  buildReportFile,
  buildStatementFile,
  buildTopupCredit,
} from '@dev/seed/sample-files';
import {buildDepositInput} from '@dev/seed/wallet.seed';
import {createAdmin} from '@test/support/admin';
import {expect, test} from '@test/support/browser-test';

import {confirmWithPin, openConsoleEntry} from './flows/admin';
import {
  approveAllMatched,
  chooseFile,
  openBankStatement,
} from './flows/imports';

test(
  'a statement approves its matches with one PIN, and a cash deposit separately',
  {tag: ['@import', '@company']},
  async ({app, server}) => {
    const [admin, agent] = await Promise.all([
      createAdmin(server),
      server.createUser(),
    ]);
    const requestDeposit = changes =>
      agent.call('requestTopup', {...buildDepositInput(100_000), ...changes});
    const statement = buildStatementFile([
      buildTopupCredit(await requestDeposit()),
      buildTopupCredit(await requestDeposit()),
      {
        ...buildTopupCredit(await requestDeposit({utr: 'SLIP1234'})),
        narration: 'CASH DEPOSIT BY - SAMPLE AGENT',
      },
    ]);
    await app.signIn(admin);
    await openBankStatement(app);
    await chooseFile(app, {
      file_name: 'statement.pdf',
      base64: btoa('%PDF-1.7'),
    });
    await app.expectText('This is a PDF');
    await app.auditScreen('bank-statement-refused');

    await chooseFile(app, statement);
    await app.expectText('Matched (2)');
    await app.auditScreen('bank-statement');
    await approveAllMatched(app, admin);
    await app.expectText('Approved: 2 of 2');
    await app.getText('check the slip').scrollIntoViewIfNeeded();
    await app.auditScreen('bank-statement-doubtful');
    await app.tap('Approve');
    await confirmWithPin(app, admin, 'Approve ₹1,000');
    await app.expectText('Doubtful (0)');
    expect(await server.readBalance(agent)).toBe(300_000);
  },
);

test(
  "a partner's report lists a difference, which opens its transaction",
  {tag: '@import'},
  async ({app, server}) => {
    const [admin, agent] = await Promise.all([
      createAdmin(server),
      server.createUser(),
    ]);
    const {transaction} = await agent.call('aepsTxn', buildWithdrawalInput());
    await app.signIn(admin);
    await openConsoleEntry(app, "Partner's report");
    await chooseFile(
      app,
      buildReportFile([
        {...transaction, status: 'FAILED'},
        {...transaction, reference: 'UNKNOWN1'},
      ]),
    );
    await app.expectText('Only theirs (1)');
    await app.auditScreen('partner-report');
    await app.tap(/Theirs \(row 2\): Failed/);
    await app.expectText(transaction.provider_ref);
  },
);

test(
  'an imported agent signs in with their PAN and finds their balance',
  {tag: '@import'},
  async ({app, server}) => {
    const admin = await createAdmin(server);
    // Browser tests share one Auth project.
    const agent = buildAgentCells(randomInt(9000));
    await app.signIn(admin);
    await openConsoleEntry(app, 'Move agents in');
    const {content} = await app.download('Get the template');
    const badRow = Buffer.from(
      'Sample,Shop,83000,sample@example.com,MOVPS1000Z,Goa',
    );
    await chooseFile(app, {
      file_name: 'agents.csv',
      base64: Buffer.concat([content, badRow]).toString('base64'),
    });
    await app.expectText('Row 2 · Mobile: 83000');
    await app.auditScreen('agent-import-problems');

    await chooseFile(app, buildAgentsFile([agent]), 'Change file');
    await app.tap('Import agents (1)');
    await app.fill('Total of the opening balances (₹)', '999');
    await app.tap('Continue');
    await app.expectText("This differs from the file's total");
    await app.fill('Total of the opening balances (₹)', '1000');
    await app.tap('Continue');
    await confirmWithPin(app, admin, 'Import now');
    await app.expectText('Imported: 1 of 1');
    await app.expectText('Ready (0)');
    await app.auditScreen('agent-import');

    await app.tap('Back');
    await app.tap('Back');
    await app.tap(/^Profile/);
    await app.tap('Sign out');
    await app.page
      .getByRole('dialog')
      .getByRole('button', {name: /^Sign out/})
      .click();
    await app.tap(/First sign-in/);
    await app.fill('Mobile number', agent.mobile);
    await app.tap('Send OTP');
    await app.fill('PAN number', agent.pan);
    await app.fill('OTP', await server.readOtp(agent.mobile));
    await app.fill('New password', 'sample-password');
    await app.auditScreen('first-sign-in-pan');
    await app.tap('Set password');
    await app.expectText('Choose a 4-digit PIN');
    await app.enterPin('2580');
    await app.enterPin('2580');
    await app.expectText('₹1,000');
  },
);
