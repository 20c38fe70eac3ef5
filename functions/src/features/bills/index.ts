import type {billsCalls} from '@contract';
import type {Handlers} from '@server/access/handlers';

export const billsHandlers: Handlers<typeof billsCalls> = {};
