import {normalizeLine} from '@contract';

import type {Script} from './theme';

export interface TextRun {
  text: string;
  script: Script;
}

/** Characters outside the ranges that the embedded fonts cover. */
const UNSUPPORTED_RUN =
  /[^\u0900-\u097f\x20-\x7e\xa1-\xac\xae-\u0148\u014a-\u017f\u1e00-\u1e9b\u2010-\u2027\u20b9\u2212]+/gu;
const JOINERS_ONLY = /^\p{Join_Control}+$/u;
const DEVANAGARI_RUN = /([\u0900-\u097f\p{Join_Control}]+)/u;

/** Bengali to Malayalam. These Unicode blocks have the same internal layout. */
const INDIC_CHARACTER = /[\u0980-\u0d7f]/gu;
const INDIC_BLOCK_SIZE = 0x80;
/** Bengali, Gurmukhi and Gujarati do not pronounce a word's last inherent vowel. */
const SILENT_FINAL_VOWEL = /[\u0980-\u0aff]/u;

function hasBlockOffset(character: string, first: number, last: number) {
  const offset = character.charCodeAt(0) % INDIC_BLOCK_SIZE;
  return offset >= first && offset <= last;
}

/** Writes the "a" of each consonant that has no vowel sign; any-ascii omits it. */
function insertInherentVowels(word: string): string {
  return word.replace(INDIC_CHARACTER, (character, index: number) => {
    const isConsonant = hasBlockOffset(character, 0x15, 0x39);
    const next = word[index + 1];
    const isVowelSuppressed = next
      ? hasBlockOffset(next, 0x3c, 0x57)
      : SILENT_FINAL_VOWEL.test(character);
    return isConsonant && !isVowelSuppressed ? `${character}a` : character;
  });
}

/**
 * Returns one line that the embedded fonts can draw: words in other scripts are
 * transliterated, and emoji and control characters are removed.
 */
export function toDrawableText(
  text: string,
  toAscii: (text: string) => string,
): string {
  const drawable = normalizeLine(text).replace(UNSUPPORTED_RUN, run => {
    if (JOINERS_ONLY.test(run)) return run;
    const word = run.replace(/\p{Emoji}|\p{Emoji_Component}/gu, '');
    const ascii = toAscii(insertInherentVowels(word));
    const isCaseless = /^\p{Lo}/u.test(word);
    return isCaseless ? ascii.charAt(0).toUpperCase() + ascii.slice(1) : ascii;
  });
  return normalizeLine(drawable);
}

/** Splits drawable text into runs that each use one font. */
export function splitByScript(text: string): TextRun[] {
  return text
    .split(DEVANAGARI_RUN)
    .filter(Boolean)
    .map(run => ({
      text: run,
      script: DEVANAGARI_RUN.test(run) ? 'devanagari' : 'latin',
    }));
}
