import {InfiniteQueryObserver} from '@tanstack/react-query';

import {followPages} from '@api/follow-pages';
import {listenToList} from '@api/listeners';
import {queryClient} from '@api/query-client';
import {createSourceLoader} from '@api/source-loader';
import {PAGE_SIZE} from '@config/app.config';

import {setUpRulesProject} from './rules-project';

jest.mock('@api/listeners');
jest.mock('@api/firestore-connection', () => ({
  ...jest.requireActual('@api/firestore-connection'),
  getDatabase: jest.fn(),
}));

const {
  reconnectAs,
  dependencies: {db},
} = setUpRulesProject();

const IDS = Array.from({length: PAGE_SIZE * 3}, (_, index) => `row${index}`);
const LOADED_IDS = IDS.slice(0, PAGE_SIZE * 2);
const SECOND_PAGE_ID = IDS[PAGE_SIZE + 1];
const SOURCE = {
  path: 'coupons',
  where: [['assigned_to', '==', 'pagedAgent']],
  orderBy: ['created_at', 'desc'],
};

const listeners = new Set();
const onErrorChange = jest.fn();
let loader, observer, stopFollowing;

const listItems = () =>
  queryClient.getQueryData(loader.queryKey).pages.flatMap(page => page.items);
const listIds = () => listItems().map(({id}) => id);
const listRedeemedIds = () =>
  listItems()
    .filter(({status}) => status === 'redeemed')
    .map(({id}) => id);
const buildCoupon = (id, created_at) => ({
  id,
  created_at,
  assigned_to: 'pagedAgent',
  status: 'active',
});
const redeemCoupon = id => db.doc(`coupons/${id}`).update({status: 'redeemed'});

/**
 * Gives each listener its current snapshot, from a new connection. The emulator's gRPC
 * stream sometimes stalls if a write arrives while it has listeners.
 */
async function deliverSnapshots(callerName = 'admin') {
  reconnectAs(callerName);
  for (const {source, onData, onError} of [...listeners]) {
    let unsubscribe;
    await new Promise(resolve => {
      unsubscribe = jest.requireActual('@api/listeners').listenToList(source, {
        onData: documents => resolve(onData(documents)),
        onError: error => resolve(onError(error)),
      });
    });
    unsubscribe();
  }
}

listenToList.mockImplementation((source, callbacks) => {
  const listener = {source, ...callbacks};
  listeners.add(listener);
  return () => listeners.delete(listener);
});

beforeEach(async () => {
  const batch = db.batch().delete(db.doc('coupons/newest'));
  for (const [index, id] of IDS.entries())
    batch.set(db.doc(`coupons/${id}`), buildCoupon(id, IDS.length - index));
  await batch.commit();

  reconnectAs('admin');
  loader = createSourceLoader(SOURCE);
  observer = new InfiniteQueryObserver(queryClient, {
    queryKey: loader.queryKey,
    queryFn: ({pageParam}) => loader.fetchPage(pageParam),
    initialPageParam: null,
    getNextPageParam: page => page.nextCursor,
  });
  await observer.refetch();
  stopFollowing = followPages(loader, onErrorChange);
  await observer.fetchNextPage();
  jest.spyOn(loader, 'fetchPage');
});

afterEach(() => {
  stopFollowing();
  queryClient.clear();
});

test('a change on a later page arrives without a page being fetched', async () => {
  await redeemCoupon(SECOND_PAGE_ID);
  await deliverSnapshots();

  expect(listRedeemedIds()).toEqual([SECOND_PAGE_ID]);
  expect(loader.fetchPage).not.toHaveBeenCalled();
});

test('a new first item displaces no loaded item', async () => {
  await db.doc('coupons/newest').set(buildCoupon('newest', IDS.length + 1));
  await deliverSnapshots();

  expect(listIds()).toEqual(['newest', ...LOADED_IDS]);
});

test('paging continues without a gap after the item at the cursor is deleted', async () => {
  const deletedId = LOADED_IDS.at(-1);
  await db.doc(`coupons/${deletedId}`).delete();
  await deliverSnapshots();

  await observer.fetchNextPage();

  expect(listIds()).toEqual(IDS.filter(id => id !== deletedId));
});

test('a change that arrives while the next page loads is kept', async () => {
  loader.fetchPage.mockImplementationOnce(async () => {
    await redeemCoupon(SECOND_PAGE_ID);
    await deliverSnapshots();
    return {items: [], nextCursor: null};
  });

  await observer.fetchNextPage();

  expect(listRedeemedIds()).toEqual([SECOND_PAGE_ID]);
});

test('a listener that the rules deny reports its error', async () => {
  await deliverSnapshots('otherRetailer');

  const [error] = onErrorChange.mock.lastCall;
  expect(error.refusal).toEqual({reason: 'forbidden'});
});

test('a later page of the ledger has no listener', () => {
  const {getPageSource} = createSourceLoader({
    path: 'ledger',
    orderBy: ['seq', 'desc'],
  });
  expect(getPageSource({items: [], nextCursor: null}, [1, 'id'])).toBeNull();
});
