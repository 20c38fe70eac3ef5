import {z} from 'zod';

/** Raw input longer than this is rejected before any normalisation runs. */
const MAX_RAW_LENGTH = 10_000;

/** Code point of the digit zero in each Indic script and in both Arabic sets. */
const ZERO_CODE_POINTS = [
  0x660, 0x6f0, 0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6, 0xd66,
];

/** Format characters, except ZWNJ and ZWJ, which Indic spelling needs. */
const INVISIBLE_MARKS = /(?!\u200c|\u200d)[\p{Cf}\p{Cs}]/gu;

function toAsciiDigit(character: string): string {
  const codePoint = character.charCodeAt(0);
  const zero = ZERO_CODE_POINTS.find(
    start => codePoint >= start && codePoint <= start + 9,
  );
  return zero === undefined ? character : String(codePoint - zero);
}

/** Converts digits to ASCII and trims. Removes invisible marks, and lone surrogates, which Firestore rejects. */
export function normalizeTyped(text: string): string {
  return text
    .replace(/[\uff01-\uff5e]/g, character => character.normalize('NFKC'))
    .replace(/[\p{Cf}\p{Cs}]/gu, '')
    .replace(/\p{Nd}/gu, toAsciiDigit)
    .trim();
}

/** `normalizeTyped`, then removes spaces and dashes and converts to upper case. */
export function normalizeCode(text: string): string {
  return normalizeTyped(text)
    .replace(/[\s\p{Pd}]/gu, '')
    .toUpperCase();
}

/** Collapses text to one trimmed line without control characters. */
export function normalizeLine(text: string): string {
  return text
    .replace(INVISIBLE_MARKS, '')
    .normalize('NFC')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}

function normalizeParagraphs(text: string): string {
  return text
    .split(/\r\n?|\n/)
    .map(normalizeLine)
    .join('\n')
    .trim();
}

/**
 * Base of every text schema. Each `error` in this directory is a key of the
 * app's `invalid` catalogue, so the form and the server name the same cause.
 */
export const rawTextSchema = z
  .string({error: 'required'})
  .max(MAX_RAW_LENGTH, {error: 'too_long', abort: true});

/** A non-empty identifier, after `normalizeCode`. */
export const codeSchema = rawTextSchema
  .overwrite(normalizeCode)
  .min(1, {error: 'required', abort: true});

/** Required single-line text of at most `maxLength` characters. */
export function createLineSchema(maxLength: number) {
  return rawTextSchema
    .overwrite(normalizeLine)
    .min(1, {error: 'required', abort: true})
    .max(maxLength, {error: 'too_long'});
}

/** Multi-line text of at most `maxLength` characters. It may be empty. */
export function createOptionalParagraphSchema(maxLength: number) {
  return rawTextSchema
    .overwrite(normalizeParagraphs)
    .max(maxLength, {error: 'too_long'});
}

/** Required multi-line text of at most `maxLength` characters. */
export function createParagraphSchema(maxLength: number) {
  return createOptionalParagraphSchema(maxLength).min(1, {error: 'required'});
}

export const personNameSchema = createLineSchema(80).regex(/\p{L}/u, {
  error: 'name_letters',
});
export const shopNameSchema = createLineSchema(120);

/** The reason recorded with a privileged action. */
export const reasonSchema = createLineSchema(300);

/** A reason that may be absent; blank text parses to `null`. */
export const optionalReasonSchema = rawTextSchema
  .overwrite(normalizeLine)
  .max(300, {error: 'too_long'})
  .nullish()
  .transform(reason => reason || null);
