import {randomUUID} from 'node:crypto';

import {MAX_TICKET_MESSAGE_COUNT} from '@contract';
import {buildWithdrawalInput, SAMPLE_AADHAAR} from '@dev/seed/aeps.seed';
import {buildTicketInput} from '@dev/seed/support.seed';
import {fetchAll} from '@server/db/collection';
import {ticketMessagesCollection} from '@server/db/support.collections';
import {createNetwork, listAuditRecords} from '@test/support/network';
import {
  callSimultaneously,
  getRefusal,
  setUpTestServer,
} from '@test/support/test-server';

const JPEG_HEADER = '/9j/4AAQ';

const server = setUpTestServer();
let admin, distributor, retailer, ticketId;

beforeEach(async () => {
  ({admin, distributor, retailer} = await createNetwork(server));
  ticketId = (await createTicket(retailer)).id;
});

const createTicket = (user, overrides = {}) =>
  user.call('createTicket', {...buildTicketInput(), ...overrides});
const sendReply = (user, overrides = {}) =>
  user.call('replyToTicket', {
    client_ref: randomUUID(),
    ticket_id: ticketId,
    body: 'Sample reply',
    ...overrides,
  });
const closeTicket = user => user.call('closeTicket', {ticket_id: ticketId});
const uploadPhoto = user =>
  user.call('uploadPhoto', {purpose: 'ticket', photo: JPEG_HEADER});
const readTicket = (id = ticketId) => server.readDocument(`tickets/${id}`);
const listMessages = (id = ticketId) =>
  fetchAll(ticketMessagesCollection(server.db, id).orderBy('seq'));

test('simultaneous calls with one client_ref create one ticket with one message', async () => {
  const input = buildTicketInput();
  const {results} = await callSimultaneously(4, () =>
    createTicket(retailer, input),
  );
  expect(results).toEqual(Array(4).fill(results[0]));
  expect(await listMessages(results[0].id)).toMatchObject([
    {author_id: retailer.id, body: input.body, image_url: null},
  ]);
});

test('a reply may be a photo alone', async () => {
  const photo = await uploadPhoto(retailer);
  await sendReply(retailer, {body: '', image_url: photo.id});
  expect((await listMessages())[1]).toMatchObject({
    body: '',
    image_url: photo.id,
  });
});

test('a reply without text or a photo is refused', async () => {
  expect(await getRefusal(sendReply(retailer, {body: ' '}))).toMatchObject({
    field: 'body',
    code: 'required',
  });
});

test('an agent whose KYC is pending can create a ticket', async () => {
  const {id} = await createTicket(
    await server.createUser({kycStatus: 'pending'}),
  );
  expect((await readTicket(id)).status).toBe('open');
});

test.each([
  ['subject', '  ', 'required'],
  ['category', 'unknown', 'not_in_list'],
  ['body', 'x'.repeat(2001), 'too_long'],
])('an invalid %s is refused by name', async (field, value, code) => {
  expect(await getRefusal(createTicket(retailer, {[field]: value}))).toEqual({
    reason: 'invalid_input',
    field,
    code,
  });
});

test("an admin's reply makes the ticket answered", async () => {
  await sendReply(admin);
  expect((await readTicket()).status).toBe('answered');
});

test.each([
  ['answered', sendReply],
  ['closed', closeTicket],
])(
  "the agent's reply reopens a ticket that an admin %s",
  async (_, runAction) => {
    await runAction(admin);
    await sendReply(retailer);
    expect((await readTicket()).status).toBe('open');
  },
);

test('the agent can close the ticket', async () => {
  await closeTicket(retailer);
  expect((await readTicket()).status).toBe('closed');
});

test("an admin's closing is audited", async () => {
  await closeTicket(admin);
  expect(await listAuditRecords(server, retailer)).toMatchObject([
    {actor_id: admin.id, action: 'closeTicket', target_id: ticketId},
  ]);
});

test('a repeated reply does not reopen the ticket', async () => {
  const client_ref = randomUUID();
  await sendReply(retailer, {client_ref});
  await closeTicket(admin);
  await sendReply(retailer, {client_ref});
  expect(await readTicket()).toMatchObject({
    status: 'closed',
    message_count: 2,
  });
});

test('simultaneous replies get consecutive positions', async () => {
  await callSimultaneously(4, index => sendReply(index % 2 ? admin : retailer));
  expect((await listMessages()).map(({seq}) => seq)).toEqual([1, 2, 3, 4, 5]);
});

test('a full thread refuses another message', async () => {
  await server.db
    .doc(`tickets/${ticketId}`)
    .update({message_count: MAX_TICKET_MESSAGE_COUNT});
  expect(await getRefusal(sendReply(retailer))).toEqual({
    reason: 'ticket_full',
  });
});

test.each([
  ['reply to', sendReply],
  ['close', closeTicket],
])("the agent's distributor cannot %s the ticket", async (_, runAction) => {
  expect(await getRefusal(runAction(distributor))).toEqual({
    reason: 'not_found',
  });
});

test("a ticket cannot refer to another user's transaction", async () => {
  const {transaction} = await distributor.call(
    'aepsTxn',
    buildWithdrawalInput(),
  );
  expect(
    await getRefusal(createTicket(retailer, {transaction_id: transaction.id})),
  ).toEqual({reason: 'not_found', field: 'transaction_id'});
});

test("the agent can fetch the photo in an admin's reply", async () => {
  const {id} = await uploadPhoto(admin);
  await sendReply(admin, {image_url: id});
  expect(await retailer.call('getPhoto', {photo_id: id})).toEqual({
    base64: JPEG_HEADER,
  });
});

test("a message cannot attach another user's photo", async () => {
  const {id} = await uploadPhoto(distributor);
  expect(await getRefusal(sendReply(retailer, {image_url: id}))).toEqual({
    reason: 'photo_missing',
  });
});

test('an Aadhaar number typed in a ticket is not stored', async () => {
  const text = `Withdrawal for ${SAMPLE_AADHAAR}`;
  await createTicket(retailer, {subject: text, body: text});
  expect(await server.dumpFirestore()).not.toContain(SAMPLE_AADHAAR);
});
