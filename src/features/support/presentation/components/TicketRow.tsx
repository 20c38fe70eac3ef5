import {useTranslation} from 'react-i18next';

import {ListRow} from '@components/ui';
import {formatIst, type Ticket} from '@contract';
import {useAppNavigation} from '@shared/routes';
import {useLanguage} from '@store/preferences.store';

import {getTicketPill} from '../appearance';

export function TicketRow({ticket}: {ticket: Ticket}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const time = formatIst(ticket.updated_at, 'shortDateTime', useLanguage());
  return (
    <ListRow
      title={ticket.subject}
      subtitle={`${t(`support.categories.${ticket.category}`)} · ${time}`}
      pill={getTicketPill(ticket.status)}
      onPress={() => navigation.navigate('Ticket', {ticketId: ticket.id})}
    />
  );
}
