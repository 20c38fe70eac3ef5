import type {CallTable} from '../call-definition';

export const PHOTOS_REFUSALS = [] as const;

export const photosCalls = {} satisfies CallTable;
