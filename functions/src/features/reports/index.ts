import type {reportsCalls} from '@contract';
import type {Handlers} from '@server/access/handlers';

export const reportsHandlers: Handlers<typeof reportsCalls> = {};
