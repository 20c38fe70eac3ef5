import type {CallTable} from '../call-definition';

export const PAN_REFUSALS = [] as const;

export const panCalls = {} satisfies CallTable;
