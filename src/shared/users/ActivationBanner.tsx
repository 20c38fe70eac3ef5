import {useTranslation} from 'react-i18next';

import {useCall} from '@api/useCall';
import {Banner} from '@components/ui';
import {formatIst, MINUTE_MS, type UserProfile} from '@contract';
import {ErrorBanner} from '@shared/errors/ErrorBanner';
import {useLanguage} from '@store/preferences.store';
import {useNow} from '@utils/useNow';

/** How long the invitation or reset of `user` lasts. An expired invitation can be renewed here. */
export function ActivationBanner({user}: {user: UserProfile}) {
  const {t} = useTranslation();
  const language = useLanguage();
  const now = useNow(MINUTE_MS);
  const renewal = useCall('renewInvitation');
  if (!user.activation || user.status !== 'active') return null;

  const {kind, expires_at} = user.activation;
  const title = t('identity.invitation.title');
  if (now < expires_at)
    return (
      <Banner
        tone="neutral"
        title={title}
        message={t('identity.invitation.valid', {
          time: formatIst(expires_at, 'dateTime', language),
        })}
      />
    );

  const renewAction = {
    title: t('identity.invitation.renew'),
    loading: renewal.isPending,
    onPress: () => renewal.mutate({user_id: user.id}),
  };
  return (
    <>
      <Banner
        tone="pending"
        title={title}
        message={t(`identity.invitation.expired.${kind}`)}
        actions={kind === 'invitation' ? [renewAction] : []}
      />
      <ErrorBanner error={renewal.error} />
    </>
  );
}
