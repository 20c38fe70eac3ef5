import {birthDateSchema} from './pan-birth-date';

test.each([
  '05/08/1990',
  '5-8-1990',
  '5.8.1990',
  ' 05 08 1990 ',
  '05081990',
  '1990-08-05',
  '5 Aug 1990',
  '5th August, 1990',
  '05AUG1990',
  '5th of August 1990',
  'Aug 5, 1990',
  'August 5th 1990',
  '5 अगस्त 1990',
  '५ ऑगस्ट, १९९०',
  '०५/०८/१९९०',
  '\u200e05–08–1990',
])('parses %p', text => {
  expect(birthDateSchema.parse(text)).toBe('1990-08-05');
});

test.each([
  ['', 'required'],
  ['05/08/90', 'birth_date_year'],
  ['050890', 'birth_date_year'],
  ['1990', 'birth_date_format'],
  ['5081990', 'birth_date_format'],
  ['5 Foo 1990', 'birth_date_format'],
  ['08/15/1990', 'birth_date_calendar'],
  ['29/02/1990', 'birth_date_calendar'],
  ['31/12/1899', 'birth_date_range'],
  ['01/01/2999', 'birth_date_range'],
])('rejects %p with %s', (text, expectedCode) => {
  expect(birthDateSchema.safeParse(text).error.issues).toMatchObject([
    {message: expectedCode},
  ]);
});
