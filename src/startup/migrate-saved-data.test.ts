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
