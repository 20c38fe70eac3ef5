import {type ReactNode, useEffect} from 'react';

import {getRefusalDetails} from '@api/errors';
import {useCall} from '@api/useCall';
import {useLiveDocument} from '@api/useLive';
import {Screen} from '@components/ui';
import type {UserProfile} from '@contract';
import {ProfileContext} from '@providers/profile.context';
import {QueryView} from '@shared/layout/QueryView';
import {useSessionStore} from '@store/session.store';

/** Provides the live profile, and notices when the server ends this session. */
export function ProfileLoader({
  children,
}: {
  children(profile: UserProfile): ReactNode;
}) {
  const userId = useSessionStore(state => state.userId);
  const query = useLiveDocument<UserProfile>({
    path: `users/${userId}`,
    isSaved: true,
  });
  const profile = query.data;

  // Rules give no reason for a denial. A callable does, and its refusal signs out with that reason.
  const {mutate: checkSession} = useCall('getCapabilities');
  const hasLostAccess = Boolean(
    getRefusalDetails(query.error) || (profile && profile.status !== 'active'),
  );
  useEffect(() => {
    if (hasLostAccess) checkSession({});
  }, [hasLostAccess, checkSession]);

  if (!profile) {
    return (
      <Screen>
        <QueryView query={query}>{() => null}</QueryView>
      </Screen>
    );
  }
  return <ProfileContext value={profile}>{children(profile)}</ProfileContext>;
}
