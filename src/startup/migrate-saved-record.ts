import {getMigratedCashFields, isOpenStatus, type Transaction} from '@contract';

function migrateTransaction({
  is_corrected,
  ...stored
}: Transaction & {is_corrected: boolean}) {
  const correctedStatus = stored.status === 'success' ? 'reversed' : 'success';
  const transaction: Transaction = {
    ...stored,
    status: is_corrected ? correctedStatus : stored.status,
    transition_count: isOpenStatus(stored.status) ? 0 : 1,
  };
  return {...transaction, ...getMigratedCashFields(transaction)};
}

/** Format 1 took the drawer from the wallet's movements. */
function migrateDayClose(dayClose: {movements: Record<string, number>}) {
  const {held = 0, late_refund = 0, ...movements} = dayClose.movements;
  const {payment = 0, withdrawal = 0} = movements;
  return {
    ...dayClose,
    cash_in_paise: -payment,
    cash_out_paise: withdrawal + late_refund,
    drawer_change_paise: -(payment + withdrawal + late_refund),
    movements: {...movements, payment: payment + held, refund: late_refund},
    owed_by_customers_paise: 0,
    unknown_cash_paise: 0,
  };
}

/** A `JSON.parse` reviver that converts each format 1 wallet, transaction and day close, and keeps any other value. */
export function migrateSavedRecord(_key: string, value: unknown): unknown {
  const record = Object(value);
  if ('is_corrected' in record) return migrateTransaction(record);
  if ('balance_paise' in record)
    return {held_paise: 0, debt_paise: 0, debt_transaction_ids: [], ...record};
  if ('opening_paise' in record && !('drawer_change_paise' in record))
    return migrateDayClose(record);
  return value;
}
