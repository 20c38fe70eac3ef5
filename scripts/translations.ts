import {readFileSync} from 'node:fs';

import {
  getEnglishTree,
  readTranslation,
  writeEnglishHashes,
  writeStrings,
} from './translations/catalogue-files';
import {findProblems, hashEnglish} from './translations/find-problems';
import {flattenTree, nestStrings} from './translations/string-tree';

const USAGE = `Usage: npm run translations -- COMMAND LANGUAGE
  check LANGUAGE          Prints each problem, and exits with 1 if there is one
  list LANGUAGE           Prints as JSON the English that needs a translation
  import LANGUAGE FILE…   Merges translated JSON of that shape, and records it
  record LANGUAGE [KEY…]  Records the KEYs, or all strings, as matching today's English`;

function inspectLanguage(language: string) {
  const english = flattenTree(getEnglishTree(language));
  const translation = readTranslation(language);
  return {
    ...translation,
    english,
    problems: findProblems(english, translation),
  };
}

function printProblems(language: string): void {
  const {english, strings, problems} = inspectLanguage(language);
  for (const {key, kind} of problems) {
    console.log(`${kind}: ${key}`);
    if (english[key]) console.log(`  en: ${english[key]}`);
    if (strings[key]) console.log(`  ${language}: ${strings[key]}`);
  }
  console.log(`Problems in ${language}: ${problems.length}`);
  if (problems.length > 0) process.exitCode = 1;
}

function printUntranslated(language: string): void {
  const {english, problems} = inspectLanguage(language);
  const keys = new Set(problems.map(({key}) => key));
  const entries = Object.entries(english).filter(([key]) => keys.has(key));
  const tree = nestStrings(
    Object.fromEntries(entries),
    getEnglishTree(language),
  );
  console.log(JSON.stringify(tree ?? {}, null, 1));
}

function assertKnownKeys(language: string, keys: string[]): void {
  const english = flattenTree(getEnglishTree(language));
  const unknownKeys = keys.filter(key => !(key in english));
  if (unknownKeys.length > 0)
    throw new Error(`English has no key ${unknownKeys.join(', ')}`);
}

function recordKeys(
  language: string,
  isSelected: (key: string) => boolean,
): void {
  const {english, strings, englishHashes} = inspectLanguage(language);
  const entries = Object.entries(english)
    .filter(([key]) => key in strings)
    .map(([key, text]) => [
      key,
      isSelected(key) ? hashEnglish(text) : englishHashes[key],
    ]);
  writeEnglishHashes(language, Object.fromEntries(entries));
  console.log(
    `Problems in ${language}: ${inspectLanguage(language).problems.length}`,
  );
}

function recordStrings(language: string, keys: string[]): void {
  assertKnownKeys(language, keys);
  recordKeys(language, key => keys.length === 0 || keys.includes(key));
}

function importFiles(language: string, paths: string[]): void {
  const imported = Object.assign(
    {},
    ...paths.map(path => flattenTree(JSON.parse(readFileSync(path, 'utf8')))),
  );
  assertKnownKeys(language, Object.keys(imported));
  writeStrings(language, {...readTranslation(language).strings, ...imported});
  recordKeys(language, key => key in imported);
}

const COMMANDS = new Map([
  ['import', importFiles],
  ['record', recordStrings],
  ['check', printProblems],
  ['list', printUntranslated],
]);

const [commandName = '', languageCode = '', ...operands] =
  process.argv.slice(2);
const runCommand = COMMANDS.get(commandName);
if (runCommand && /^[a-z]{2}$/.test(languageCode) && languageCode !== 'en') {
  runCommand(languageCode, operands);
} else {
  console.error(USAGE);
  process.exitCode = 2;
}
