import {useTranslation} from 'react-i18next';

import {Card, DetailRows, Section, Text} from '@components/ui';
import {formatIst, formatRupees, type TopupRequest} from '@contract';
import {useProfile} from '@providers/profile.context';
import {HeroCard} from '@shared/layout/HeroCard';
import {StoredPhoto} from '@shared/photos/StoredPhoto';
import {UserRow} from '@shared/users/UserRow';
import {useUser} from '@shared/users/useUser';
import {useLanguage} from '@store/preferences.store';

/** What an approver compares with the bank statement. */
export function TopupDetails({topup}: {topup: TopupRequest}) {
  const {t} = useTranslation();
  const language = useLanguage();
  const requester = useUser(topup.user_id).data;
  const isPayee = useProfile().id === topup.approver_id;
  const distributor = useUser(isPayee ? null : topup.approver_id).data;
  const rows = [
    {label: t('approvals.topups.utr'), value: topup.utr ?? ''},
    {label: t('approvals.topups.reference'), value: topup.qr?.reference ?? ''},
    {
      label: t('approvals.sentOn'),
      value: formatIst(topup.created_at, 'dateTime', language),
    },
  ];
  return (
    <>
      <HeroCard
        label={t(`approvals.topups.modes.${topup.mode}`)}
        figure={formatRupees(topup.amount_paise)}
      />
      {requester && <UserRow user={requester} />}
      <Card>
        <DetailRows rows={rows.filter(row => row.value)} />
      </Card>
      {distributor && (
        <Section title={t('approvals.topups.paidTo')}>
          <UserRow user={distributor} />
        </Section>
      )}
      {topup.mode === 'manual' && (
        <Section title={t('approvals.topups.slip')}>
          {topup.slip_url ? (
            <StoredPhoto
              photoId={topup.slip_url}
              label={t('approvals.topups.slip')}
            />
          ) : (
            <Text variant="small">{t('approvals.topups.noSlip')}</Text>
          )}
        </Section>
      )}
    </>
  );
}
