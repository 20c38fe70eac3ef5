import type {CallTable} from '../call-definition';

export const ADMIN_REFUSALS = [] as const;

export const adminCalls = {} satisfies CallTable;
