import {useTranslation} from 'react-i18next';

import {ListRow} from '@components/ui';
import {formatIst, type Ticket} from '@contract';
import {useProfile} from '@providers/profile.context';
import {useAppNavigation} from '@shared/routes';
import {getUserName} from '@shared/users/appearance';
import {useUser} from '@shared/users/useUser';
import {useLanguage} from '@store/preferences.store';

import {getTicketPill} from '../appearance';

export function TicketRow({ticket}: {ticket: Ticket}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const time = formatIst(ticket.updated_at, 'shortDateTime', useLanguage());
  const isOwn = useProfile().id === ticket.user_id;
  const agent = useUser(isOwn ? null : ticket.user_id).data;
  const details = `${t(`support.categories.${ticket.category}`)} · ${time}`;
  return (
    <ListRow
      title={ticket.subject}
      subtitle={agent ? `${getUserName(agent)}\n${details}` : details}
      pill={getTicketPill(ticket.status)}
      onPress={() => navigation.navigate('Ticket', {ticketId: ticket.id})}
    />
  );
}
