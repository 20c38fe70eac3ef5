import type {profileCalls} from '@contract';
import type {Handlers} from '@server/access/handlers';

export const profileHandlers: Handlers<typeof profileCalls> = {};
