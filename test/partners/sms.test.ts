import {generateDigits} from '@dev/partners/network';
import {NOTICE_PURPOSES, OTP_PURPOSES} from '@server/partners/sms.partner';

import {describeIfConnected, setUpConformanceTests} from './conformance';
import {sandbox} from './sandbox';

const {sms} = sandbox.partners;
const MESSAGES = OTP_PURPOSES.map(purpose => ({
  mobile: sandbox.customer.mobile,
  purpose,
  code: generateDigits(6),
}));

setUpConformanceTests(MESSAGES.map(({code}) => code));

describeIfConnected(sms)('SmsPartner', () => {
  test.each(MESSAGES)('delivers the code for $purpose', async message => {
    await sms.sendOtp(message);
    expect(await sandbox.readDeliveredOtp(message.mobile)).toBe(message.code);
  });

  test.each(NOTICE_PURPOSES)('accepts the notice for %s', async purpose => {
    await expect(
      sms.sendNotice({mobile: sandbox.customer.mobile, purpose}),
    ).resolves.toBeUndefined();
  });
});
