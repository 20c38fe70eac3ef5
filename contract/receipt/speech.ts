import {formatRupees} from '../format';
import {getLabels, type Language} from '../locales';
import {getConfirmedStatus, type Transaction} from '../records/transaction';
import {getWalletEffect} from '../services';
import {fillTemplate} from './fill-template';

const SUCCESS_SENTENCE_KEYS = {
  credit: 'withdrawn',
  debit: 'paid',
  none: 'enquired',
} as const;

/**
 * Returns the sentence that tells a customer the result. Only a success names the
 * amount, because a voice of the wrong language reads out nothing but the digits.
 */
export function describeSpokenResult(
  transaction: Transaction,
  language: Language,
): string {
  const {services, spoken} = getLabels(language).receipt;
  const status = getConfirmedStatus(transaction);
  const sentenceKey =
    status === 'success'
      ? SUCCESS_SENTENCE_KEYS[getWalletEffect(transaction.service)]
      : status;
  return fillTemplate(spoken[sentenceKey], {
    service: services[transaction.service],
    amount: formatRupees(transaction.amount_paise),
  });
}
