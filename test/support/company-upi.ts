import {DEFAULT_BUSINESS_SETTINGS} from '@contract';
import {SAMPLE_COMPANY_SETTINGS} from '@dev/seed/admin.seed';

/** Gives the company a UPI address if it has none, and keeps every setting that a parallel test has saved. */
export function ensureCompanyUpiAddress(db) {
  const ref = db.doc('settings/business');
  return db.runTransaction(async transaction => {
    const settings = (await transaction.get(ref)).data();
    if (settings?.company_upi_address) return;
    transaction.set(ref, {
      ...DEFAULT_BUSINESS_SETTINGS,
      ...settings,
      company_upi_address: SAMPLE_COMPANY_SETTINGS.company_upi_address,
    });
  });
}
