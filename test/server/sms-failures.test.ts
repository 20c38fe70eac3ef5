import {MINUTE_MS, SECOND_MS} from '@contract';
import {prepareBillPayment} from '@dev/seed/bills.seed';
import {verifySampleRemitter} from '@dev/seed/transfer.seed';
import {getRefusal, setUpTestServer} from '@test/support/test-server';
import {setUpTimeoutControl} from '@test/support/timeouts';

const MOBILE = '8123456789';

const server = setUpTestServer();
const expireTimeout = setUpTimeoutControl();
let agent;

const FAILURES = {
  refuses: () => Promise.reject(new Error('Template rejected')),
  hangs: () => new Promise(() => setImmediate(expireTimeout, 45 * SECOND_MS)),
};

beforeEach(async () => {
  agent = await server.createUser({balancePaise: 100_000});
});

describe.each(Object.entries(FAILURES))(
  'when the SMS partner %s',
  (_name, failSending) => {
    test('the OTP request is refused, and the next one works', async () => {
      jest
        .spyOn(server.partners.sms, 'sendOtp')
        .mockImplementationOnce(failSending);
      expect(
        await getRefusal(agent.call('sendRemitterOtp', {mobile: MOBILE})),
      ).toEqual({reason: 'partner_unreachable'});
      expect(
        await verifySampleRemitter(server.db, agent, MOBILE),
      ).toMatchObject({name: 'Sample Sender'});
    });

    test('a bill is paid, and its confirmation is attempted three times', async () => {
      const send = jest
        .spyOn(server.partners.sms, 'sendBillConfirmation')
        .mockImplementation(failSending);
      const {transaction} = await agent.call(
        'payBill',
        await prepareBillPayment(agent),
      );
      for (let runIndex = 0; runIndex < 4; runIndex++) {
        await server.runJob('sendBillConfirmations');
        server.clock.advance(10 * MINUTE_MS);
      }
      expect(transaction.status).toBe('success');
      expect(send).toHaveBeenCalledTimes(3);
    });
  },
);
