import type {couponsCalls} from '@contract';
import type {Handlers} from '@server/access/handlers';

export const couponsHandlers: Handlers<typeof couponsCalls> = {};
