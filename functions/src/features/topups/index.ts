import type {topupsCalls} from '@contract';
import type {Handlers} from '@server/access/handlers';

export const topupsHandlers: Handlers<typeof topupsCalls> = {};
