import {normalizeLine} from '@contract';

/** In the order of their Unicode blocks, which are adjacent and equal in size. Assamese uses Bengali. */
const INDIC_SCRIPTS = [
  'Devanagari',
  'Bengali',
  'Gurmukhi',
  'Gujarati',
  'Oriya',
  'Tamil',
  'Telugu',
  'Kannada',
  'Malayalam',
] as const;
const FIRST_INDIC_CODE_POINT = 0x900;
const INDIC_BLOCK_SIZE = 0x80;

export type Script = 'Latin' | (typeof INDIC_SCRIPTS)[number];

export interface TextRun {
  text: string;
  script: Script;
}

/** Characters outside the ranges that the embedded fonts cover. */
const UNSUPPORTED_RUN =
  /[^\u0900-\u0d7f\x20-\x7e\xa1-\xac\xae-\u0148\u014a-\u017f\u1e00-\u1e9b\u2010-\u2027\u20b9\u2212]+/gu;
const JOINERS_ONLY = /^\p{Join_Control}+$/u;
/** Every Indic script uses the dandas and the joiners. */
const SHARED_CHARACTER = /[।॥\p{Join_Control}]/u;

/**
 * Returns one line that the embedded fonts can draw. Emoji and control characters
 * are removed, and a script that has no font here goes through `toAscii`.
 */
export function toDrawableText(
  text: string,
  toAscii: (text: string) => string,
): string {
  const drawable = normalizeLine(text).replace(UNSUPPORTED_RUN, run =>
    JOINERS_ONLY.test(run)
      ? run
      : toAscii(run.replace(/\p{Emoji}|\p{Emoji_Component}/gu, '')),
  );
  return normalizeLine(drawable);
}

function getScript(character: string): Script {
  const offset = character.charCodeAt(0) - FIRST_INDIC_CODE_POINT;
  return INDIC_SCRIPTS[Math.floor(offset / INDIC_BLOCK_SIZE)] ?? 'Latin';
}

/** Splits drawable text into runs that each use one font. */
export function splitByScript(text: string): TextRun[] {
  const runs: TextRun[] = [];
  for (const character of text) {
    const script = getScript(character);
    const run = runs.at(-1);
    const isShared =
      run?.script !== 'Latin' && SHARED_CHARACTER.test(character);
    if (run && (run.script === script || isShared)) run.text += character;
    else runs.push({text: character, script});
  }
  return runs;
}
