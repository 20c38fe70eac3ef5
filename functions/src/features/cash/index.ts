import {type cashCalls, getExpectedCashPaise, istDay} from '@contract';
import type {Handlers} from '@server/access/handlers';
import {Refusal} from '@server/core/refusal';
import {changeCashRecord} from '@server/money/cash/change-cash-record';

const UNKNOWN_CASH = {
  cash_paise: null,
  cash_at: null,
  acknowledged_at: null,
  previous_cash: null,
};

export const cashHandlers: Handlers<typeof cashCalls> = {
  reportCash: (context, {transaction_id, status}) =>
    changeCashRecord(context, transaction_id, 'record', (transaction, now) => {
      if (status === null)
        return transaction.acknowledged_at === null ? UNKNOWN_CASH : null;
      if (transaction.cash_paise !== null) return null;
      return {
        ...UNKNOWN_CASH,
        cash_paise: getExpectedCashPaise(transaction, status),
        cash_at: now,
      };
    }),

  acknowledgeTransaction: (context, {transaction_id, status}) =>
    changeCashRecord(context, transaction_id, 'record', (transaction, now) => {
      const {cash_paise, cash_at, acknowledged_at} = transaction;
      const answeredPaise = getExpectedCashPaise(transaction, status);
      if (answeredPaise === cash_paise) return null;
      return {
        cash_paise: answeredPaise,
        cash_at: now,
        acknowledged_at: now,
        previous_cash: {cash_paise, cash_at, acknowledged_at},
      };
    }),

  undoCashAnswer: (context, {transaction_id, acknowledged_at}) =>
    changeCashRecord(context, transaction_id, 'undo', (transaction, now) => {
      const {previous_cash} = transaction;
      if (!previous_cash || transaction.acknowledged_at !== acknowledged_at)
        return null;
      if (istDay(acknowledged_at) !== istDay(now))
        throw new Refusal('cash_day_closed');
      return {...previous_cash, previous_cash: null};
    }),
};
