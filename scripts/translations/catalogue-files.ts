import {existsSync, readFileSync, writeFileSync} from 'node:fs';

import {agentSections} from '@i18n/en';
import {en} from '@i18n/locales/en';
import {hi} from '@i18n/locales/hi';

import {en as englishLabels} from '../../contract/locales/en';
import {hi as hindiLabels} from '../../contract/locales/hi';
import type {Translation} from './find-problems';
import {flattenTree, nestStrings, type Strings} from './string-tree';

/** Hindi has the admin sections too, and is edited beside English as typed files. */
const TYPED_LANGUAGE = 'hi';

function getPaths(language: string) {
  return {
    labelsPath: `contract/locales/${language}.json`,
    sectionsPath: `src/i18n/locales/${language}.json`,
    hashesPath: `scripts/translations/english-hashes/${language}.json`,
  };
}

function readJson(path: string) {
  return existsSync(path) ? JSON.parse(readFileSync(path, 'utf8')) : {};
}

function writeJson(path: string, value: object): void {
  writeFileSync(path, `${JSON.stringify(value, null, 2)}\n`);
}

/** Returns the English that `language` must translate. `labels` is the part in `contract/`. */
export function getEnglishTree(language: string): object {
  return {
    labels: englishLabels,
    ...(language === TYPED_LANGUAGE ? en : agentSections),
  };
}

/** Reads the files and not the registries, so `language` need not be registered yet. */
export function readTranslation(language: string): Translation {
  const {labelsPath, sectionsPath, hashesPath} = getPaths(language);
  const tree =
    language === TYPED_LANGUAGE
      ? {labels: hindiLabels, ...hi}
      : {
          labels: readJson(labelsPath)[language] ?? {},
          ...readJson(sectionsPath)[language],
        };
  return {
    language,
    strings: flattenTree(tree),
    englishHashes: readJson(hashesPath),
  };
}

/** Writes `strings` in English's order, without the keys that English lacks. */
export function writeStrings(language: string, strings: Strings): void {
  if (language === TYPED_LANGUAGE)
    throw new Error(
      `Edit src/i18n/${language}/ and contract/locales/${language}.ts directly`,
    );
  const tree = nestStrings(strings, getEnglishTree(language)) ?? {};
  const {labels = {}, ...sections} = tree as Record<string, object>;
  const {labelsPath, sectionsPath} = getPaths(language);
  writeJson(labelsPath, {[language]: labels});
  writeJson(sectionsPath, {[language]: sections});
}

export function writeEnglishHashes(
  language: string,
  englishHashes: Strings,
): void {
  writeJson(getPaths(language).hashesPath, englishHashes);
}
