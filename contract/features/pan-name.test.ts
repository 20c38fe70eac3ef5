import {panApplicantSchema} from './pan-fields';

const parseField = (field, text) =>
  panApplicantSchema.shape[field].safeParse(text);

test.each([
  ['first_name', 'राम123 😀', 'pan_name_letters'],
  ['first_name', '@@x', 'pan_name_letters'],
  ['last_name', 'Sample2', 'pan_name_letters'],
  ['mother_name', 'सीता', 'pan_name_letters'],
  ['first_name', 'Mr. R', 'pan_name_title'],
  ['first_name', 'SMT', 'pan_name_title'],
  ['last_name', 'Dr.Sample', 'pan_name_title'],
  ['father_name', 'Late Shri Sample', 'pan_name_title'],
])('%s %p is rejected with %s', (field, text, expectedCode) => {
  expect(parseField(field, text).error.issues).toMatchObject([
    {message: expectedCode},
  ]);
});

test.each([
  ['first_name', 'Drishti', 'Drishti'],
  ['first_name', 'Sri  Ram', 'Sri Ram'],
  ['middle_name', '', ''],
  ['last_name', 'Kumari Singh', 'Kumari Singh'],
  ['last_name', 'D’Souza', "D'Souza"],
  ['father_name', 'K. S. Rao', 'K. S. Rao'],
])('%s %p parses to %p', (field, text, expected) => {
  expect(parseField(field, text).data).toBe(expected);
});
