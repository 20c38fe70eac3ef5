import {doc, getDocFromServer, getDocsFromServer} from 'firebase/firestore';

import {fetchPage} from '@api/fetch-page';
import {getDatabase} from '@api/firestore-connection';
import {buildQuery} from '@api/sources';
import {SEARCH_PAGE_SIZE} from '@contract';

import {CALLERS} from './callers';
import {isAllowed, setUpRulesProject} from './rules-project';
import {listSourceFiles} from './source-files';

jest.mock('@api/firestore-connection', () => ({
  ...jest.requireActual('@api/firestore-connection'),
  getDatabase: jest.fn(),
}));

const ADMIN = ['admin'];
const MANAGERS = ['ownDistributor', 'admin'];
const OWNER_AND_ADMIN = ['owner', 'admin'];
const OWNER_AND_MANAGERS = ['owner', ...MANAGERS];
const EVERY_ROLE = ['owner', 'otherRetailer', 'otherDistributor', ...MANAGERS];

const DUES_PAIR = {lender_id: 'ownDistributor', user_id: 'owner'};
const DAY = '2027-03-10';
const SEARCH_PAGE_IDS = Array.from(
  {length: SEARCH_PAGE_SIZE},
  (_, index) => `owner_${index}`,
);

/** The name of each exported source, the callers that it must admit, and its arguments. */
const QUERIES = [
  ['OPEN_REVIEWS_SOURCE', ADMIN],
  ['PARTNER_ALERTS_SOURCE', ADMIN],
  ['OPEN_RISK_ALERTS_SOURCE', ADMIN],
  ['OPEN_TICKETS_SOURCE', ADMIN],
  ['ALL_TIME_TOTALS_SOURCE', ADMIN],
  ['ANY_OPENING_BALANCE_SOURCE', ADMIN],
  ['COMPANY_ENTRIES_SOURCE', ADMIN],
  ['DEBTS_SOURCE', ADMIN],
  ['SHARED_PANS_SOURCE', ADMIN],
  ['DISTRIBUTOR_RATES_SOURCE', ['otherDistributor', ...MANAGERS]],
  ['REVIEW_QUEUE_SOURCE', ADMIN],
  ['SLAB_RATES_SOURCE', ADMIN],
  ['STUCK_PAYOUTS_SOURCE', ADMIN],
  ['UNPAID_PAYOUTS_SOURCE', ADMIN],
  ['getAepsEvidenceSource', ADMIN, 'owner_1'],
  ['getAllCouponsSource', ADMIN],
  ['getAuditSource', ADMIN],
  ['getAuditSource', ADMIN, 'owner'],
  ['getBooksChecksSource', ADMIN],
  ['getCouponSource', OWNER_AND_ADMIN, 'owner_1'],
  ['getDayTotalsSource', OWNER_AND_MANAGERS, 'owner', DAY],
  ['getDuesEntriesSource', OWNER_AND_MANAGERS, DUES_PAIR],
  ['getDuesEntrySource', OWNER_AND_MANAGERS, 'owner_1'],
  ['getDuesSource', OWNER_AND_MANAGERS, DUES_PAIR],
  [
    'getDuesSource',
    ['owner', 'otherDistributor', 'admin'],
    {...DUES_PAIR, lender_id: 'otherDistributor'},
  ],
  ['getOpenDuesSource', MANAGERS, 'lender_id', 'ownDistributor'],
  ['getOpenDuesSource', OWNER_AND_ADMIN, 'user_id', 'owner'],
  ['getRecentFundingSource', OWNER_AND_MANAGERS, 'ownDistributor', 'owner'],
  ['getUnfinishedSource', OWNER_AND_MANAGERS, 'owner'],
  [
    'getHistorySource',
    OWNER_AND_MANAGERS,
    'owner',
    {service: 'all', status: 'all'},
  ],
  [
    'getHistorySource',
    OWNER_AND_MANAGERS,
    'owner',
    {service: 'dmt', status: 'all'},
  ],
  [
    'getHistorySource',
    OWNER_AND_MANAGERS,
    'owner',
    {service: 'all', status: 'pending'},
  ],
  [
    'getHistorySource',
    OWNER_AND_MANAGERS,
    'owner',
    {service: 'dmt', status: 'pending'},
  ],
  [
    'getHistorySource',
    OWNER_AND_MANAGERS,
    'owner',
    {service: 'dmt', status: 'pending', range: {from_day: DAY, to_day: DAY}},
  ],
  ['getHistorySyncSource', OWNER_AND_MANAGERS, 'owner', null],
  ['getHistorySyncSource', OWNER_AND_MANAGERS, 'owner', 0],
  ['getJournalDaysSource', ADMIN, DAY],
  ['getLaterMonthsSource', ADMIN, DAY],
  ['getEarningsAccountSource', MANAGERS, 'ownDistributor'],
  ['getEarningsTotalsSource', MANAGERS, 'ownDistributor', DAY],
  ['getRetailerAlertSource', MANAGERS, 'ownDistributor', 'inactive', DAY],
  ['getRetailerAlertSource', MANAGERS, 'ownDistributor', 'lowBalance', DAY],
  ['getRetailerEarningsSource', MANAGERS, 'ownDistributor', DAY],
  ['getLedgerSource', OWNER_AND_ADMIN, 'owner'],
  ['getMonthTotalsSource', OWNER_AND_MANAGERS, 'owner', '2027-03'],
  ['getOwnCouponsSource', OWNER_AND_ADMIN, 'owner'],
  ['getOwnOpenPayoutsSource', OWNER_AND_ADMIN, 'owner'],
  ['getOwnPayoutsSource', OWNER_AND_ADMIN, 'owner'],
  ['getOwnProfileSource', OWNER_AND_MANAGERS, 'owner'],
  ['getOwnTicketsSource', OWNER_AND_ADMIN, 'owner'],
  ['getOwnTopupsSource', OWNER_AND_ADMIN, 'owner'],
  ['getPanApplicationSource', OWNER_AND_ADMIN, 'owner_1'],
  ['getPanApplicationsSource', OWNER_AND_ADMIN, 'owner'],
  ['getPayoutQueueSource', ADMIN, 'open'],
  ['getPayoutQueueSource', ADMIN, 'finished'],
  ['getPayoutQueueSource', ADMIN, 'review'],
  ['getPayoutQueueSource', ADMIN, 'sending'],
  ['getSweepSource', OWNER_AND_ADMIN, 'owner'],
  ['getPayoutSource', OWNER_AND_ADMIN, 'owner_1'],
  ['getPendingKycSource', ADMIN, CALLERS.admin.user],
  ['getPendingKycSource', MANAGERS, CALLERS.ownDistributor.user],
  ['getPendingTopupsSource', ADMIN, CALLERS.admin.user],
  ['getPendingTopupsSource', MANAGERS, CALLERS.ownDistributor.user],
  [
    'getRangeTotalsSource',
    OWNER_AND_MANAGERS,
    'owner',
    {from_day: DAY, to_day: DAY},
  ],
  ['getRecentTransactionsSource', OWNER_AND_MANAGERS, 'owner'],
  ['getTransactionsByIdSource', ADMIN, null, SEARCH_PAGE_IDS],
  ['getRiskAlertSource', ADMIN, 'owner_1'],
  ['getRiskAlertsSource', ADMIN, 'open'],
  ['getShopChangesSource', ADMIN, CALLERS.admin.user],
  ['getShopChangesSource', MANAGERS, CALLERS.ownDistributor.user],
  ['getTicketMessagesSource', OWNER_AND_ADMIN, 'owner_1'],
  ['getTicketSource', OWNER_AND_ADMIN, 'owner_1'],
  ['getTicketsByStatusSource', ADMIN, 'open'],
  ['getTicketsByStatusSource', ADMIN, 'closed'],
  ['getTopupSource', OWNER_AND_MANAGERS, 'owner_1'],
  ['getTransactionsByIdSource', OWNER_AND_MANAGERS, 'owner', SEARCH_PAGE_IDS],
  ['getUserByReferralCodeSource', ADMIN, 'SAMPLE22'],
  ['getUserByMobileSource', ADMIN, CALLERS.owner.user.mobile],
  ['getUserSearchSource', ADMIN, {searchText: ''}],
  ['getUserSearchSource', ADMIN, {searchText: 'sample seva'}],
  [
    'getUserSearchSource',
    MANAGERS,
    {parentId: 'ownDistributor', searchText: ''},
  ],
  [
    'getUserSearchSource',
    MANAGERS,
    {parentId: 'ownDistributor', searchText: 'sample seva'},
  ],
  ['getUserSource', OWNER_AND_MANAGERS, 'owner'],
  ['getUserWalletSource', OWNER_AND_MANAGERS, 'owner'],
].map(([name, expectedCallers, ...sourceArguments]) => ({
  name,
  expectedCallers,
  sourceArguments,
}));

