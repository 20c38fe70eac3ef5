/** The result of both a query without a match and a read of a missing document. */
const EMPTY_SNAPSHOT = {empty: true, docs: [], data: () => undefined};

/** Stands for an empty collection, and for each of its queries and documents. */
const EMPTY_TARGET = {
  doc: () => EMPTY_TARGET,
  limit: () => EMPTY_TARGET,
  orderBy: () => EMPTY_TARGET,
  select: () => EMPTY_TARGET,
  where: () => EMPTY_TARGET,
  withConverter: () => EMPTY_TARGET,
  get: async () => EMPTY_SNAPSHOT,
};

/**
 * A read-only view of `db` that sends no request for a collection without documents.
 * The books check makes about 25 requests for each wallet, most of them to collections
 * that a test never wrote. `db` must not change while the view is in use.
 */
export async function skipEmptyCollections(db) {
  const collectionIds = (await db.listCollections()).map(({id}) => id);
  return {
    collection: id =>
      collectionIds.includes(id) ? db.collection(id) : EMPTY_TARGET,
    runTransaction: read => read({get: target => target.get()}),
  };
}
