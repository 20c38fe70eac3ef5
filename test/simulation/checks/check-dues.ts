import {addAmount} from '../model/expected-books';
import {compareAmounts} from './check-amounts';

/** Compares each retailer's dues, and the lenders' total, with the model. */
export function checkDues({model, stored}) {
  const expected = new Map();
  for (const [userId, changePaise] of model.duesChanges.values()) {
    addAmount(expected, userId, changePaise);
    addAmount(expected, 'total', changePaise);
  }
  const actual = new Map();
  for (const {user_id, due_paise} of stored.dues)
    addAmount(actual, user_id, due_paise);
  for (const {lent_paise = 0} of stored.wallets)
    addAmount(actual, 'total', lent_paise);
  return compareAmounts('dues', expected, actual);
}
