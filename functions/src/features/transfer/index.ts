import type {transferCalls} from '@contract';
import type {Handlers} from '@server/access/handlers';

export const transferHandlers: Handlers<typeof transferCalls> = {};
