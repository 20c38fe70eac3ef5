import type {DocumentSource} from '@api/sources';
import type {PagedSource} from '@api/usePagedList';
import {
  mobileSchema,
  normalizeCode,
  splitSearchWords,
  type UserProfile,
  type Wallet,
} from '@contract';

/** Each word costs one query, so further words are ignored. */
const MAX_SEARCH_WORD_COUNT = 6;

/** The start of a mobile number, after an optional country or trunk prefix. */
const PARTIAL_MOBILE = /^(?:\+91|0)?([6-9]\d*)$/;

/** The `search_tokens` that a match must have. A mobile number is one token, however it is spaced. */
export function parseUserSearch(searchText: string): string[] {
  const mobile =
    mobileSchema.safeParse(searchText).data ??
    PARTIAL_MOBILE.exec(normalizeCode(searchText))?.[1];
  if (mobile) return [mobile];
  return [...new Set(splitSearchWords(searchText))].slice(
    0,
    MAX_SEARCH_WORD_COUNT,
  );
}

/** Users by name, shop or mobile, newest first. Only an admin may omit `parentId`. */
export function getUserSearchSource({
  parentId,
  searchText,
}: {
  parentId?: string;
  searchText: string;
}): PagedSource<UserProfile> {
  return {
    path: 'users',
    where: parentId ? [['parent_id', '==', parentId]] : [],
    containsAll: ['search_tokens', parseUserSearch(searchText)],
    orderBy: ['created_at', 'desc'],
  };
}

export function getUserSource(userId: string): DocumentSource<UserProfile> {
  return {path: `users/${userId}`};
}

export function getUserWalletSource(userId: string): DocumentSource<Wallet> {
  return {path: `wallets/${userId}`};
}
