import {normalizeTyped, rawTextSchema} from './text';

const MIN_UTR_LENGTH = 6;
const MAX_UTR_LENGTH = 22;

/** People group a reference's characters with these. */
const GAP = '[ ./-]?';
const BANK_CODE = `(?<![A-Z])[A-Z]{4}${GAP}`;
const DIGIT = `(?:\\d${GAP})`;

/** The shapes that the payment systems give a reference, longest first. */
const SYSTEM_REFERENCE = new RegExp(
  [
    // RTGS: a bank code, R, and 17 characters.
    `${BANK_CODE}R${GAP}[A-Z\\d]${GAP}${DIGIT}{15}\\d(?!\\d)`,
    // NEFT: a bank code, a letter and 11 digits; or N and 15 digits.
    `${BANK_CODE}[A-Z]${GAP}${DIGIT}{10}\\d(?!\\d)`,
    `(?<![A-Z])N${GAP}${DIGIT}{14}\\d(?!\\d)`,
    // IMPS and UPI: 12 digits, which statements pad with zeros.
    '(?<!\\d)0*\\d{12}(?!\\d)',
    `(?<!\\d${GAP})${DIGIT}{11}\\d(?!${GAP}\\d)`,
  ].join('|'),
  'g',
);

const DATE =
  /(?<![\d./-])(?:\d\d?([./-])\d\d?\1(?:20)?\d\d|20\d\d-\d\d-\d\d)(?![\d./-])/g;
const AMOUNT = /(?:\bRS|\bINR|₹)\.? ?\d{1,6}(?:,\d{2,3})*(?:\.\d\d)?(?!\d)/g;

function removeSeparators(text: string): string {
  return text.replace(/[\s./-]/g, '');
}

function hasUtrLength(text: string): boolean {
  return text.length >= MIN_UTR_LENGTH && text.length <= MAX_UTR_LENGTH;
}

/** The different parts of `text` that could be its bank reference, found by their shape. */
export function listUtrCandidates(text: string): string[] {
  const line = normalizeTyped(text)
    .toUpperCase()
    .replace(/\s+/g, ' ')
    .replace(DATE, ',')
    .replace(AMOUNT, ',');
  if (/^[A-Z\d]+$/.test(line) && hasUtrLength(line)) return [line];

  const systemReferences = line.match(SYSTEM_REFERENCE) ?? [];
  // A bank's own slip number has no fixed shape: it is a word with a digit, or all that follows a label.
  const words = line
    .replace(/(?<=\d) (?=\d)/g, '')
    .split(/[\s:#,]/)
    .filter(word => /\d/.test(word));
  const afterLabel = [line.replace(/^.*[:#]/, '')];

  for (const parts of [systemReferences, words, afterLabel]) {
    const candidates = parts
      .map(removeSeparators)
      .filter(part => /^[A-Z\d]+$/.test(part) && hasUtrLength(part));
    if (candidates.length > 0) return [...new Set(candidates)];
  }
  return [];
}

/** A bank reference of 6 to 22 letters and digits, taken out of whatever text surrounds it. */
export const utrSchema = rawTextSchema.transform((text, context) => {
  const [utr, otherUtr] = listUtrCandidates(text);
  if (!utr || otherUtr)
    context.addIssue({
      code: 'custom',
      message: utr ? 'utr_ambiguous' : 'utr_format',
    });
  return utr ?? '';
});
