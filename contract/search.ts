import {normalizeTyped} from './input/text';

const MAX_TOKEN_LENGTH = 12;

/** Splits `text` into lower-case words, each cut to the indexed prefix length. */
export function splitSearchWords(text: string): string[] {
  const words = normalizeTyped(text.normalize('NFC'))
    .toLowerCase()
    .match(/[\p{L}\p{M}\p{N}]+/gu);
  return (words ?? []).map(word =>
    [...word].slice(0, MAX_TOKEN_LENGTH).join(''),
  );
}

/** Every prefix of every word in `texts`, for an `array-contains` search. */
export function buildSearchTokens(texts: readonly string[]): string[] {
  const prefixes = texts.flatMap(splitSearchWords).flatMap(word => {
    const characters = [...word];
    return characters.map((_, index) =>
      characters.slice(0, index + 1).join(''),
    );
  });
  return [...new Set(prefixes)];
}

export function buildUserSearchTokens(user: {
  name: string;
  shop_name: string;
  mobile: string;
}): string[] {
  return buildSearchTokens([user.name, user.shop_name, user.mobile]);
}

/** Whether every word of `query` starts some word of `text`. */
export function matchesSearch(text: string, query: string): boolean {
  const words = splitSearchWords(text);
  return splitSearchWords(query).every(queryWord =>
    words.some(word => word.startsWith(queryWord)),
  );
}
