import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Tabs} from '@components/filters';
import type {Payout} from '@contract';
import {AppScreen} from '@shared/layout/AppScreen';
import {QueueTab} from '@shared/queues/QueueTab';
import {REASON_ICONS} from '@shared/requests/appearance';
import {useAppNavigation} from '@shared/routes';
import {useUserName} from '@shared/users/useUser';

import {
  getPayoutQueueSource,
  PAYOUT_QUEUES,
  type PayoutQueue,
} from '../../data/payouts.sources';
import {PayoutRow} from '../components/PayoutRow';

function QueueRow({payout}: {payout: Payout}) {
  const navigation = useAppNavigation();
  const agentName = useUserName(payout.user_id);
  return (
    <PayoutRow
      payout={payout}
      title={agentName}
      onPress={() => navigation.navigate('AdminPayout', {payoutId: payout.id})}
    />
  );
}

export function AdminPayoutsScreen() {
  const {t} = useTranslation();
  const [queue, setQueue] = useState<PayoutQueue>('open');
  const tabs = (
    <Tabs
      label={t('wallet.status')}
      options={PAYOUT_QUEUES.map(value => ({
        value,
        label: t(`adminPayouts.tabs.${value}`),
      }))}
      value={queue}
      onChange={setQueue}
    />
  );
  return (
    <AppScreen title={t('adminPayouts.title')} layout="list">
      <QueueTab
        source={getPayoutQueueSource(queue)}
        isFinishedWork={queue === 'finished'}
        searchLabel={t('queues.searchPayments')}
        getFacts={payout => ({
          agentIds: [payout.user_id],
          amountPaise: payout.amount_paise,
          references: [payout.reference, payout.account_last4],
        })}
        header={tabs}
        renderItem={payout => <QueueRow payout={payout} />}
        empty={{
          icon: REASON_ICONS.payout,
          title: t('adminPayouts.emptyTitle'),
          message: t('adminPayouts.emptyMessage'),
        }}
      />
    </AppScreen>
  );
}
