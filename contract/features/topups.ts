import type {CallTable} from '../call-definition';

export const TOPUPS_REFUSALS = [] as const;

export const topupsCalls = {} satisfies CallTable;
