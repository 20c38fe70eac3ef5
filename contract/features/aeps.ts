import type {CallTable} from '../call-definition';

export const AEPS_REFUSALS = [] as const;

export const aepsCalls = {} satisfies CallTable;
