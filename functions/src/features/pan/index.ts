import type {panCalls} from '@contract';
import type {Handlers} from '@server/access/handlers';

export const panHandlers: Handlers<typeof panCalls> = {};
