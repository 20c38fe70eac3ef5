import type {pan as english} from '../en/pan';

export const pan: typeof english = {};
