import type {payoutsCalls} from '@contract';
import type {Handlers} from '@server/access/handlers';

export const payoutsHandlers: Handlers<typeof payoutsCalls> = {};
