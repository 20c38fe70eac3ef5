import {useTranslation} from 'react-i18next';

import {Banner} from '@components/ui';
import {useProfile} from '@providers/profile.context';
import {useAppNavigation} from '@shared/routes';

export function KycBanner() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {
    kyc_status,
    kyc_reason,
    mobile_verified_at,
    pan_photo_id,
    shop_photo_id,
  } = useProfile();
  if (kyc_status === 'approved') return null;

  const verifyAction = {
    title: t('identity.mobile.verify'),
    onPress: () => navigation.navigate('VerifyMobile'),
  };
  const photosAction = {
    title: t(
      pan_photo_id && shop_photo_id
        ? 'identity.photos.title'
        : 'identity.photos.add',
    ),
    onPress: () => navigation.navigate('KycPhotos'),
  };
  const evidenceActions = mobile_verified_at
    ? [photosAction]
    : [verifyAction, photosAction];
  if (kyc_status === 'pending')
    return (
      <Banner
        tone="pending"
        title={t('dashboard.kycPendingTitle')}
        message={t('dashboard.kycPendingMessage')}
        actions={evidenceActions}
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
        ...evidenceActions,
      ]}
    />
  );
}
