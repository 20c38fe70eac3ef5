import type {deletionCalls} from '@contract';
import type {Handlers} from '@server/access/handlers';

export const deletionHandlers: Handlers<typeof deletionCalls> = {};
