import {LANGUAGES} from '@contract';
import {generateDigits} from '@dev/partners/network';
import {composeReceiptText} from '@server/features/receipts/receipt-sms';
import {NOTICE_PURPOSES, OTP_PURPOSES} from '@server/partners/sms.partner';

import {describeIfConnected, setUpConformanceTests} from './conformance';
import {sandbox} from './sandbox';

const {sms} = sandbox.partners;
const MESSAGES = OTP_PURPOSES.map(purpose => ({
  mobile: sandbox.customer.mobile,
  purpose,
  code: generateDigits(6),
}));
const TRANSACTION = {
  service: 'dmt',
  status: 'success',
  amount_paise: 100_000,
  charge_paise: 1000,
  customer_ref: '4321',
  reference: 'KHSAMPLE12345678',
  created_at: Date.now(),
};

setUpConformanceTests(MESSAGES.map(({code}) => code));

describeIfConnected(sms)('SmsPartner', () => {
  test.each(MESSAGES)('delivers the code for $purpose', async message => {
    await sms.sendOtp(message);
    expect(await sandbox.readDeliveredOtp(message.mobile)).toBe(message.code);
  });

  test.each(LANGUAGES)('accepts a receipt in %s', async language => {
    const text = composeReceiptText(TRANSACTION, 'Sample Company', language);
    await expect(
      sms.sendReceipt({mobile: sandbox.customer.mobile, language, text}),
    ).resolves.toBeUndefined();
  });

  test.each(NOTICE_PURPOSES)('accepts the notice for %s', async purpose => {
    await expect(
      sms.sendNotice({mobile: sandbox.customer.mobile, purpose}),
    ).resolves.toBeUndefined();
  });
});
