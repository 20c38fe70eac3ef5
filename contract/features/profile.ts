import type {CallTable} from '../call-definition';

export const PROFILE_REFUSALS = [] as const;

export const profileCalls = {} satisfies CallTable;
