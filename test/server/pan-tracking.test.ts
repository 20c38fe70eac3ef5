import {DAY_MS, MINUTE_MS} from '@contract';
import {buildPanInput} from '@dev/seed/pan.seed';
import {getRefusal, setUpTestServer} from '@test/support/test-server';

const OPENING_BALANCE_PAISE = 50_000;

const server = setUpTestServer();
let agent;
let transaction;

async function submitApplication(outcome) {
  agent = await server.createUser({balancePaise: OPENING_BALANCE_PAISE});
  await server.setPartnerSwitch(agent, 'next_pan_outcome', outcome);
  ({transaction} = await agent.call('submitPan', buildPanInput(agent.pin)));
}

const readApplication = () =>
  server.readDocument(`panApplications/${transaction.id}`);
const checkApplication = (user = agent) =>
  user.call('checkPanApplication', {application_id: transaction.id});
const setProgress = progress =>
  server.setPartnerSwitch(agent, 'pan_progress', progress);

function runJobAfter(delayMs, jobName = 'refreshPanApplications') {
  server.clock.advance(delayMs);
  return server.runJob(jobName);
}

describe('a pending submission', () => {
  beforeEach(() => submitApplication('pending'));

  test('is not tracked by the schedule', async () => {
    await runJobAfter(DAY_MS);
    expect(await readApplication()).toMatchObject({
      payment_status: 'pending',
      checked_at: null,
    });
  });

  test('gets its acknowledgement on a late success', async () => {
    await server.setPartnerStatus(transaction, 'success');
    await runJobAfter(MINUTE_MS, 'requeryTransactions');
    expect(await readApplication()).toMatchObject({
      payment_status: 'success',
      ack_no: expect.stringMatching(/^\d{15}$/),
    });
  });

  test('is closed and refunded on a late failure', async () => {
    await server.setPartnerStatus(transaction, 'failed');
    await runJobAfter(MINUTE_MS, 'requeryTransactions');
    expect(await readApplication()).toMatchObject({
      status: 'rejected',
      payment_status: 'reversed',
    });
    expect(await server.readBalance(agent)).toBe(OPENING_BALANCE_PAISE);
  });

  test('is settled by a check on demand', async () => {
    await server.setPartnerStatus(transaction, 'success');
    expect((await checkApplication()).application.payment_status).toBe(
      'success',
    );
  });
});

describe('a paid application', () => {
  beforeEach(() => submitApplication('success'));

  test("follows the agency's status until it is accepted", async () => {
    await runJobAfter(DAY_MS);
    expect((await readApplication()).status).toBe('processing');
    await runJobAfter(3 * DAY_MS);
    expect(await readApplication()).toMatchObject({
      status: 'accepted',
      next_check_at: null,
    });
  });

  test('stores a rejection reason with its Aadhaar number masked', async () => {
    jest.spyOn(server.partners.pan, 'queryApplication').mockResolvedValue({
      status: 'rejected',
      rejectionReason: 'Aadhaar 2341 2341 2346 already has a PAN',
    });
    expect((await checkApplication()).application).toMatchObject({
      status: 'rejected',
      rejection_reason: 'Aadhaar XXXX XXXX 2346 already has a PAN',
    });
  });

  test('truncates a long rejection reason between code points', async () => {
    const expectedReason = `${'a'.repeat(299)}🙏`;
    jest.spyOn(server.partners.pan, 'queryApplication').mockResolvedValue({
      status: 'rejected',
      rejectionReason: `${expectedReason} and more`,
    });
    const {application} = await checkApplication();
    expect(application.rejection_reason).toBe(expectedReason);
  });

  test('is not reopened by an answer that arrives after its acceptance', async () => {
    await setProgress('accepted');
    jest
      .spyOn(server.partners.pan, 'queryApplication')
      .mockImplementationOnce(async () => {
        await checkApplication();
        return {status: 'processing'};
      });
    expect((await checkApplication()).application.status).toBe('accepted');
  });

  test('is rescheduled when the agency is unreachable', async () => {
    await setProgress('unreachable');
    await runJobAfter(DAY_MS);
    expect((await readApplication()).next_check_at).toBeGreaterThan(
      server.clock.now(),
    );
  });

  test('reports an unreachable agency to a check on demand', async () => {
    await setProgress('unreachable');
    expect(await getRefusal(checkApplication())).toMatchObject({
      reason: 'partner_unreachable',
    });
  });

  test('leaves the schedule after 90 days', async () => {
    await setProgress('processing');
    await runJobAfter(90 * DAY_MS);
    expect((await readApplication()).next_check_at).toBeNull();
  });

  test('cannot be checked by another agent', async () => {
    expect(
      await getRefusal(checkApplication(await server.createUser())),
    ).toMatchObject({reason: 'not_found'});
  });
});
