import type {TFunction} from 'i18next';

import {
  formatIst,
  formatRupees,
  getTotalPaise,
  istDay,
  type Language,
  type Transaction,
} from '@contract';

import {getCashInstruction, getRecordedKind} from './cash-instruction';

/** What was last recorded, and when. */
export function describeRecordedCash(
  transaction: Transaction,
  t: TFunction,
  language: Language,
): string {
  const cashAt = transaction.cash_at ?? transaction.created_at;
  const style = istDay(cashAt) === istDay(Date.now()) ? 'time' : 'dateTime';
  return t(`cash.recorded.${getRecordedKind(transaction)}`, {
    time: formatIst(cashAt, style, language),
  });
}

/** One line on a transaction's cash: what is still to do, or else what was recorded. */
export function describeCash(
  transaction: Transaction,
  t: TFunction,
  language: Language,
): string {
  const instruction = getCashInstruction(transaction);
  if (!instruction) return describeRecordedCash(transaction, t, language);
  return t(`cash.headlines.${instruction.kind}`, {
    amount: formatRupees(getTotalPaise(transaction)),
  });
}
