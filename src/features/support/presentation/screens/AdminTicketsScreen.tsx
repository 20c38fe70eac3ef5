import Headset from 'lucide-react-native/icons/headset';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Tabs} from '@components/filters';
import {TICKET_STATUSES, type TicketStatus} from '@contract';
import {AppScreen} from '@shared/layout/AppScreen';
import {QueueTab} from '@shared/queues/QueueTab';

import {getTicketsByStatusSource} from '../../data/support.sources';
import {TicketRow} from '../components/TicketRow';

export function AdminTicketsScreen() {
  const {t} = useTranslation();
  const [status, setStatus] = useState<TicketStatus>('open');
  return (
    <AppScreen title={t('adminSupport.title')} layout="list">
      <QueueTab
        source={getTicketsByStatusSource(status)}
        isFinishedWork={status !== 'open'}
        searchLabel={t('queues.searchTickets')}
        getFacts={ticket => ({
          agentIds: [ticket.user_id],
          text: ticket.subject,
        })}
        renderItem={ticket => <TicketRow ticket={ticket} />}
        header={
          <Tabs
            label={t('support.status')}
            options={TICKET_STATUSES.map(value => ({
              value,
              label: t(`support.statuses.${value}`),
            }))}
            value={status}
            onChange={setStatus}
          />
        }
        empty={{
          icon: Headset,
          title: t('adminSupport.emptyTitle'),
          message: t('adminSupport.emptyMessage'),
        }}
      />
    </AppScreen>
  );
}
