import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Card, DetailRows, Pill, Text} from '@components/ui';
import {formatIst, type UserProfile} from '@contract';
import {
  getMobilePill,
  getUserDetailRows,
  getUserName,
} from '@shared/users/appearance';
import {useLanguage} from '@store/preferences.store';

export function KycDetailsCard({user}: {user: UserProfile}) {
  const {t} = useTranslation();
  const language = useLanguage();
  const submittedRow = {
    label: t('approvals.sentOn'),
    value: formatIst(user.kyc_submitted_at, 'dateTime', language),
  };
  return (
    <Card>
      <Text variant="heading">{getUserName(user)}</Text>
      <View className="flex-row">
        <Pill {...getMobilePill(user)} />
      </View>
      <DetailRows rows={[...getUserDetailRows(user, language), submittedRow]} />
    </Card>
  );
}
