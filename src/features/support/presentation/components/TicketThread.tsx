import {useTranslation} from 'react-i18next';

import {useLiveList} from '@api/useLive';
import {Banner} from '@components/ui';
import type {Ticket} from '@contract';
import {QueryView} from '@shared/layout/QueryView';

import {getTicketMessagesSource} from '../../data/support.sources';
import {MessageBubble} from './MessageBubble';
import {TicketSummary} from './TicketSummary';

export function TicketThread({ticket}: {ticket: Ticket}) {
  const {t} = useTranslation();
  const thread = useLiveList(getTicketMessagesSource(ticket.id));
  return (
    <>
      <TicketSummary ticket={ticket} />
      <QueryView query={thread}>
        {messages =>
          messages.map(message => (
            <MessageBubble
              key={message.id}
              message={message}
              ownerId={ticket.user_id}
            />
          ))
        }
      </QueryView>
      {ticket.status === 'closed' && (
        <Banner tone="neutral" message={t('support.closedMessage')} />
      )}
    </>
  );
}
