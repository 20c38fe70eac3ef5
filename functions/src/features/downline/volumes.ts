import {getIstMonth, sumDailyTotals} from '@contract';
import type {Handler} from '@server/access/handlers';
import {usersCollection} from '@server/db/collections';
import {fetchDailyTotals} from '@server/money/payments/daily-totals';

/** Sums on the server, so the phone receives one number per retailer instead of up to 31 documents. */
export const getDownlineVolumes: Handler<'getDownlineVolumes'> = async (
  {db, clock, caller},
  {user_ids},
) => {
  const userSnapshots = await db.getAll(
    ...user_ids.map(userId => usersCollection(db).doc(userId)),
  );
  const retailerIds = userSnapshots
    .filter(snapshot => snapshot.get('parent_id') === caller.id)
    .map(snapshot => snapshot.id);
  if (retailerIds.length === 0) return {};

  const days = await fetchDailyTotals(
    db,
    retailerIds,
    `${getIstMonth(clock.now())}-01`,
  );
  return Object.fromEntries(
    retailerIds.map(userId => {
      const userDays = days.filter(day => day.user_id === userId);
      return [userId, sumDailyTotals(userDays, 'success').amount_paise];
    }),
  );
};
