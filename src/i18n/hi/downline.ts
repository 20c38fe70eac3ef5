import type {downline as english} from '../en/downline';

export const downline: typeof english = {};
