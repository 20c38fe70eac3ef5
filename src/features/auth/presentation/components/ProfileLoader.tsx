import {type ReactNode, useEffect} from 'react';
import {useTranslation} from 'react-i18next';

import {getRefusalDetails} from '@api/errors';
import {endSession} from '@api/sign-out';
import {useCall} from '@api/useCall';
import {Button, Screen} from '@components/ui';
import {isMobileProvisional, type UserProfile} from '@contract';
import {ProfileContext} from '@providers/profile.context';
import {QueryView} from '@shared/layout/QueryView';
import {useSessionStore} from '@store/session.store';

import {useAdminLanguages} from '../hooks/useAdminLanguages';
import {useLiveProfile} from '../hooks/useLiveProfile';

/** Provides the live profile, and notices when the server ends this session. */
export function ProfileLoader({
  children,
}: {
  children(profile: UserProfile): ReactNode;
}) {
  const {t} = useTranslation();
  const query = useLiveProfile();
  const profile = query.data;
  useAdminLanguages(profile?.role === 'admin');

  // Rules give no reason for a denial. A callable does, and its refusal signs out with that reason.
  const {mutate: checkSession} = useCall('getCapabilities');
  const hasLostAccess = Boolean(
    getRefusalDetails(query.error) || (profile && profile.status !== 'active'),
  );
  useEffect(() => {
    if (hasLostAccess) checkSession({});
  }, [hasLostAccess, checkSession]);

  useEffect(() => {
    if (!profile) return;
    const claimableUserId = isMobileProvisional(profile) ? profile.id : null;
    useSessionStore.setState({claimableUserId});
  }, [profile]);

  if (!profile) {
    return (
      <Screen>
        <QueryView query={query}>{() => null}</QueryView>
        <Button variant="link" title={t('auth.signOut')} onPress={endSession} />
      </Screen>
    );
  }
  return <ProfileContext value={profile}>{children(profile)}</ProfileContext>;
}
