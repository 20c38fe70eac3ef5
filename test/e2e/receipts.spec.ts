import {PNG} from 'pngjs';

import {PICTURE_EVENT_PREFIX} from '@dev/devices/events';
import {smsCollection} from '@dev/partners/sms';
import {generateRemitterMobile} from '@dev/seed/transfer.seed';
import {expect, test} from '@test/support/browser-test';
import {readPdfText} from '@test/support/pdf-text';

import {getDeviceEvent} from './flows/card-withdrawal';
import {submitWithdrawal} from './flows/withdrawal';

const getUtterances = app => app.page.getByTestId('utterance');

async function readPrintedPicture(app) {
  const source = await getDeviceEvent(app).locator('img').getAttribute('src');
  return Buffer.from(source.replace(PICTURE_EVENT_PREFIX, ''), 'base64');
}

test(
  'a receipt goes by SMS, and Next customer records the cash and opens an empty form',
  {tag: '@counter'},
  async ({app, server}) => {
    const agent = await server.createUser();
    const mobile = generateRemitterMobile();
    await app.signIn(agent);
    await submitWithdrawal(app);
    await app.tap('Share');
    await app.auditScreen('receipt-share');
    await app.tap('Send by SMS');
    await app.fill("Customer's mobile", mobile);
    await app.auditScreen('receipt-sms');
    await app.tap('Send SMS');
    await app.expectText(`SMS sent to ${mobile}.`);
    const sms = await smsCollection(server.db).doc(`${mobile}-receipt`).get();
    expect(sms.get('text')).toContain('withdrawal Rs.1,000: Successful');

    await expect(app.getField("Customer's mobile")).toBeHidden();
    await app.tap('Close');
    await app.tap('Next customer');
    await expect(app.getField('Aadhaar number')).toHaveValue('');
    await expect
      .poll(() => server.listTransactions(agent))
      .toMatchObject([{needs_follow_up: false, cash_paise: -100_000}]);
    expect(await app.dumpStorage()).not.toContain(mobile);
  },
);

test(
  'an English app gives a Hindi receipt, slip and PDF with a Tamil shop name',
  {tag: '@languages'},
  async ({app, server}) => {
    await app.signIn(await server.createUser({shop_name: 'முருகன் அங்காடி'}));
    await submitWithdrawal(app);
    await app.select('Receipt language', 'हिन्दी');
    await expect(app.getByTestId('receipt')).toContainText('आधार निकासी');
    await app.expectText('Give ₹1,000');
    await app.auditScreen('receipt-language');

    await app.tap('Print');
    await app.tap(/^Sample Printer/);
    const {data, width, height} = PNG.sync.read(await readPrintedPicture(app));
    const inkShare =
      data.filter(byte => byte === 0).length / 3 / (width * height);
    expect(inkShare).toBeGreaterThan(0.03);
    expect(inkShare).toBeLessThan(0.3);

    await app.tap('Share');
    const {content} = await app.download('Share PDF');
    expect(readPdfText(content)).toContain('முருகன் அங்காடி ₹1,000 सफल');
  },
);

test(
  "a pending result and its outcome are each spoken once, in the customers' language",
  {tag: '@languages'},
  async ({app, server}) => {
    const agent = await server.createUser();
    await server.setPartnerSwitch(agent, 'next_aeps_outcome', 'pending');
    await app.signIn(agent);
    await app.tap('Devices');
    await app.select('Receipt language', 'हिन्दी');
    await app.tap('Back');
    await submitWithdrawal(app);
    await expect(app.getButton('Check now')).toBeVisible();

    const [transaction] = await server.listTransactions(agent);
    await server.setPartnerStatus(transaction, 'success');
    await app.tap('Check now');
    await app.expectText('Give ₹1,000');
    await app.select('Receipt language', 'English');
    await expect(getUtterances(app)).toHaveText([
      'hi-IN: आधार निकासी का नतीजा अभी नहीं आया है।',
      'hi-IN: ₹1,000 निकाले गए।',
    ]);
  },
);

test(
  'with speech off a result is spoken only on request, and a missing voice is explained',
  {tag: '@languages'},
  async ({app, server}) => {
    await app.signIn(await server.createUser());
    await app.tap('Devices');
    await app.tap('Speak each result aloud', 'checkbox');
    await app.tap('Back');
    await submitWithdrawal(app);
    await app.tap('Speak the result');
    await expect(getUtterances(app)).not.toHaveCount(0);

    await app.setDeviceSwitch('speech', 'no_engine');
    await app.tap('Speak the result');
    await app.expectText('This phone cannot speak English.');
    await expect(getUtterances(app)).toHaveText(['en-IN: ₹1,000 withdrawn.']);
  },
);
