import {useLiveDocument} from '@api/useLive';

import {getUserName} from './appearance';
import {getUserSource} from './users.sources';

/** The live profile of a user whom the signed-in user manages. A `null` id reads nothing. */
export function useUser(userId: string | null) {
  return useLiveDocument(userId === null ? null : getUserSource(userId));
}

/** The user's name, or an ellipsis until the user has loaded. */
export function useUserName(userId: string): string {
  const user = useUser(userId).data;
  return user ? getUserName(user) : '…';
}
