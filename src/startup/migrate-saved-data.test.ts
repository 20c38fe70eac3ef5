import {getCashState} from '@contract';

import {migrateSavedData} from './migrate-saved-data';

const mockValues = new Map();

jest.mock('@services/storage/storage', () => ({
  appStorage: {
    getItem: async key => mockValues.get(key) ?? null,
    setItem: async (key, value) => mockValues.set(key, value),
    removeItem: async key => mockValues.delete(key),
  },
}));

const FORMAT_1_DRAFT = {
  kind: 'new',
  values: {first_name: 'Sample'},
  transactionId: 'agent_reference',
};

async function migratePanDraft(draft) {
  mockValues.clear();
  mockValues.set(
    'user.pan-draft',
    JSON.stringify({state: {draft}, version: 1}),
  );
  await migrateSavedData();
}

const readPanDrafts = () =>
  JSON.parse(mockValues.get('user.pan-drafts')).state.drafts;

test('a format 1 PAN draft keeps its values and its transaction', async () => {
  await migratePanDraft(FORMAT_1_DRAFT);
  expect(readPanDrafts()).toEqual([
    {...FORMAT_1_DRAFT, id: expect.any(String)},
  ]);
  expect(mockValues.has('user.pan-draft')).toBe(false);
});

test('a cleared format 1 PAN draft becomes an empty list', async () => {
  await migratePanDraft(null);
  expect(readPanDrafts()).toEqual([]);
});

test('an interrupted migration can be repeated without losing the PAN draft', async () => {
  await migratePanDraft(FORMAT_1_DRAFT);
  mockValues.delete('format');
  await migrateSavedData();
  expect(readPanDrafts()).toMatchObject([FORMAT_1_DRAFT]);
});

async function migrateSavedQuery(path, data) {
  const queries = [
    {queryKey: ['saved', 'live', {path}], state: {data, dataUpdatedAt: 1}},
  ];
  mockValues.clear();
  mockValues.set('user.queries', JSON.stringify({clientState: {queries}}));
  await migrateSavedData();
  return JSON.parse(mockValues.get('user.queries')).clientState.queries[0].state
    .data;
}

test.each([
  [true, 'owed_to_customer'],
  [false, 'settled'],
])(
  'a saved withdrawal with needs_follow_up %s is %s',
  async (needs_follow_up, expectedState) => {
    const [withdrawal] = await migrateSavedQuery('transactions', [
      {
        service: 'aeps_cw',
        status: 'success',
        amount_paise: 1000,
        charge_paise: 0,
        is_corrected: false,
        needs_follow_up,
      },
    ]);
    expect(getCashState(withdrawal)).toBe(expectedState);
  },
);

test('a saved day close keeps its drawer figure', async () => {
  const dayClose = await migrateSavedQuery(undefined, {
    opening_paise: 0,
    movements: {payment: -1010, withdrawal: 2500},
  });
  expect(dayClose.drawer_change_paise).toBe(-1490);
});
