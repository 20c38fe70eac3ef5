import {randomUUID} from 'node:crypto';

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
import {computeKeyedHash} from '@server/core/crypto';
import type {ServerDependencies} from '@server/core/dependencies';
import {commitAtomically} from '@server/db/commit-atomically';
import {fetchBusinessSettings} from '@server/db/settings';
import {requirePartner, runLookup} from '@server/partners/lookup';

import {claimMessage, smsClaimsCollection} from './sms-claims';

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

interface ReceiptSmsRequest {
  mobile: string;
  language: Language;
  client_ref?: string;
}

/**
 * Sends the current state of `transaction` to `mobile`, which is stored only in keyed hashes.
 * A repeated `client_ref` sends nothing unless `mobile` or the text has changed.
 */
export async function sendReceiptSms(
  dependencies: ServerDependencies,
  transaction: Transaction,
  {mobile, language, client_ref = randomUUID()}: ReceiptSmsRequest,
): Promise<void> {
  const {db, partners, secrets} = dependencies;
  const sms = requirePartner(partners.sms);
  const {company_name} = await fetchBusinessSettings(db);
  const text = composeReceiptText(transaction, company_name, language);
  const claimId = computeKeyedHash(secrets, 'receipt-sms', [
    client_ref,
    mobile,
    text,
  ]);

  const isClaimed = await commitAtomically(dependencies, async commit => {
    if (!(await claimMessage(commit, claimId))) return false;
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
    return true;
  });
  if (!isClaimed) return;

  const claimRef = smsClaimsCollection(db).doc(claimId);
  try {
    await runLookup('sms.sendReceipt', () =>
      sms.sendReceipt({mobile, language, text}),
    );
  } catch (error) {
    await claimRef.delete();
    throw error;
  }
  await claimRef.update({is_sent: true});
}
