import {mergeTransactions} from './merge-transactions';

const createRecord = (index, fields = {}) => ({
  id: `id${index}`,
  created_at: index,
  updated_at: index,
  ...fields,
});

it('keeps the newest 200, newest first', () => {
  const saved = Array.from({length: 200}, (_, index) => createRecord(index));
  const merged = mergeTransactions(saved, [createRecord(200)]);
  expect([merged.length, merged[0].id, merged.at(-1).id]).toEqual([
    200,
    'id200',
    'id1',
  ]);
});

it('keeps the later version, whichever list has it', () => {
  const pending = createRecord(1, {status: 'pending'});
  const settled = createRecord(1, {status: 'success', updated_at: 2});
  expect(mergeTransactions([pending], [settled])).toEqual([settled]);
  expect(mergeTransactions([settled], [pending])).toEqual([settled]);
});
