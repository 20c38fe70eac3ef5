import {
  collection,
  doc,
  getDocFromServer,
  getDocsFromServer,
  query,
  where,
} from 'firebase/firestore';

import {setUpRulesProject} from './rules-project';

const {listAllowedCallers, dependencies} = setUpRulesProject();

beforeAll(() =>
  dependencies.db.doc('users/ownDistributor').update({kyc_status: 'rejected'}),
);

test.each([
  'users/owner',
  'wallets/owner',
  'transactions/owner_1',
  'dailyTotals/owner_1',
  'topups/owner_1',
])('a KYC-rejected distributor cannot read %s', async path => {
  const callers = await listAllowedCallers(firestore =>
    getDocFromServer(doc(firestore, path)),
  );
  expect(callers).toEqual(['owner', 'admin']);
});

test.each([
  ['users', 'parent_id', 'ownDistributor'],
  ['transactions', 'user_id', 'owner'],
  ['retailerEarnings', 'user_id', 'ownDistributor'],
])(
  'a KYC-rejected distributor cannot list %s by %s',
  async (path, field, value) => {
    const callers = await listAllowedCallers(firestore =>
      getDocsFromServer(
        query(collection(firestore, path), where(field, '==', value)),
      ),
    );
    expect(callers).not.toContain('ownDistributor');
  },
);

test('a KYC-rejected distributor still reads their own wallet', async () => {
  const callers = await listAllowedCallers(firestore =>
    getDocFromServer(doc(firestore, 'wallets/ownDistributor')),
  );
  expect(callers).toEqual(['ownDistributor', 'admin']);
});
