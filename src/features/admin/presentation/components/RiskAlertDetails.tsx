import QrCode from 'lucide-react-native/icons/qr-code';
import {useTranslation} from 'react-i18next';

import {
  Banner,
  Card,
  DetailRows,
  ListRow,
  Section,
  Skeleton,
} from '@components/ui';
import {
  formatIst,
  formatRupees,
  type RiskAlert,
  type RiskFacts,
} from '@contract';
import {useLiveTransaction} from '@shared/activity/useActivity';
import {QueryView} from '@shared/layout/QueryView';
import {useAppNavigation} from '@shared/routes';
import {useUser} from '@shared/users/useUser';
import {useLanguage} from '@store/preferences.store';

import {ApproveAepsRow} from './ApproveAepsRow';
import {LinkedTransactionRows} from './LinkedTransactionRows';
import {LinkedUserRow} from './LinkedUserRow';

/** In display order. */
const FACT_NAMES: (keyof RiskFacts)[] = [
  'customer',
  'account',
  'distance_km',
  'approved_paise',
  'paid_paise',
  'approved_utr',
  'paid_utr',
];

function LiveTransactionRow({transactionId}: {transactionId: string}) {
  return (
    <QueryView
      query={useLiveTransaction(transactionId)}
      skeleton={<Skeleton rowCount={1} />}>
      {transaction =>
        transaction && <LinkedTransactionRows transactions={[transaction]} />
      }
    </QueryView>
  );
}

function FactsCard({alert}: {alert: RiskAlert}) {
  const {t} = useTranslation();
  const time = formatIst(alert.raised_at, 'dateTime', useLanguage());
  const factRows = FACT_NAMES.filter(name => name in alert.facts).map(name => ({
    label: t(`admin.risk.facts.${name}`),
    value: name.endsWith('_paise')
      ? formatRupees(Number(alert.facts[name]))
      : String(alert.facts[name]),
  }));
  return (
    <Card>
      <DetailRows
        rows={[...factRows, {label: t('admin.risk.raisedAt'), value: time}]}
      />
    </Card>
  );
}

/** What an alert means, and the records that it is about. */
export function RiskAlertDetails({alert}: {alert: RiskAlert}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {kind, user_ids, transaction_ids, topup_id} = alert;
  const isOpen = alert.status === 'open';
  const idleAgent = useUser(
    kind === 'aeps_idle' ? (user_ids[0] ?? null) : null,
  ).data;
  return (
    <>
      <Banner
        tone={isOpen ? 'pending' : 'neutral'}
        title={t(`admin.risk.kinds.${kind}`)}
        message={
          isOpen ? t(`admin.risk.advice.${kind}`) : t('admin.risk.closed')
        }
      />
      <FactsCard alert={alert} />
      {idleAgent && <ApproveAepsRow user={idleAgent} />}
      {topup_id !== null && (
        <ListRow
          icon={QrCode}
          title={t('approvals.topups.title')}
          onPress={() => navigation.push('TopupReview', {topupId: topup_id})}
        />
      )}
      <Section
        title={t(
          user_ids.length > 1 ? 'admin.risk.agents' : 'admin.risk.agent',
        )}>
        {user_ids.map(userId => (
          <LinkedUserRow key={userId} userId={userId} />
        ))}
      </Section>
      {transaction_ids.length > 0 && (
        <Section title={t('admin.risk.transactions')}>
          {transaction_ids.map(id => (
            <LiveTransactionRow key={id} transactionId={id} />
          ))}
        </Section>
      )}
    </>
  );
}
