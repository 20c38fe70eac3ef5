import {expect, test} from '@test/support/browser-test';
import {readPdfText} from '@test/support/pdf-text';

import {
  addPanPhoto,
  fillNewPan,
  fillPanDetails,
  fillPanDocuments,
  openPanCheckout,
  payPanFee,
  submitNewPan,
} from './flows/pan';

const AADHAAR_PATTERN = /2341.?2341.?2346/;

test.describe('PAN form', {tag: '@pan'}, () => {
  let agent;

  test.beforeEach(async ({app, server}) => {
    agent = await server.createUser({balancePaise: 50_000});
    await app.signIn(agent);
    await app.tap('PAN card');
  });

  test('a new application shows its fee and margin, and ends in a PDF receipt', async ({
    app,
  }) => {
    await fillNewPan(app);
    await app.expectText('15 Aug 1990');
    await app.auditScreen('pan-review');
    await openPanCheckout(app);
    await expect(app.getByRole('dialog', 'PAN application')).toContainText(
      'Fee₹107Your margin (in the fee)₹10',
    );
    await app.auditScreen('pan-pin');
    await payPanFee(app, agent);
    await app.expectText('Collect ₹107');
    await app.auditScreen('pan-receipt');
    await app.tap('Share');
    const {content} = await app.download('Download PDF');
    expect(readPdfText(content)).toMatch(
      /₹107.*Sample Applicant.*Form 93 Acknowledgement \d{15}/,
    );
  });

  test('a correction is submitted as CR-01', async ({app}) => {
    await app.tap(/^PAN correction/);
    await app.fill('Existing PAN', 'abcpd1234z');
    await app.tap('Name', 'checkbox');
    await app.auditScreen('pan-correction');
    await app.tap('Continue');
    await fillPanDetails(app);
    await addPanPhoto(app, 'Proof of the change');
    await fillPanDocuments(app);
    await app.auditScreen('pan-documents');
    await app.tap('Continue');
    await openPanCheckout(app);
    await payPanFee(app, agent);
    await expect(app.getByTestId('receipt')).toContainText('CR-01');
  });

  test('an incomplete step names each error', async ({app}) => {
    await app.tap(/^New PAN/);
    await app.fill('Date of birth', '15/08/90');
    await app.tap('Continue');
    await app.expectText('Fill this in.');
    await app.expectText('all 4 digits of the year');
    await app.expectText('Choose one.');
    await app.auditScreen('pan-invalid');
  });

  test('an edit returns straight to the review', async ({app}) => {
    await fillNewPan(app);
    await app.tap('Edit: Applicant');
    await app.fill('Middle name (if any)', 'Edited');
    await app.tap('Continue');
    await app.expectText('Sample Edited Applicant');
  });

  test('Back goes one step at a time, and asks before the photos are lost', async ({
    app,
  }) => {
    await fillNewPan(app);
    for (const stepNumber of [4, 3, 2, 1]) {
      await app.tap('Back');
      await app.expectText(`Step ${stepNumber} of 5`);
    }
    await app.tap('Back');
    await app.tap('Leave');
    await app.expectText('Draft: New PAN');
  });

  test('a refused camera shows how to allow it, and the gallery still works', async ({
    app,
  }) => {
    await app.setDeviceSwitch('camera', 'denied');
    await app.tap(/^New PAN/);
    await fillPanDetails(app);
    await app
      .getByRole('group', 'Proof of identity')
      .getByRole('button', {name: 'Camera'})
      .click();
    await expect(app.getButton('Open settings')).toBeVisible();
    await app.auditScreen('pan-camera-refused');
    await addPanPhoto(app, 'Proof of identity');
  });

  test('a draft survives a restart with its photos and without the Aadhaar number', async ({
    app,
  }) => {
    await fillNewPan(app);
    await app.restartAndUnlock(agent);
    await app.expectText('A PAN application is not finished');
    await app.auditScreen('dashboard-interrupted-form');
    await app.tap('PAN card');
    await app.expectText('Sample Applicant');
    await app.auditScreen('pan-draft');
    await app.tap('Continue draft');
    await expect(app.getField('Aadhaar number')).toHaveValue('');
    await app.expectText('Photo added');
  });

  test('a failed submission refunds the fee and keeps the form', async ({
    app,
    server,
  }) => {
    await server.setPartnerSwitch(agent, 'next_pan_outcome', 'provider_down');
    await submitNewPan(app, agent);
    await app.expectText('Return ₹107');
    expect(await server.readBalance(agent)).toBe(50_000);
    await app.tap('Try again');
    await app.tap('Submit for ₹107');
    await payPanFee(app, agent);
    await app.expectText('Collect ₹107');
  });

  test(
    "the draft of a pending submission outlasts the next customer's, and is offered after it fails",
    {tag: '@cash'},
    async ({app, server}) => {
      await server.setPartnerSwitch(agent, 'next_pan_outcome', 'pending');
      await submitNewPan(app, agent);
      await app.tap('Done');
      await app.tap('PAN card');
      await app.expectText('Waiting');
      await app.expectNoText('Continue draft');
      await app.tap(/^New PAN/);
      await app.fill('First name', 'Second');
      await app.tap('Back');
      await server.settleLatest(agent, 'failed');
      await app.expectText('Refunded');
      await expect(
        app.page.getByRole('button', {name: 'Continue draft'}),
      ).toHaveCount(2);
      await app.auditScreen('pan-drafts');
      await app.tap('Continue draft');
      await app.expectText('Step 4 of 5');
    },
  );

  test('a success leaves no draft, Aadhaar number or document anywhere', async ({
    app,
    server,
  }) => {
    const request = app.page.waitForRequest(/submitPan$/, {timeout: 0});
    await submitNewPan(app, agent);
    await app.expectText('Collect ₹107');
    const {signature} = (await request).postDataJSON().data.documents;
    const stored = [
      await server.dumpFirestore(),
      server.readLogs(),
      await app.dumpStorage(),
    ].join();
    expect(stored).not.toMatch(AADHAAR_PATTERN);
    expect(stored).not.toContain(signature);
    expect(stored).not.toContain('Sample Mother');
  });

  test('offline, the form can still be filled in', async ({app}) => {
    await app.expectText('No applications yet');
    await app.auditScreen('pan-empty');
    await app.setOffline(true);
    await app.tap(/^New PAN/);
    await app.expectText('No internet');
    await expect(app.getButton('Continue')).toBeEnabled();
  });
});
