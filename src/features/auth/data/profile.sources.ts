import type {DocumentSource} from '@api/sources';
import type {UserProfile} from '@contract';

export function getOwnProfileSource(
  userId: string,
): DocumentSource<UserProfile> {
  return {path: `users/${userId}`, isSaved: true};
}
