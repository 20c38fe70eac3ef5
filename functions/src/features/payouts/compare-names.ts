import type {User} from '@contract';

const TITLES = /^(M\/S|MR|MRS|MS|MISS|DR|SHRI|SRI|SMT)\b/;

/** `uncertain` needs a person's judgement: the names share a word, or are in different scripts. */
export type NameMatch = 'same' | 'uncertain' | 'different';

function splitLatinWords(name: string): string[] {
  return (
    name
      .toUpperCase()
      .replace(TITLES, '')
      .match(/[A-Z]+/g) ?? []
  );
}

function compareNames(firstName: string, secondName: string): NameMatch {
  const first = splitLatinWords(firstName);
  const second = splitLatinWords(secondName);
  if (first.length === 0 || second.length === 0) return 'uncertain';

  const hasSameLetters = first.join('') === second.join('');
  const hasSameWords = [...first].sort().join() === [...second].sort().join();
  if (hasSameLetters || hasSameWords) return 'same';
  const hasCommonWord = first.some(
    word => word.length > 1 && second.includes(word),
  );
  return hasCommonWord ? 'uncertain' : 'different';
}

/**
 * Compares a bank's `holderName` with the agent's name and shop name. An agent can
 * edit `shop_name` after KYC, so a match with it alone is at most `uncertain`.
 */
export function matchHolderName(
  holderName: string,
  agent: Pick<User, 'name' | 'shop_name'>,
): NameMatch {
  const nameMatch = compareNames(holderName, agent.name);
  if (nameMatch !== 'different') return nameMatch;
  const shopNameMatch = compareNames(holderName, agent.shop_name);
  return shopNameMatch === 'different' ? 'different' : 'uncertain';
}
