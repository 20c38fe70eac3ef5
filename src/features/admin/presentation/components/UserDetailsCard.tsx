import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Card, DetailRows, Pill} from '@components/ui';
import {formatIst, type UserProfile} from '@contract';
import {ActivationBanner} from '@shared/users/ActivationBanner';
import {
  getMobilePill,
  getUserDetailRows,
  getUserPill,
} from '@shared/users/appearance';
import {useLanguage} from '@store/preferences.store';

export function UserDetailsCard({user}: {user: UserProfile}) {
  const {t} = useTranslation();
  const language = useLanguage();
  const statusPill = getUserPill(user);
  const rows = [
    ...getUserDetailRows(user, language),
    {
      label: t('admin.user.joined'),
      value: formatIst(user.created_at, 'date', language),
    },
    {label: t('admin.user.referralCode'), value: user.referral_code ?? ''},
    {label: t('admin.user.kycReason'), value: user.kyc_reason ?? ''},
  ];
  return (
    <Card>
      <View className="flex-row flex-wrap gap-2">
        <Pill tone="primary" label={t(`common.roles.${user.role}`)} />
        {statusPill && <Pill {...statusPill} />}
        {user.status !== 'deleted' && <Pill {...getMobilePill(user)} />}
      </View>
      <DetailRows rows={rows.filter(row => row.value)} />
      <ActivationBanner user={user} />
    </Card>
  );
}
