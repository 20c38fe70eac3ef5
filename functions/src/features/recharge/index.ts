import type {rechargeCalls} from '@contract';
import type {Handlers} from '@server/access/handlers';

export const rechargeHandlers: Handlers<typeof rechargeCalls> = {};
