import {findBankReference, listSecondaryReferences} from './bank-reference';

const RRN = '700912345678';
const NEFT = 'ABCDN52027010900000001';
const SHORT_NEFT = 'ABCDN27009000001';
const RTGS = 'ABCDR52027010900000001';
/** A second reference, which the payer wrote. */
const NOTE = '700900000002';
const TRUNCATED_NEFT = `NEFT CR-ABCD0000001-${'A'.repeat(83)}-${NEFT}`.slice(
  0,
  120,
);

const findReference = (narration, reference = '', utr = '') =>
  findBankReference({narration, reference, utr});

/** Each case is the narration and, after `|`, the reference column. */
const CASES = {
  [RRN]: [
    `UPI-TEST AGENT-TEST@OKBANK-ABCD0000001-${RRN}-${NOTE}|0000${RRN}`,
    `UPI-TEST AGENT-TEST-1@OKBANK-ABCD0000001-${RRN}-X@Y-ABCD0000001-${NOTE}`,
    `IMPS-${RRN}-TEST AGENT-ABCD-XXXXXXX0001-${NOTE}|0000${RRN}`,
    `UPI/${RRN}/${NOTE}/test@okbank/TEST BANK`,
    `UPI/test@okbank/${NOTE}/TEST BANK/${RRN}/ICI0a1b2c`,
    `UPI/919000000000@ok/note/TEST BANK/${RRN}/ICI0a1b2c`,
    `UPI/${NOTE}-1@ok/note/TEST BANK/${RRN}/ICI0a1b2c`,
    `MMT/IMPS/${RRN}/${NOTE}/TEST AGENT/Test Bank`,
    `BY TRANSFER-UPI/CR/${RRN}/TEST AGE/ABCD/testagent/${NOTE}--|TRANSFER FROM 4890000000001`,
    `BY TRANSFER-INB IMPS${RRN}/9000000000/XX0001/${NOTE}-`,
    `BY TRANSFER-INB IMPS/${RRN}/9000000000/XX0001/note-`,
    `DEP TFR UPI/CR/${RRN}/TEST AGE/ABCD/test/UPI 0090000000001 AT 00001 TESTPUR`,
    `UPI/P2A/${RRN}/TEST AGEN/Test Bank/${NOTE}`,
    `IMPS/P2A/${RRN}/TESTAGEN/TESTBANK/${NOTE}`,
    `UPI/TEST AGENT/${RRN}/${NOTE}|UPI-700987654321`,
    `Recd:IMPS/${RRN}/TEST AGENT/KKBK/X0001/note|IMPS-700987654321`,
    `UPI/CR/${RRN}/TEST AGENT/ABCD/${NOTE}|${RRN}`,
    `INET-IMPS-CR/TEST AGENT/TEST BANK/100000000001/9000000000/9000000000/09/01/2027 10:15:00/${RRN}`,
    `IMPS-IN/${RRN}/9000000000/TEST AGENT`,
    `UPI IN/${RRN}/test@okbank/${NOTE}/0000`,
    `FT IMPS/IFI/${RRN}/TEST AGENT/${NOTE}`,
    `FROM TEST AGENT ${NOTE} ${RRN}|${RRN}`,
  ],
  [NEFT]: [
    `NEFT CR-ABCD0000001-TEST AGENT-TEST CO-${NEFT}`,
    `${TRUNCATED_NEFT}|${NEFT}`,
    `NEFT-${NEFT}-TEST AGENT-${NOTE}-000000000001-ABCD0000001`,
    `BY TRANSFER-NEFT*ABCD0000001*${NEFT}*TEST AGENT--`,
    `NEFT/${NEFT}/TEST AGENT/TEST BANK/`,
    `NEFT ${NEFT} TEST AGENT|NEFTINW-0000000001`,
    `NEFT CR-${NEFT}-ABCD0000001-TEST AGENT`,
    `NEFT_IN:00${NEFT}ABCD0000001//${NEFT}/TEST AGENT`,
  ],
  [SHORT_NEFT]: [
    `NEFT CR-ABCD0000001-TEST AGENT-TEST CO-${SHORT_NEFT}`,
    `NEFT/${SHORT_NEFT}/TEST AGENT`,
  ],
  [RTGS]: [
    `RTGS CR-ABCD0000001-TEST AGENT-TEST CO-${RTGS}|${RTGS}`,
    `RTGS-${RTGS}-TEST AGENT`,
    `BY TRANSFER-RTGS UTR NO: ${RTGS}--TEST AGENT`,
    `RTGS/${RTGS}/TEST AGENT/TEST BANK/`,
  ],
};

describe.each(Object.entries(CASES))('%s', (expected, cases) => {
  test.each(cases)('is found in %s', text => {
    expect(findReference(...text.split('|'))).toBe(expected);
  });
});

test.each([
  'CASH DEPOSIT BY - TEST AGENT - TESTPUR|0000000000000000',
  'CAM/00001AAA/CASH DEP-Other/09-01-27/1234',
  'CSH DEP (CDM)-9000000000 1234--',
  `SAK/CASH DEP/${RRN}/0001/TEST AGENT|${RRN}`,
  'CHQ DEP - TESTPUR|0000000000123456',
  `FROM TEST AGENT UPI/${NOTE}`,
  `UPI/testagent/${NOTE}/TEST BANK/${RRN}/ICI0a1b2c`,
  TRUNCATED_NEFT,
])('%s has no certain reference', text => {
  expect(findReference(...text.split('|'))).toBeNull();
});

test('a UTR column outranks the narration', () => {
  expect(findReference(`UPI/${NOTE}`, '', NEFT)).toBe(NEFT);
});

test.each([
  [`UPI/${RRN}/note,0000${RRN}`, []],
  [`UPI/${RRN}/${NOTE}`, [NOTE]],
  [`UPI/${RRN}/paid 7009 0000 0002`, [NOTE]],
  [`UPI/${RRN}/slip1234`, ['SLIP1234']],
  [`UPI/TEST AGENT/${RRN}/note,UPI-700987654321`, ['700987654321']],
])('the secondary references of %s are %j', (text, expected) => {
  expect(listSecondaryReferences(text, RRN)).toEqual(expected);
});
