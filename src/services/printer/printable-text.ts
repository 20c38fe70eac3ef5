import {normalizeLine, normalizeTyped} from '@contract';

import {romanizeText} from './romanize';

/** Converts `text` to one line of printable ASCII, so that it can never act as a printer command. */
export function toPrintableText(text: string): string {
  return romanizeText(normalizeTyped(normalizeLine(text)))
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
