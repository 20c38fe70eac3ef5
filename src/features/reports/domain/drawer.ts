import type {DayClose} from '@contract';

/** The day's cash, signed from the drawer's side: it moves opposite to the wallet. */
export function getDrawerChanges({movements}: DayClose) {
  const {payment = 0, withdrawal = 0, late_refund = 0} = movements;
  return {
    cashInPaise: -payment,
    cashOutPaise: -withdrawal,
    cashReturnedPaise: -late_refund,
    netPaise: -(payment + withdrawal + late_refund),
  };
}
