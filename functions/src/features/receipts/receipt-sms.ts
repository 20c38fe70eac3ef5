import {
  describeCustomerRef,
  formatIst,
  formatRupees,
  getConfirmedStatus,
  getLabels,
  type Language,
  type Transaction,
} from '@contract';
import {consumeRateLimit} from '@server/access/rate-limit';
import type {ServerDependencies} from '@server/core/dependencies';
import {commitAtomically} from '@server/db/commit-atomically';
import {fetchBusinessSettings} from '@server/db/settings';
import {requirePartner, runLookup} from '@server/partners/lookup';

const HOURLY_SENDS_PER_TRANSACTION = 3;
const HOURLY_SENDS_PER_MOBILE = 10;

/**
 * Every message has the same lines, so one registered template serves a language.
 * It holds no text that an agent typed, which could be a link under the company's sender id.
 */
export function composeReceiptText(
  transaction: Transaction,
  companyName: string,
  language: Language,
): string {
  const {service, amount_paise} = transaction;
  const {services, statuses, fields} = getLabels(language).receipt;
  const amount = amount_paise > 0 ? ` ${formatRupees(amount_paise)}` : '';
  const customerRef = describeCustomerRef(transaction, language);
  const lines = [
    `${services[service]}${amount}: ${statuses[getConfirmedStatus(transaction)]}`,
    `${customerRef.label}: ${customerRef.value}`,
    `${fields.charge}: ${formatRupees(transaction.charge_paise)}`,
    `${fields.reference}: ${transaction.reference}`,
    formatIst(transaction.created_at, 'dateTime', language),
    companyName,
  ];
  // The GSM alphabet has no rupee sign, and many basic phones cannot show it.
  return lines.join('\n').replaceAll('₹', 'Rs.');
}

/** Sends the current state of `transaction` to `mobile`. Only the rate limit keeps a keyed hash of `mobile`. */
export async function sendReceiptSms(
  dependencies: ServerDependencies,
  transaction: Transaction,
  {mobile, language}: {mobile: string; language: Language},
): Promise<void> {
  const {db, partners, secrets} = dependencies;
  const sms = requirePartner(partners.sms);
  await commitAtomically(dependencies, async commit => {
    await consumeRateLimit(commit, secrets, {
      operation: 'receipt-sms-transaction',
      subject: transaction.id,
      hourlyLimit: HOURLY_SENDS_PER_TRANSACTION,
    });
    await consumeRateLimit(commit, secrets, {
      operation: 'receipt-sms-mobile',
      subject: mobile,
      hourlyLimit: HOURLY_SENDS_PER_MOBILE,
    });
  });
  const {company_name} = await fetchBusinessSettings(db);
  const text = composeReceiptText(transaction, company_name, language);
  await runLookup('sms.sendReceipt', () =>
    sms.sendReceipt({mobile, language, text}),
  );
}
