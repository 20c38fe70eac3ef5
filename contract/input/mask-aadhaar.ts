import {aadhaarSchema} from './identifiers';

const TWELVE_DIGITS = /(?<!\p{Nd})\p{Nd}{4}(?:[ -]?\p{Nd}{4}){2}(?!\p{Nd})/gu;

/** One in ten 12-digit bank references has a valid Aadhaar checksum, so a labelled one is kept. */
const REFERENCE_LABEL =
  /\b(?:utr|rrn|ref|reference)\b(?:[\s.:#-]|no|number|is|नंबर)*$/i;

/** Replaces each Aadhaar number in `text` with its last four digits, so that none is stored. */
export function maskAadhaarNumbers(text: string): string {
  return text.replace(TWELVE_DIGITS, (match, offset: number) => {
    const aadhaar = aadhaarSchema.safeParse(match).data;
    if (!aadhaar || REFERENCE_LABEL.test(text.slice(0, offset))) return match;
    return `XXXX XXXX ${aadhaar.slice(-4)}`;
  });
}
