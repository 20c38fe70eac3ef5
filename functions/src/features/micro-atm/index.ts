import type {microAtmCalls} from '@contract';
import type {Handlers} from '@server/access/handlers';

export const microAtmHandlers: Handlers<typeof microAtmCalls> = {};
