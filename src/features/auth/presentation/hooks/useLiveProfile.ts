import {useLiveDocument} from '@api/useLive';
import {useSessionStore} from '@store/session.store';

import {getOwnProfileSource} from '../../data/profile.sources';

export function useLiveProfile() {
  const userId = useSessionStore(state => state.userId);
  return useLiveDocument(userId ? getOwnProfileSource(userId) : null);
}
