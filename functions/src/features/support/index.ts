import type {supportCalls} from '@contract';
import type {Handlers} from '@server/access/handlers';

export const supportHandlers: Handlers<typeof supportCalls> = {};
