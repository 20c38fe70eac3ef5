import type {booksCalls} from '@contract';
import type {Handlers} from '@server/access/handlers';

export const booksHandlers: Handlers<typeof booksCalls> = {};
