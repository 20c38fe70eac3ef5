import {type ComponentRef, useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';

import {useCall} from '@api/useCall';
import {useLiveDocument} from '@api/useLive';
import {Button} from '@components/ui';
import {useProfile} from '@providers/profile.context';
import {ErrorBanner} from '@shared/errors/ErrorBanner';
import {AppScreen} from '@shared/layout/AppScreen';
import {DocumentView} from '@shared/layout/DocumentView';
import type {RouteProps} from '@shared/routes';

import {getTicketSource} from '../../data/support.sources';
import {ReplyComposer} from '../components/ReplyComposer';
import {TicketThread} from '../components/TicketThread';

export function TicketScreen({route}: RouteProps<'Ticket'>) {
  const {t} = useTranslation();
  const {ticketId} = route.params;
  const ticket = useLiveDocument(getTicketSource(ticketId));
  const closeTicket = useCall('closeTicket');
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const scrollToNewest = () =>
    scrollRef.current?.scrollToEnd({animated: false});

  const {mutate: markRead} = useCall('markTicketRead');
  const isUnread = useProfile().unread_ticket_ids?.includes(ticketId);
  const isLoaded = Boolean(ticket.data);
  useEffect(() => {
    if (isUnread && isLoaded) markRead({ticket_id: ticketId});
  }, [isUnread, isLoaded, markRead, ticketId]);

  const closeButton = ticket.data && ticket.data.status !== 'closed' && (
    <Button
      variant="link"
      title={t('support.close')}
      loading={closeTicket.isPending}
      onPress={() => closeTicket.mutate({ticket_id: ticketId})}
    />
  );

  return (
    <AppScreen
      title={t('support.ticket')}
      layout="list"
      headerAction={closeButton}
      footer={ticket.data && <ReplyComposer ticketId={ticketId} />}>
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-3 px-5 pb-4 pt-2"
        onLayout={scrollToNewest}
        onContentSizeChange={scrollToNewest}>
        <DocumentView query={ticket}>
          {data => <TicketThread ticket={data} />}
        </DocumentView>
        <ErrorBanner error={closeTicket.error} />
      </ScrollView>
    </AppScreen>
  );
}
