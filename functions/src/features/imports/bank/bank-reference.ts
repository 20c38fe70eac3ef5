import {listUtrCandidates} from '@contract';
import {isSameUtr} from '@server/money/utr-keys';

/** The reference of UPI and IMPS. */
const RRN = String.raw`(\d{12})`;
/** The reference of NEFT and RTGS. An IFSC is shorter. */
const UTR = String.raw`((?=[A-Z]*\d)[A-Z\d]{12,22})`;
const WHOLE_UTR = String.raw`((?=[A-Z]+\d)[A-Z\d]{16}(?:[A-Z\d]{6})?)`;
const IFSC = String.raw`[A-Z]{4}0[A-Z\d]{6}`;
/** A UPI address, which the payer chooses, can begin with 12 digits. */
const NOT_ADDRESS = '(?![^/ ]*@)';
const PART_END = '(?=[-/* ]|$)';

/** HDFC truncates a narration at this length. */
const HDFC_NARRATION_LENGTH = 120;

const SBI_PREFIX = /^(?:BY TRANSFER|DEP TFR)[- ]+(?:INB )?/;
const CASH_NARRATION = /^(?:CAM\/\w+\/|SAK\/)?(?:CA?SH DEP|BY CASH)/;

function compilePatterns(sources: string[]): RegExp[] {
  return sources.map(source => new RegExp(`^${source}${PART_END}`));
}

/** Only the bank's own text precedes the reference, so the payer cannot imitate these. */
const LEADING_POSITIONS = compilePatterns([
  `(?:MMT/|RECD:|FT )?(?:UPI|IMPS)(?:[-/ ](?:CR|IN|IFI|MOB|P2[AMP]))?[-/ ]?${RRN}${NOT_ADDRESS}`,
  `(?:NEFT|RTGS)(?: CR| UTR NO:)?[-/ ]${UTR}`,
  // SBI, then PNB.
  String.raw`NEFT\*${IFSC}\*${UTR}`,
  `NEFT_IN:[^/]*//${UTR}`,
]);

/** The payer's name, address or note precedes the reference. */
const INNER_POSITIONS = compilePatterns([
  // HDFC.
  `UPI-[^@]*@[^-]*-${IFSC}-${RRN}`,
  `(?!.{${HDFC_NARRATION_LENGTH}})(?:NEFT|RTGS) CR-${IFSC}-.*-${WHOLE_UTR}$`,
  // ICICI, Kotak, then Canara.
  `UPI/(?:[^/]*/){3,}${RRN}/[^/]*/?$`,
  `UPI/[^/@]*/${RRN}`,
  `INET-IMPS-CR/.*/${RRN}$`,
]);

/** As HDFC fills its reference column. SBI and Kotak put other numbers there, behind a label. */
const COLUMN_FORMATS = compilePatterns([
  `0000(?!000)${RRN}$`,
  `0*${WHOLE_UTR}$`,
]);

const SYSTEM_FORMATS = compilePatterns([`0*(?!000)${RRN}$`, `${WHOLE_UTR}$`]);

/** The reference that `patterns` find in `text`, unless they find different ones. */
function matchReference(patterns: RegExp[], text: string): string | null {
  const [reference, otherReference] = new Set(
    patterns.flatMap(pattern => pattern.exec(text)?.[1] ?? []),
  );
  return reference && !otherReference ? reference : null;
}

/** Whether `utr` has the shape of a UPI, IMPS, NEFT or RTGS reference, unlike a deposit slip's number. */
export function isSystemReference(utr: string): boolean {
  return matchReference(SYSTEM_FORMATS, utr) !== null;
}

/** The reference that the bank gave a row. One that the payer wrote in the note is never returned. */
export function findBankReference(cells: {
  narration: string;
  reference: string;
  utr: string;
}): string | null {
  const narration = cells.narration.toUpperCase().replace(SBI_PREFIX, '');
  if (CASH_NARRATION.test(narration)) return null;
  const column = cells.reference.toUpperCase();
  return (
    matchReference(SYSTEM_FORMATS, cells.utr.toUpperCase()) ??
    matchReference(LEADING_POSITIONS, narration) ??
    matchReference(COLUMN_FORMATS, column) ??
    matchReference(INNER_POSITIONS, narration) ??
    (narration.includes(column) ? matchReference(SYSTEM_FORMATS, column) : null)
  );
}

/** Each part of a row's `text` that a top-up could quote as its UTR, other than `bankReference`. */
export function listSecondaryReferences(
  text: string,
  bankReference: string | null,
): string[] {
  const words = text.split(/[^A-Z\d]+/i).filter(word => /\d/.test(word));
  // The whole text yields a reference whose digits are grouped.
  const references = new Set([text, ...words].flatMap(listUtrCandidates));
  return [...references].filter(
    reference => !bankReference || !isSameUtr(reference, bankReference),
  );
}
