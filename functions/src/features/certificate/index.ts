import type {certificateCalls} from '@contract';
import type {Handlers} from '@server/access/handlers';

export const certificateHandlers: Handlers<typeof certificateCalls> = {};
