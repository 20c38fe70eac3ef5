import type {CallTable} from '../call-definition';

export const CERTIFICATE_REFUSALS = [] as const;

export const certificateCalls = {} satisfies CallTable;
