import type {CallTable} from '../call-definition';

export const TRANSFER_REFUSALS = [] as const;

export const transferCalls = {} satisfies CallTable;
