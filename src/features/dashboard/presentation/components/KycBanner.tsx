import {useTranslation} from 'react-i18next';

import {Banner} from '@components/ui';
import {useProfile} from '@providers/profile.context';
import {useAppNavigation} from '@shared/routes';

export function KycBanner() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {kyc_status, kyc_reason} = useProfile();
  if (kyc_status === 'approved') return null;
  if (kyc_status === 'pending')
    return (
      <Banner
        tone="pending"
        title={t('dashboard.kycPendingTitle')}
        message={t('dashboard.kycPendingMessage')}
      />
    );
  return (
    <Banner
      tone="danger"
      title={t('dashboard.kycRejectedTitle')}
      message={kyc_reason ?? undefined}
      actions={[
        {
          title: t('dashboard.kycResubmit'),
          onPress: () => navigation.navigate('KycResubmit'),
        },
      ]}
    />
  );
}
