import {useTranslation} from 'react-i18next';

import {Card, DetailRows, Section, Text} from '@components/ui';
import {formatIst, formatRupees, type TopupRequest} from '@contract';
import {useProfile} from '@providers/profile.context';
import {RetailerDuesRow} from '@shared/dues/DuesRows';
import {HeroCard} from '@shared/layout/HeroCard';
import {StoredPhoto} from '@shared/photos/StoredPhoto';
import {RequesterRow} from '@shared/requests/RequesterRow';
import {getTopupMethod} from '@shared/requests/topup-state';
import {UserRow} from '@shared/users/UserRow';
import {useUser} from '@shared/users/useUser';
import {useLanguage} from '@store/preferences.store';

import {UtrRejectionBanner} from './UtrRejectionBanner';

/** What an approver compares with the bank statement. */
export function TopupDetails({topup}: {topup: TopupRequest}) {
  const {t} = useTranslation();
  const language = useLanguage();
  const method = getTopupMethod(topup);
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
      {topup.utr_rejection && topup.status === 'pending' && (
        <UtrRejectionBanner rejection={topup.utr_rejection} />
      )}
      <HeroCard
        label={t(`approvals.topups.modes.${method}`)}
        figure={formatRupees(topup.amount_paise)}
      />
      <RequesterRow topup={topup} />
      {isPayee && topup.terms && <RetailerDuesRow userId={topup.user_id} />}
      <Card>
        <DetailRows rows={rows.filter(row => row.value)} />
      </Card>
      {distributor && (
        <Section title={t('approvals.topups.paidTo')}>
          <UserRow user={distributor} />
        </Section>
      )}
      {method === 'manual' && (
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
