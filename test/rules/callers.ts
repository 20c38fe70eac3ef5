import {buildUserSearchTokens} from '@contract';

const DETAILS = {
  name: 'Sample Agent',
  shop_name: 'Sample Seva Kendra',
  mobile: '7000000001',
  email: 'sample@example.com',
  pan: 'ABCPD1234Z',
  state: 'MH',
};

const ADMIN_CLAIMS = {pin_epoch: 1, admin: true};
const FUTURE_TIME = Date.parse('2100-01-01');

/**
 * By default a caller's uid is their name, their session is PIN-verified, and they
 * request the documents of `owner`. `user` overrides fields of their User document.
 */
const CALLER_OVERRIDES = {
  anonymous: {uid: null},
  passwordOnly: {claims: {}, targetId: 'passwordOnly'},
  staleEpoch: {claims: {pin_epoch: 0}, targetId: 'staleEpoch'},
  noUserDocument: {claims: ADMIN_CLAIMS, targetId: 'noUserDocument'},
  disabled: {user: {status: 'disabled'}, targetId: 'disabled'},
  locked: {user: {locked_until: FUTURE_TIME}, targetId: 'locked'},
  lockedAdmin: {
    user: {role: 'admin', locked_until: FUTURE_TIME},
    claims: ADMIN_CLAIMS,
  },
  owner: {user: {parent_id: 'ownDistributor'}},
  otherRetailer: {user: {parent_id: 'ownDistributor'}},
  ownDistributor: {user: {role: 'distributor'}},
  otherDistributor: {user: {role: 'distributor'}},
  admin: {user: {role: 'admin'}, claims: ADMIN_CLAIMS},
  passwordOnlyAdmin: {user: {role: 'admin'}, claims: {admin: true}},
  adminWithoutClaim: {user: {role: 'admin'}},
  retailerWithAdminClaim: {claims: ADMIN_CLAIMS},
};

function buildUser(id, overrides) {
  return {
    ...DETAILS,
    id,
    role: 'retailer',
    parent_id: null,
    search_tokens: buildUserSearchTokens(DETAILS),
    kyc_status: 'approved',
    pin_epoch: 1,
    locked_until: null,
    status: 'active',
    ...overrides,
  };
}

export const CALLERS = Object.fromEntries(
  Object.entries(CALLER_OVERRIDES).map(([name, {user, ...overrides}]) => [
    name,
    {
      name,
      uid: name,
      claims: {pin_epoch: 1},
      targetId: 'owner',
      user: buildUser(name, user),
      ...overrides,
    },
  ]),
);
