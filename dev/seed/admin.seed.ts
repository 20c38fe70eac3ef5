import type {CompanySettings} from '@contract';

import type {FeatureSeed} from './seed.types';

/** No bank has this UPI handle, so a sample QR cannot take a real payment. */
export const SAMPLE_COMPANY_SETTINGS = {
  company_name: 'Sample Khidki Services',
  company_upi_address: 'sample.khidki@example',
  company_bank_account: {account_no: '000011112222', ifsc: 'SBIN0001234'},
  support_phone: '18000000000',
  messaging_url: 'https://example.com/khidki-support',
} satisfies Partial<CompanySettings>;

export const adminSeed: FeatureSeed = {
  seedBeforeHistory: ({admin}) =>
    admin.call('updateSettings', {
      pin: admin.pin,
      changes: SAMPLE_COMPANY_SETTINGS,
    }),
};
