import {useTranslation} from 'react-i18next';

import {Banner} from '@components/ui';
import type {UserProfile} from '@contract';
import {useAppNavigation} from '@shared/routes';

/** What keeps `user` from serving customers, if anything. */
export function RetailerStatusBanner({user}: {user: UserProfile}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  if (user.status !== 'active')
    return (
      <Banner tone="neutral" title={t(`downline.status.${user.status}`)} />
    );
  if (user.kyc_status === 'approved') return null;
  return (
    <Banner
      tone={user.kyc_status === 'pending' ? 'pending' : 'danger'}
      title={t(`downline.kyc.${user.kyc_status}`)}
      message={user.kyc_reason ?? t('downline.kycPendingMessage')}
      actions={[
        {
          title: t('downline.reviewKyc'),
          onPress: () => navigation.navigate('KycReview', {userId: user.id}),
        },
      ]}
    />
  );
}
