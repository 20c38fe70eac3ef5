import {getCashState} from './cash';

test.each([
  ['aeps_cw', 'success', -1000, 'settled'],
  ['aeps_cw', 'success', 0, 'owed_to_customer'],
  ['aeps_cw', 'success', null, 'unknown'],
  ['aeps_cw', 'pending', 0, 'pending'],
  ['aeps_cw', 'failed', 0, 'settled'],
  ['aeps_cw', 'reversed', -1000, 'owed_by_customer'],
  ['dmt', 'success', 1000, 'settled'],
  ['dmt', 'success', 0, 'owed_by_customer'],
  ['dmt', 'initiated', null, 'pending'],
  ['dmt', 'failed', 0, 'settled'],
  ['dmt', 'reversed', 1000, 'owed_to_customer'],
  ['aeps_be', 'pending', 0, 'settled'],
])('%s in %s with cash %s is %s', (service, status, cash_paise, expected) => {
  const price = {amount_paise: 990, charge_paise: 10};
  expect(getCashState({...price, service, status, cash_paise})).toBe(expected);
});
