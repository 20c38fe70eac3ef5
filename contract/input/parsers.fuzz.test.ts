import fc from 'fast-check';

import {
  aadhaarSchema,
  accountNumberSchema,
  birthDateSchema,
  buildSearchTokens,
  codeSchema,
  companySettingsSchema,
  emailSchema,
  ifscSchema,
  mobileSchema,
  panSchema,
  personNameSchema,
  splitSearchWords,
  ticketBodySchema,
  transactionSearchSchema,
  utrSchema,
} from '@contract';

const RUNS = {numRuns: 300};

const SCHEMAS = [
  ['Aadhaar number', aadhaarSchema, '2341 2341 2346'],
  ['account number', accountNumberSchema, '0001-2345-6789'],
  ['birth date', birthDateSchema, '15th Aug 1990'],
  ['code', codeSchema, 'sample 12'],
  ['email', emailSchema, 'Sample@example.com'],
  ['IFSC', ifscSchema, 'sbin0001234'],
  [
    'messaging URL',
    companySettingsSchema.shape.messaging_url,
    'https://Example.com/chat',
  ],
  ['mobile', mobileSchema, '+91 81234 56789'],
  ['name', personNameSchema, 'Sample नमूना'],
  ['PAN', panSchema, 'abcpd1234z'],
  ['ticket body', ticketBodySchema, 'Sample\r\nनमूना'],
  ['transaction search', transactionSearchSchema, 'XXXX 1234'],
  [
    'UPI address',
    companySettingsSchema.shape.company_upi_address,
    'Sample@example',
  ],
  ['UTR', utrSchema, 'UTR No: 1234.5678/90'],
];

const insertionArbitrary = fc.oneof(
  fc.string({unit: 'binary', maxLength: 2}),
  fc.string({maxLength: 2}),
  fc.constantFrom(
    ' ',
    '-',
    '\n',
    '\0',
    '\ud800',
    '\udc00',
    '\u200b',
    '\u200d',
    '\u202e',
    '\u0301',
    '\u093c',
    '५',
    '５',
    '🙏',
  ),
);

/** `text` after up to four edits, each of which inserts at an index and may delete there. */
function corruptText(text) {
  const editArbitrary = fc.tuple(
    fc.nat(text.length),
    fc.nat(1),
    insertionArbitrary,
  );
  return fc
    .array(editArbitrary, {maxLength: 4})
    .map(edits =>
      edits.reduce(
        (current, [index, deleteCount, insertion]) =>
          current.slice(0, index) +
          insertion +
          current.slice(index + deleteCount),
        text,
      ),
    );
}

describe.each(SCHEMAS)('a corrupted %s that parses', (_, schema, validText) => {
  const outputArbitrary = corruptText(validText)
    .map(text => schema.safeParse(text).data)
    .filter(output => output !== undefined);

  test('is well-formed Unicode', () => {
    fc.assert(
      fc.property(outputArbitrary, output => {
        expect(output.isWellFormed()).toBe(true);
      }),
      RUNS,
    );
  });

  test('is unchanged when the server parses it again', () => {
    fc.assert(
      fc.property(outputArbitrary, output => {
        expect(schema.parse(output)).toBe(output);
      }),
      RUNS,
    );
  });
});

test('any birth date parses from day, month and year with any separator', () => {
  const dateArbitrary = fc.date({
    min: new Date('1900-01-01'),
    max: new Date('2020-12-31'),
    noInvalidDate: true,
  });
  fc.assert(
    fc.property(
      dateArbitrary,
      fc.constantFrom('', ' ', '/', '-', '.', ' – '),
      (date, separator) => {
        const day = date.toISOString().slice(0, 10);
        expect(
          birthDateSchema.parse(day.split('-').reverse().join(separator)),
        ).toBe(day);
      },
    ),
    RUNS,
  );
});

test('every search word of any text is among its tokens', () => {
  fc.assert(
    fc.property(corruptText('Sample जनसेवा Telecommunications'), text => {
      expect(buildSearchTokens([text])).toEqual(
        expect.arrayContaining(splitSearchWords(text)),
      );
    }),
    RUNS,
  );
});
