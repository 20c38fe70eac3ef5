import type {photosCalls} from '@contract';
import type {Handlers} from '@server/access/handlers';

export const photosHandlers: Handlers<typeof photosCalls> = {};
