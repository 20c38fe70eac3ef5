import type {transactions as english} from '../en/transactions';

export const transactions: typeof english = {};
