const OWNER_AND_ADMIN = ['owner', 'admin'];
const OWNER_AND_MANAGERS = ['owner', 'ownDistributor', 'admin'];
const MANAGERS = ['ownDistributor', 'otherDistributor', 'admin'];
const EVERY_VERIFIED_USER = [
  'owner',
  'otherRetailer',
  'ownDistributor',
  'otherDistributor',
  'admin',
  'adminWithoutClaim',
  'retailerWithAdminClaim',
];

const SERVER_ONLY_COLLECTIONS = [
  'adjustments',
  'agentLocations',
  'agentImports',
  'agentVerifications',
  'bankBalances',
  'bankCredits',
  'bankHealth',
  'beneficiaries',
  'billAccounts',
  'billClaims',
  'billComplaints',
  'billConfirmations',
  'certificateCounters',
  'commitMarkers',
  'creditReferences',
  'dayBooks',
  'deletions',
  'fetchedBills',
  'journalChecks',
  'mobiles',
  'nameChecks',
  'otps',
  'panLocks',
  'payoutAccounts',
  'payoutDestinations',
  'photoQuotas',
  'photos',
  'rateLimits',
  'savedAccounts',
  'referralCodes',
  'remitterGrants',
  'remitters',
  'restrictedPans',
  'slabLocks',
  'smsClaims',
  'transactionTerms',
  'utrRejections',
  'taxDeductees',
  'utrs',
  'walletChecks',
];

function allowRead(callerNames) {
  return {get: callerNames, list: callerNames, listAll: ['admin']};
}

const DUES_ACCESS = {
  ...allowRead(OWNER_AND_ADMIN),
  get: OWNER_AND_MANAGERS,
  fields: {lender_id: 'ownDistributor'},
};

/**
 * The callers that each read must admit. `get` reads one user's document, `list`
 * filters by `ownerField`, and `listAll` has no filter. An omitted read admits nobody.
 */
const READABLE_COLLECTIONS = {
  aepsEvidence: allowRead(['admin']),
  audit: allowRead(['admin']),
  booksChecks: allowRead(['admin']),
  certificates: {get: OWNER_AND_ADMIN, getId: userId => userId},
  companyEntries: allowRead(['admin']),
  coupons: {...allowRead(OWNER_AND_ADMIN), ownerField: 'assigned_to'},
  dailyTotals: allowRead(OWNER_AND_MANAGERS),
  distributorRates: {...allowRead(MANAGERS), listAll: MANAGERS},
  earnings: {get: OWNER_AND_ADMIN, getId: userId => userId},
  earningsTotals: {get: OWNER_AND_ADMIN},
  dues: DUES_ACCESS,
  duesEntries: DUES_ACCESS,
  journal: allowRead(['admin']),
  journalMonths: allowRead(['admin']),
  journalTotals: allowRead(['admin']),
  ledger: allowRead(OWNER_AND_ADMIN),
  messages: {
    ...allowRead(OWNER_AND_ADMIN),
    listAll: OWNER_AND_ADMIN,
    getPath: userId => `tickets/${userId}_1/messages`,
  },
  panApplications: allowRead(OWNER_AND_ADMIN),
  partnerAlerts: allowRead(['admin']),
  payouts: allowRead(OWNER_AND_ADMIN),
  retailerEarnings: {
    ...allowRead(OWNER_AND_ADMIN),
    fields: {retailer_id: 'otherRetailer'},
  },
  riskAlerts: allowRead(['admin']),
  settings: {get: EVERY_VERIFIED_USER, getId: () => 'business'},
  slabRates: allowRead(['admin']),
  slabs: {...allowRead(EVERY_VERIFIED_USER), listAll: EVERY_VERIFIED_USER},
  sweeps: {get: OWNER_AND_ADMIN, getId: userId => userId},
  tickets: allowRead(OWNER_AND_ADMIN),
  topups: {
    ...allowRead(OWNER_AND_ADMIN),
    get: OWNER_AND_MANAGERS,
    fields: {approver_id: 'ownDistributor'},
  },
  transactions: allowRead(OWNER_AND_MANAGERS),
  users: {
    ...allowRead(['admin']),
    get: OWNER_AND_MANAGERS,
    getId: userId => userId,
    ownerField: 'id',
  },
  wallets: {
    ...allowRead(['admin']),
    get: OWNER_AND_MANAGERS,
    getId: userId => userId,
  },
};

/** Every collection that the server defines. */
export const COLLECTIONS = [
  ...Object.keys(READABLE_COLLECTIONS),
  ...SERVER_ONLY_COLLECTIONS,
].map(name => ({
  name,
  getPath: () => name,
  getId: userId => `${userId}_1`,
  ownerField: 'user_id',
  get: [],
  list: [],
  listAll: [],
  ...READABLE_COLLECTIONS[name],
}));

/** The document of `userId` in one of `COLLECTIONS`, with the fields that the rules read. */
export function buildOwnedDocument(
  {getPath, getId, ownerField, fields},
  userId,
) {
  return {
    path: `${getPath(userId)}/${getId(userId)}`,
    data: {...fields, [ownerField]: userId},
  };
}
