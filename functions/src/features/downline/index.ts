import type {downlineCalls} from '@contract';
import type {Handlers} from '@server/access/handlers';

export const downlineHandlers: Handlers<typeof downlineCalls> = {};
