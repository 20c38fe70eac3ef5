import {MINUTE_MS, SECOND_MS} from '@contract/time';

/** Inactivity after which the app asks for the PIN. */
export const IDLE_LOCK_MS = 5 * MINUTE_MS;

/** Documents per page of a list. */
export const PAGE_SIZE = 25;

/** The latest transactions that are saved on the phone. */
export const SAVED_TRANSACTION_COUNT = 200;

/** Bounds of the other lists that are saved on the phone. */
export const MAX_SAVED_PAGE_COUNT = 4;
export const MAX_SAVED_QUERY_COUNT = 24;

/** The same recipient and amount within this window needs confirmation. */
export const DUPLICATE_WINDOW_MS = 2 * MINUTE_MS;

/** A money call that takes longer than this is shown as pending. */
export const SLOW_CALL_MS = 5 * SECOND_MS;
