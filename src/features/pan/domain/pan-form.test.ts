import {buildPanInput} from '@dev/seed/pan.seed';

import {
  EMPTY_PAN_FORM,
  findIncompleteStep,
  hasUnsavedValues,
  selectDraftValues,
} from './pan-form';

const {applicant, documents} = buildPanInput('0000');
const completeForm = {...EMPTY_PAN_FORM, ...applicant, ...documents};
const restoredForm = {...EMPTY_PAN_FORM, ...selectDraftValues(completeForm)};

test('a draft omits the Aadhaar number and the photos', () => {
  const {aadhaar, middle_name, ...expected} = applicant;
  expect(selectDraftValues(completeForm)).toEqual(expected);
});

test.each([
  ['an empty form', 'new', EMPTY_PAN_FORM, 'identity'],
  ['a correction without a PAN', 'correction', completeForm, 'correction'],
  ['a restored draft', 'new', restoredForm, 'documents'],
  ['a complete form', 'new', completeForm, 'review'],
])('finds the first incomplete step of %s', (_name, kind, values, expected) => {
  expect(findIncompleteStep(kind, values)).toBe(expected);
});

test('only values that a draft omits count as unsaved', () => {
  expect(hasUnsavedValues(restoredForm)).toBe(false);
  expect(hasUnsavedValues({...restoredForm, aadhaar: '2341'})).toBe(true);
});
