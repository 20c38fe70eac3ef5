import {useLiveDocument} from '@api/useLive';

import {getUserSource} from './users.sources';

/** The live profile of a user whom the signed-in user manages. A `null` id reads nothing. */
export function useUser(userId: string | null) {
  return useLiveDocument(userId === null ? null : getUserSource(userId));
}
