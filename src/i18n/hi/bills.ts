import type {bills as english} from '../en/bills';

export const bills: typeof english = {};
