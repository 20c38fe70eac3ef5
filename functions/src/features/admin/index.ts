import type {adminCalls} from '@contract';
import type {Handlers} from '@server/access/handlers';

export const adminHandlers: Handlers<typeof adminCalls> = {};
