import {useTranslation} from 'react-i18next';

import {Banner} from '@components/ui';
import {canOverrule, describeShop, type UserProfile} from '@contract';
import {useProfile} from '@providers/profile.context';
import {useLanguage} from '@store/preferences.store';

interface KycStatusBannerProps {
  user: UserProfile;
  isApproving: boolean;
  onApprove(): void;
  onReject(): void;
}

/** What the approver has to check, or the decision with the way to change it. */
export function KycStatusBanner({
  user,
  isApproving,
  onApprove,
  onReject,
}: KycStatusBannerProps) {
  const {t} = useTranslation();
  const language = useLanguage();
  const {role} = useProfile();
  const {kyc_status, kyc_reason, kyc_approval, shop_change_status} = user;

  if (!canOverrule(role, user.kyc_decided_by_role))
    return <Banner tone="neutral" message={t('refusals.decided_by_admin')} />;
  if (kyc_status === 'pending')
    return <Banner tone="primary" message={t('approvals.kyc.check')} />;
  if (kyc_approval && shop_change_status === 'pending')
    return (
      <Banner
        tone="primary"
        title={t('identity.shopChange.title')}
        message={t('identity.shopChange.review', {
          approved: describeShop(kyc_approval, language),
          requested: describeShop(user, language),
        })}
      />
    );

  const isApproved = kyc_status === 'approved';
  const message =
    shop_change_status === 'rejected'
      ? t('identity.shopChange.rejected', {reason: kyc_reason})
      : kyc_reason;
  return (
    <Banner
      tone={isApproved ? 'success' : 'danger'}
      title={t(`approvals.kyc.${kyc_status}`)}
      message={message ?? undefined}
      actions={[
        {
          title: t(`approvals.kyc.change.${kyc_status}`),
          loading: isApproving,
          onPress: isApproved ? onReject : onApprove,
        },
      ]}
    />
  );
}
