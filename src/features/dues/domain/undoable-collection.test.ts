import {isUndoableCollection} from './undoable-collection';

const DAY = '2027-03-10';
const COLLECTED = {
  id: 'lender_ref',
  kind: 'collected',
  at: Date.parse(`${DAY}T23:59:00+05:30`),
};

test("today's collection can be undone", () => {
  expect(isUndoableCollection(COLLECTED, [COLLECTED], DAY)).toBe(true);
});

test("yesterday's collection cannot be undone", () => {
  expect(isUndoableCollection(COLLECTED, [], '2027-03-11')).toBe(false);
});

test('an undone collection cannot be undone again', () => {
  const entries = [{id: 'lender_ref_restored'}, COLLECTED];
  expect(isUndoableCollection(COLLECTED, entries, DAY)).toBe(false);
});

test('a repayment cannot be undone', () => {
  const repaid = {...COLLECTED, kind: 'repaid'};
  expect(isUndoableCollection(repaid, [], DAY)).toBe(false);
});
