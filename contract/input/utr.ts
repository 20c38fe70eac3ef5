import {normalizeTyped, rawTextSchema} from './text';

const MIN_UTR_LENGTH = 6;
const MAX_UTR_LENGTH = 22;

/** People group a reference's characters with these. */
const GAP = '[ ./-]?';
const LETTER = `(?:[A-Z]${GAP})`;
const DIGIT = `(?:\\d${GAP})`;

/** The shapes that the payment systems give a reference, longest first. */
const SYSTEM_REFERENCE = new RegExp(
  [
    // RTGS: a bank code, R, and 17 characters. The word NUMBER before 12 digits is not one.
    `${LETTER}{4}R(?!${GAP}\\d{12}\\b)${GAP}[A-Z\\d]${GAP}${DIGIT}{15}\\d(?!\\d)`,
    // NEFT: a bank code, a letter and 11 digits; or N and 15 digits.
    `${LETTER}{5}${DIGIT}{10}\\d(?!\\d)`,
    'N\\d{15}(?!\\d)',
    // IMPS and UPI: 12 digits, which statements pad with zeros.
    '(?<!\\d)0*\\d{12}(?!\\d)',
    `(?<!\\d${GAP})${DIGIT}{11}\\d(?!${GAP}\\d)`,
  ].join('|'),
  'g',
);

function removeSeparators(text: string): string {
  return text.replace(/[\s./-]/g, '');
}

function hasUtrLength(text: string): boolean {
  return text.length >= MIN_UTR_LENGTH && text.length <= MAX_UTR_LENGTH;
}

/** The different parts of `text` that could be its bank reference, found by their shape. */
export function listUtrCandidates(text: string): string[] {
  const line = normalizeTyped(text).toUpperCase().replace(/\s+/g, ' ');
  if (/^[A-Z\d]+$/.test(line) && hasUtrLength(line)) return [line];

  const systemReferences = line.match(SYSTEM_REFERENCE) ?? [];
  // A bank's own slip number has no fixed shape: it is a word with a digit, or all that follows a label.
  const words = line.split(/[\s:#,]/).filter(word => /\d/.test(word));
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

/** The part of a parsed `utr` that identifies it. Letters joined to its ends, and leading zeros, do not. */
export function getUtrIdentity(utr: string): string {
  const number = utr.match(/\d.*\d/)?.[0] ?? '';
  const identity =
    utr.match(SYSTEM_REFERENCE)?.[0] ?? (hasUtrLength(number) ? number : utr);
  return identity.replace(/^0+(?=.)/, '');
}
