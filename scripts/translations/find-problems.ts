import {createHash} from 'node:crypto';

import type {Strings} from './string-tree';

export interface Translation {
  language: string;
  strings: Strings;
  /** By key, the hash of the English that was translated. */
  englishHashes: Strings;
}

export interface Problem {
  key: string;
  kind: 'missing' | 'extra' | 'placeholder' | 'script' | 'unrecorded' | 'stale';
}

export function hashEnglish(text: string): string {
  return createHash('sha256').update(text).digest('hex').slice(0, 8);
}

/** A literal rupee amount counts as a placeholder, because it must not change either. */
function listPlaceholders(text: string): string {
  return [...new Set(text.match(/{{.*?}}|₹\d+(,\d+)*/g))].sort().join();
}

/** Matches an Indian script's digit, and any character of another script than that of `language`. */
function buildForeignCharacterPattern(language: string): RegExp {
  const {script} = new Intl.Locale(language).maximize();
  return new RegExp(`(?=[\\u0900-\\u0d7f])[\\p{Nd}\\P{scx=${script}}]`, 'u');
}

/** Returns at most one problem for each key. */
export function findProblems(
  english: Strings,
  {language, strings, englishHashes}: Translation,
): Problem[] {
  const foreignCharacterPattern = buildForeignCharacterPattern(language);

  function getProblemKind(key: string): Problem['kind'] | null {
    const englishText = english[key];
    const text = strings[key];
    if (englishText === undefined) return 'extra';
    if (!text?.trim()) return 'missing';
    if (listPlaceholders(text) !== listPlaceholders(englishText))
      return 'placeholder';
    if (foreignCharacterPattern.test(text)) return 'script';
    if (!englishHashes[key]) return 'unrecorded';
    return englishHashes[key] === hashEnglish(englishText) ? null : 'stale';
  }

  return Object.keys({...english, ...strings}).flatMap(key => {
    const kind = getProblemKind(key);
    return kind ? [{key, kind}] : [];
  });
}
