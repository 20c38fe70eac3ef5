import {findBankName} from '@server/partners/ifsc-directory';

const MIN_NUMBER_LENGTH = 6;
const NEFT_DIGIT_COUNT = 11;
const IMPS_DIGIT_COUNT = 12;

/** Two keys match if they share `id`, unless both have a `variant` and those differ. */
export interface UtrKey {
  id: string;
  variant: string | null;
}

export function isSameVariant(
  left: string | null,
  right: string | null,
): boolean {
  return left === null || right === null || left === right;
}

function removeLeadingZeros(text: string): string {
  return text.replace(/^0+(?=.)/, '');
}

/** The part of `utr` that remains whatever label is joined to either end. */
function extractNumber(utr: string): string {
  const digitRuns = utr.match(/\d+/g) ?? [];
  const span = utr.match(/\d.*\d/)?.[0] ?? '';
  return (
    digitRuns.find(run => run.length >= NEFT_DIGIT_COUNT) ??
    (span.length >= MIN_NUMBER_LENGTH ? span : utr)
  );
}

/** The bank code that ends `prefix`, or precedes its last letter. */
function findBankCode(prefix: string): string | null {
  return [prefix.slice(-5, -1), prefix.slice(-4)].find(findBankName) ?? null;
}

/** What identifies a parsed `utr`, in any spelling. */
export function listUtrKeys(utr: string): UtrKey[] {
  const number = extractNumber(utr);
  const id = removeLeadingZeros(number);
  // Two banks can use one NEFT or RTGS number, but an IMPS number is the same at every bank.
  const bankCode =
    number.length === IMPS_DIGIT_COUNT
      ? null
      : findBankCode(utr.slice(0, utr.indexOf(number)));
  const keys = [{id, variant: bankCode}];
  if (id.length <= IMPS_DIGIT_COUNT) return keys;

  // A longer number may be an IMPS reference with an amount or a date joined to it.
  const ends = [id.slice(0, IMPS_DIGIT_COUNT), id.slice(-IMPS_DIGIT_COUNT)];
  return [
    ...keys,
    ...ends.map(end => ({
      id: removeLeadingZeros(end),
      variant: (bankCode ?? '') + id,
    })),
  ];
}

/** Whether two parsed UTRs are spellings of one reference. */
export function isSameUtr(left: string, right: string): boolean {
  const rightKeys = listUtrKeys(right);
  return listUtrKeys(left).some(({id, variant}) =>
    rightKeys.some(key => key.id === id && isSameVariant(key.variant, variant)),
  );
}
