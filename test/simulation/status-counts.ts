import {fetchAll} from '@server/db/collection';

const COLLECTION_NAMES = ['transactions', 'topups', 'coupons', 'payouts'];

export function addStatusCount(statusCounts, kind, status, count) {
  statusCounts[kind] ??= {};
  statusCounts[kind][status] = (statusCounts[kind][status] ?? 0) + count;
}

/** Record counts as `{[kind]: {[status]: count}}`. `kind` is a collection, or a service within `transactions`. */
export async function countStatuses(db) {
  const statusCounts = {};
  for (const name of COLLECTION_NAMES) {
    for (const {service, status} of await fetchAll(db.collection(name))) {
      addStatusCount(statusCounts, name, status, 1);
      if (service)
        addStatusCount(statusCounts, `${name}/${service}`, status, 1);
    }
  }
  return statusCounts;
}
