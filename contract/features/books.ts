import type {CallTable} from '../call-definition';

export const BOOKS_REFUSALS = [] as const;

export const booksCalls = {} satisfies CallTable;
