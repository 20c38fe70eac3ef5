import {getUserName} from '@shared/users/appearance';
import {useUser} from '@shared/users/useUser';

/** For admins' lists. An ellipsis until the user has loaded. */
export function useUserName(userId: string): string {
  const user = useUser(userId).data;
  return user ? getUserName(user) : '…';
}
