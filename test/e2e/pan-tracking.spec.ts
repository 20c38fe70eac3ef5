import {buildPanInput} from '@dev/seed/pan.seed';
import {expect, test} from '@test/support/browser-test';
import {readPdfText} from '@test/support/pdf-text';

test.describe('PAN tracking', {tag: '@pan'}, () => {
  let agent;
  let transaction;

  test.beforeEach(async ({app, server}) => {
    agent = await server.createUser({balancePaise: 50_000});
    ({transaction} = await agent.call('submitPan', buildPanInput(agent.pin)));
    await app.signIn(agent);
    await app.tap('PAN card');
    await app.tap(new RegExp(transaction.payload.ack_no));
  });

  test("a status check brings the agency's rejection reason to the list", async ({
    app,
    server,
  }) => {
    await app.tap('Check status');
    await app.expectText('No change yet.');
    await app.auditScreen('pan-application');
    await server.setPartnerSwitch(agent, 'pan_progress', 'rejected');
    await app.tap('Check status');
    await app.expectText('Rejected');
    await app.tap('Back');
    await expect(app.getButton(/^Sample Applicant/)).toContainText(
      'the name differs',
    );
    await app.auditScreen('pan-list');
  });

  test('an application shares its receipt as a PDF', async ({app}) => {
    const {name, content} = await app.download('Share PDF');
    expect(name).toBe(`receipt-${transaction.reference}.pdf`);
    expect(readPdfText(content)).toContain(transaction.payload.ack_no);
  });
});
