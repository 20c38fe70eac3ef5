import {DAY_MS, istDay, SECOND_MS} from '@contract';
import {buildWithdrawalInput} from '@dev/seed/aeps.seed';
import {createAdmin, resolveReviewAs} from '@test/support/admin';
import {
  callSimultaneously,
  getRefusal,
  setUpTestServer,
} from '@test/support/test-server';

const server = setUpTestServer();
let agent, withdrawal;

beforeEach(async () => {
  server.clock.set('2027-03-10T12:00:00+05:30');
  agent = await server.createUser();
  withdrawal = (await agent.call('aepsTxn', buildWithdrawalInput()))
    .transaction;
});

async function callCash(name, input) {
  server.clock.advance(SECOND_MS);
  const {transaction} = await agent.call(name, {
    transaction_id: withdrawal.id,
    ...input,
  });
  return transaction;
}
const sendReport = status => callCash('reportCash', {status});
const sendAnswer = status => callCash('acknowledgeTransaction', {status});
const undoAnswer = ({acknowledged_at}) =>
  callCash('undoCashAnswer', {acknowledged_at});
const fetchDayClose = () =>
  agent.call('getDayClose', {day: istDay(server.clock.now())});

test('the cash is unknown until the phone reports it', async () => {
  expect(withdrawal).toMatchObject({cash_paise: null, needs_follow_up: true});
  expect(await sendReport('success')).toMatchObject({
    cash_paise: -100_000,
    needs_follow_up: false,
  });
});

test('a report of a pending receipt leaves a later success owed', async () => {
  await sendReport('pending');
  expect((await fetchDayClose()).owed_paise).toBe(100_000);
});

test('a report never overrides an answer', async () => {
  await sendAnswer('failed');
  expect((await sendReport('success')).cash_paise).toBe(0);
});

test('simultaneous reports and answers count the cash once', async () => {
  await callSimultaneously(3, () =>
    Promise.all([sendReport('success'), sendAnswer('success')]),
  );
  expect((await fetchDayClose()).drawer_change_paise).toBe(-100_000);
});

test('a report counts on the day that it arrives', async () => {
  server.clock.advance(DAY_MS);
  await sendReport('success');
  expect((await fetchDayClose()).drawer_change_paise).toBe(-100_000);
});

test('Undo after a repeated answer restores the record and the day', async () => {
  await sendReport('pending');
  await sendAnswer('success');
  await undoAnswer(await sendAnswer('success'));
  expect(await fetchDayClose()).toMatchObject({
    cash_in_paise: 0,
    cash_out_paise: 0,
    owed_paise: 100_000,
  });
});

test('a delayed repeat of Undo leaves a newer answer', async () => {
  const firstAnswer = await sendAnswer('success');
  await undoAnswer(firstAnswer);
  await sendAnswer('success');
  expect((await undoAnswer(firstAnswer)).cash_paise).toBe(-100_000);
});

test("yesterday's answer cannot be undone", async () => {
  const answer = await sendAnswer('success');
  server.clock.advance(DAY_MS);
  expect(await getRefusal(undoAnswer(answer))).toEqual({
    reason: 'cash_day_closed',
  });
});

test('a correction after the cash was given makes the customer owe it', async () => {
  const admin = await createAdmin(server);
  await sendReport('success');
  await server.setPartnerStatus(withdrawal, 'reversed');
  await admin.call('requeryTransaction', {transaction_id: withdrawal.id});
  await resolveReviewAs(server, admin, withdrawal, 'mark_failed');
  expect(await fetchDayClose()).toMatchObject({
    drawer_change_paise: -100_000,
    owed_paise: 0,
    owed_by_customers_paise: 100_000,
  });
});

test('a report that no result was shown makes assumed cash unknown', async () => {
  await sendReport('success');
  await sendReport(null);
  expect(await fetchDayClose()).toMatchObject({
    drawer_change_paise: 0,
    unknown_cash_paise: 100_000,
  });
});
