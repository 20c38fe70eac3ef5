import fc from 'fast-check';

import {
  aadhaarSchema,
  documentIdSchema,
  emailSchema,
  ifscSchema,
  mobileSchema,
  panSchema,
} from './identifiers';
import {hasVerhoeffChecksum} from './verhoeff';

const getErrorCode = (schema, text) =>
  schema.safeParse(text).error?.issues[0].message;

describe('mobileSchema', () => {
  test.each([
    ['+91 81234 56789', '8123456789'],
    ['081234-56789', '8123456789'],
    ['(+91) 81234.56789', '8123456789'],
    ['0091 8123456789', '8123456789'],
    ['9123456789', '9123456789'],
    ['919123456789', '9123456789'],
    ['09123456789', '9123456789'],
    ['८१२३४५६७८९', '8123456789'],
    ['\u202a+91\u00a081234\u201156789\u202c', '8123456789'],
  ])('parses %j as %s', (text, expected) => {
    expect(mobileSchema.parse(text)).toBe(expected);
  });

  test.each([
    ['', 'required'],
    ['812345678', 'mobile_length'],
    ['+1 812 345 6789', 'mobile_length'],
    ['5123456789', 'mobile_prefix'],
    ['9'.repeat(20_000), 'too_long'],
  ])('rejects case %# with its cause', (text, expected) => {
    expect(getErrorCode(mobileSchema, text)).toBe(expected);
  });
});

describe('aadhaarSchema', () => {
  test.each(['2341-2341-2346', '2341 2341 2346', '२३४१२३४१२३४६'])(
    'parses %j',
    text => {
      expect(aadhaarSchema.parse(text)).toBe('234123412346');
    },
  );

  test.each([
    ['23412341234', 'aadhaar_length'],
    ['234123412345', 'aadhaar_checksum'],
    ['999999999999', 'aadhaar_checksum'],
    ['123456789010', 'aadhaar_checksum'],
  ])('rejects %s as %s', (text, expected) => {
    expect(getErrorCode(aadhaarSchema, text)).toBe(expected);
  });
});

describe('hasVerhoeffChecksum', () => {
  test.each(['2363', '123451', '999999999999', '123456789010'])(
    'accepts %s',
    digits => {
      expect(hasVerhoeffChecksum(digits)).toBe(true);
    },
  );

  test('accepts exactly one check digit for any prefix', () => {
    fc.assert(
      fc.property(fc.stringMatching(/^\d{11}$/), prefix => {
        const accepted = [...'0123456789'].filter(digit =>
          hasVerhoeffChecksum(prefix + digit),
        );
        expect(accepted).toHaveLength(1);
      }),
    );
  });
});

describe('panSchema', () => {
  test('converts to upper case', () => {
    expect(panSchema.parse('abcpd1234z')).toBe('ABCPD1234Z');
  });

  test.each(['ABCDE1234F', 'ABCPD0000Z', 'ABCPD123Z'])('rejects %s', text => {
    expect(getErrorCode(panSchema, text)).toBe('pan_format');
  });
});

describe('ifscSchema', () => {
  test('trims and converts to upper case', () => {
    expect(ifscSchema.parse(' sbin0001234 ')).toBe('SBIN0001234');
  });

  test.each([
    ['SBINO001234', 'SBIN0001234'],
    ['I0BA0001234', 'IOBA0001234'],
    ['IDIB000O001', 'IDIB000O001'],
    ['IFSC: SBIN0001234', 'SBIN0001234'],
    ['IFS Code - sbin 000 1234', 'SBIN0001234'],
    ['आईएफएससी कोड SBIN0001234', 'SBIN0001234'],
    ['Corporation Road (SBIN0001234).', 'SBIN0001234'],
  ])('parses %p to %s', (text, expected) => {
    expect(ifscSchema.parse(text)).toBe(expected);
  });

  test.each(['SBIN1001234', 'SBIN00012345', 'SBIN0001234 or HDFC0000001'])(
    'rejects %p',
    text => {
      expect(getErrorCode(ifscSchema, text)).toBe('ifsc_format');
    },
  );
});

test('emailSchema trims and converts to lower case', () => {
  expect(emailSchema.parse(' Shop@Example.com ')).toBe('shop@example.com');
});

test.each(['../users', 'a/b', '.', '__name__'])(
  'documentIdSchema rejects %j',
  text => {
    expect(getErrorCode(documentIdSchema, text)).toBe('format');
  },
);
