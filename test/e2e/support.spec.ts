import {randomUUID} from 'node:crypto';

import {SAMPLE_COMPANY_SETTINGS} from '@dev/seed/admin.seed';
import {buildTicketInput} from '@dev/seed/support.seed';
import {expect, test} from '@test/support/browser-test';
import {createNetwork} from '@test/support/network';
import {createNoisePhoto} from '@test/support/noise-photo';

import {submitWithdrawal} from './flows/withdrawal';

let admin, retailer;

test.beforeEach(async ({app, server}) => {
  ({admin, retailer} = await createNetwork(server));
  await app.signIn(retailer);
});

async function openNewThread(app) {
  const {id} = await retailer.call('createTicket', buildTicketInput());
  await app.tap('Support');
  await app.tap(/scanner not found/);
  return id;
}

test(
  'a ticket shows Answered with the reply after an admin replies',
  {tag: '@check-11'},
  async ({app}) => {
    const subject = `Top-up missing for ${retailer.mobile}`;
    await app.tap('Support');
    await app.tap('New ticket');
    await app.tap('Wallet', 'radio');
    await app.fill('Subject', subject);
    await app.fill('Message', 'I deposited ₹5,000 this morning.');
    await app.auditScreen('ticket-new');
    await app.pickPhoto('Photo (optional)', {
      name: 'screen.png',
      mimeType: 'image/png',
      buffer: await app.page.screenshot(),
    });
    await app.expectText('Photo added');
    await app.tap('Send ticket');
    await expect(app.getByTestId('ticket-message')).toContainText(
      'I deposited',
    );

    await app.signIn(admin);
    await app.tap(/^Tickets/);
    await app.expectText(subject);
    await app.auditScreen('tickets-admin');
    await app.tap(new RegExp(subject));
    await expect(app.getButton(/Attached photo/)).toBeVisible();
    await app.fill('Your reply', 'It is in your wallet now.');
    await app.auditScreen('ticket-admin');
    await app.tap('Send reply');
    await expect(app.getByTestId('ticket-message')).toContainText(
      'in your wallet',
    );

    await app.signIn(retailer);
    await app.tap('Support');
    await app.tap(new RegExp(`${subject}.*Answered`));
    await app.expectText('It is in your wallet now.');
    await app.auditScreen('ticket-answered');
  },
);

test('a reply appears in an open thread', async ({app}) => {
  const ticket_id = await openNewThread(app);
  await app.expectText('it is plugged in');
  await admin.call('replyToTicket', {
    client_ref: randomUUID(),
    ticket_id,
    body: 'Turn on OTG.',
  });
  await app.expectText('Turn on OTG.');
  await app.tap('Back');
  await expect(app.getButton(/scanner not found/)).toContainText('Answered');
  await app.auditScreen('support');
});

test('the agent closes a ticket and reopens it with a photo alone', async ({
  app,
}) => {
  await openNewThread(app);
  await app.tap('Close ticket');
  await app.expectText('This ticket is closed');
  await app.tap('Attach a photo');
  await app.pickPhoto('Photo (optional)', createNoisePhoto());
  await app.tap('Send reply');
  await app.expectText(/^Open$/);
  await expect(app.getButton(/Attached photo/)).toBeVisible();
});

test('a message retried after a lost response is stored once', async ({
  app,
  server,
}) => {
  const ticketId = await openNewThread(app);
  await app.fill('Your reply', 'It is a new scanner.');
  await app.dropNextReply('replyToTicket');
  await app.tap('Send reply');
  await app.expectText('Could not reach Khidki');
  await app.tap('Send reply');
  await expect(app.getField('Your reply')).toHaveValue('');
  expect(await server.readDocument(`tickets/${ticketId}`)).toMatchObject({
    message_count: 2,
  });
});

test('an offline reply is not sent and keeps its text', async ({app}) => {
  await openNewThread(app);
  await app.fill('Your reply', 'It is a new scanner.');
  await app.setOffline(true);
  await app.expectText('No internet');
  await app.tap('Send reply');
  await app.expectText('Nothing was sent');
  await expect(app.getField('Your reply')).toHaveValue('It is a new scanner.');
  await app.auditScreen('ticket-offline');
});

test('Get help on a receipt opens a ticket that links to the transaction', async ({
  app,
}) => {
  await submitWithdrawal(app);
  await app.expectText('Give ₹1,000');
  await app.auditScreen('receipt-help');
  await app.tap('Get help');
  await app.fill('Message', 'The customer got no SMS.');
  await app.tap('Send ticket');
  await expect(app.getByTestId('ticket-message')).toContainText('no SMS');
  await app.auditScreen('ticket-transaction');
  await app.tap(/XXXX 2346/);
  await expect(app.getByTestId('receipt')).toContainText('₹1,000');
});

test('the chat button opens the messaging link from the settings', async ({
  app,
}) => {
  const {messaging_url} = SAMPLE_COMPANY_SETTINGS;
  await admin.call('updateSettings', {
    pin: admin.pin,
    changes: {messaging_url},
  });
  await app.tap('Support');
  await app.expectText('No tickets yet');
  await app.auditScreen('support-empty');
  await app.tap(/Chat with us/);
  await app.expectText(messaging_url);
});
