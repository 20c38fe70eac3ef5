import {useTranslation} from 'react-i18next';

import {Card, DetailRows, Text} from '@components/ui';
import {formatIst, type UserProfile} from '@contract';
import {getUserDetailRows, getUserName} from '@shared/users/appearance';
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
      <DetailRows rows={[...getUserDetailRows(user, language), submittedRow]} />
    </Card>
  );
}
