import type {CallTable} from '../call-definition';

export const DELETION_REFUSALS = [] as const;

export const deletionCalls = {} satisfies CallTable;
