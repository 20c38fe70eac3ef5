import {
  normalizeLine,
  normalizeTyped,
  type ReceiptDescription,
} from '@contract';

/** The blocks of scripts other than Latin, without punctuation, symbols and emoji. */
const NON_LATIN_CHARACTER = /[\u0370-\u1cff\u2e80-\ud7ff]/;

/** Whether `receipt` has a mark, or a script that a thermal printer has no font for. */
export function needsPictureSlip(receipt: ReceiptDescription): boolean {
  return (
    receipt.mark !== undefined ||
    NON_LATIN_CHARACTER.test(JSON.stringify(receipt))
  );
}

/** Converts `text` to one line of printable ASCII, so that it can never act as a printer command. */
export function toPrintableText(text: string): string {
  return normalizeTyped(normalizeLine(text))
    .replace(/[₹₨]/g, 'Rs.')
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/[\p{Pd}−·•]/gu, '-')
    .replace(/×/g, 'x')
    .normalize('NFKD')
    .replace(/[^ -~]/g, '')
    .replace(/ +/g, ' ')
    .trim();
}
