import {useTranslation} from 'react-i18next';

import {useCallQuery} from '@api/useCall';
import {Banner} from '@components/ui';
import type {UserProfile} from '@contract';
import {useProfile} from '@providers/profile.context';
import {ErrorBanner} from '@shared/errors/ErrorBanner';

/** Warns of what the server would refuse, and tells an admin of a restriction that their approval lifts. */
export function PanStandingBanner({user}: {user: UserProfile}) {
  const {t} = useTranslation();
  const {role} = useProfile();
  const {data, error, refetch} = useCallQuery(
    'getPanStanding',
    {user_id: user.id},
    {revision: user.pan},
  );
  if (data?.is_taken)
    return <Banner tone="danger" message={t('refusals.pan_taken')} />;
  if (data?.is_restricted)
    return (
      <Banner
        tone="danger"
        message={t(
          role === 'admin'
            ? 'identity.review.panRestricted'
            : 'refusals.pan_restricted',
        )}
      />
    );
  return <ErrorBanner error={error} onRetry={refetch} />;
}