const APP_EXPORTS = Object.assign(
  {},
  ...listSourceFiles('src', '.sources.ts').map(filePath =>
    jest.requireActual(filePath),
  ),
);

const {
  signInAs,
  dependencies: {db},
} = setUpRulesProject();

function fetchSource(source) {
  const isDocumentPath = source.path.split('/').length % 2 === 0;
  if (isDocumentPath) return getDocFromServer(doc(getDatabase(), source.path));
  return source.containsAll
    ? fetchPage(source, null)
    : getDocsFromServer(buildQuery(source));
}

async function listReaders(source) {
  const readers = [];
  for (const callerName of EVERY_ROLE) {
    signInAs(callerName);
    if (await isAllowed(fetchSource(source))) readers.push(callerName);
  }
  return readers;
}

test('the table lists exactly the sources that the app exports', () => {
  const sourceNames = Object.keys(APP_EXPORTS).filter(name =>
    /source$/i.test(name),
  );
  expect([...new Set(QUERIES.map(({name}) => name))].sort()).toEqual(
    sourceNames.sort(),
  );
});

test.each(QUERIES)(
  '$name admits only the expected callers (row $#)',
  async ({name, expectedCallers, sourceArguments}) => {
    const exported = APP_EXPORTS[name];
    const source =
      typeof exported === 'function' ? exported(...sourceArguments) : exported;
    expect(await listReaders(source)).toEqual(expectedCallers);
  },
);

test("access to a retailer's history follows their current parent_id", async () => {
  await db.doc('users/otherRetailer').update({parent_id: 'otherDistributor'});
  expect(
    await listReaders(APP_EXPORTS.getRecentTransactionsSource('otherRetailer')),
  ).toEqual(['otherRetailer', 'otherDistributor', 'admin']);
});
