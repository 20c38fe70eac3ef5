import type {User} from '@contract';

const TITLE = /^(M\/S|MR|MRS|MS|MISS|DR|SHRI|SRI|SMT)\b/;

/** Romanisations that never make one name into another. They apply to each word, in order. */
const SPELLING_RULES: [RegExp, string][] = [
  [/^(MD|MOHD|M[OU]HAMM?[AE]D)$/, 'MOHAMMAD'],
  [/X/g, 'KSH'],
  [/W/g, 'V'],
  [/AA/g, 'A'],
  [/EE/g, 'I'],
  [/OO/g, 'U'],
];

/** Reduces a word to its consonants, merging those that regions write differently. */
const SOUND_RULES: [RegExp, string][] = [
  [/[AEIOUHY]/g, ''],
  [/V/g, 'B'],
  [/Z/g, 'J'],
  [/F/g, 'P'],
  [/D/g, 'T'],
  [/[CGQ]/g, 'K'],
  [/(.)\1+/g, '$1'],
];

/** A shorter word is an initial, or matches too many names. */
const MIN_WORD_LENGTH = 3;
const MIN_SOUND_PREFIX_LENGTH = 2;

/** Only `same` is paid without an admin's decision. `different` suggests a mistyped account. */
export type NameMatch = 'same' | 'uncertain' | 'different';

function applyRules(word: string, rules: [RegExp, string][]): string {
  return rules.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    word,
  );
}

/** The words of `name`, in any script, with their spelling normalised. */
function splitWords(name: string): string[] {
  const words = name.toUpperCase().match(/[\p{L}\p{M}]+/gu) ?? [];
  return words.map(word => applyRules(word, SPELLING_RULES));
}

/**
 * The words of `holderName` with and without its title, because a leading SRI or MS may be
 * a part of the name. A title and one word, such as MR KUMAR, name too many people.
 */
function listHolderReadings(holderName: string): string[][] {
  const words = splitWords(holderName);
  const untitledWords = splitWords(holderName.toUpperCase().replace(TITLE, ''));
  return untitledWords.length > 1 ? [words, untitledWords] : [words];
}

/** Removes the spacing, except around an initial: V ARUN is not VARUN. */
function joinWords(words: string[]): string {
  return words.map(word => (word.length === 1 ? ` ${word} ` : word)).join('');
}

/** Whether `reordered` is `words` with the last word moved to the front. */
function isSurnameFirst(reordered: string[], words: string[]): boolean {
  return (
    reordered[0] === words.at(-1) &&
    joinWords(reordered.slice(1)) === joinWords(words.slice(0, -1))
  );
}

/** Only the surname may move: any other order can name a relative. */
function isSameName(first: string[], second: string[]): boolean {
  return (
    joinWords(first) === joinWords(second) ||
    isSurnameFirst(first, second) ||
    isSurnameFirst(second, first)
  );
}

function isWordWithin(part: string, word: string): boolean {
  if (part.length < MIN_WORD_LENGTH) return false;
  const partSound = applyRules(part, SOUND_RULES);
  const wordSound = applyRules(word, SOUND_RULES);
  return (
    word.includes(part) ||
    wordSound === partSound ||
    (partSound.length >= MIN_SOUND_PREFIX_LENGTH &&
      wordSound.startsWith(partSound))
  );
}

/** A name in another script, or of initials only, cannot be compared here. */
function isComparable(words: string[]): boolean {
  return (
    words.every(word => /^[A-Z]+$/.test(word)) &&
    words.some(word => word.length >= MIN_WORD_LENGTH)
  );
}

function mayBeRelated(firstName: string, secondName: string): boolean {
  const first = splitWords(firstName);
  const second = splitWords(secondName);
  if (!isComparable(first) || !isComparable(second)) return true;
  return first.some(left =>
    second.some(
      right => isWordWithin(left, right) || isWordWithin(right, left),
    ),
  );
}

/**
 * Compares a bank's `holderName` with the agent's name and shop name. An agent can
 * edit `shop_name` after KYC, so a match with it alone is at most `uncertain`.
 */
export function matchHolderName(
  holderName: string,
  agent: Pick<User, 'name' | 'shop_name'>,
): NameMatch {
  const agentWords = splitWords(agent.name);
  if (
    listHolderReadings(holderName).some(holderWords =>
      isSameName(holderWords, agentWords),
    )
  )
    return 'same';
  return [agent.name, agent.shop_name].some(name =>
    mayBeRelated(holderName, name),
  )
    ? 'uncertain'
    : 'different';
}
