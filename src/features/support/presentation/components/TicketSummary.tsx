import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Card, Pill, Text} from '@components/ui';
import type {Ticket} from '@contract';
import {useProfile} from '@providers/profile.context';
import {useAppNavigation} from '@shared/routes';
import {UserRow} from '@shared/users/UserRow';
import {useUser} from '@shared/users/useUser';

import {getTicketPill} from '../appearance';
import {LinkedTransaction} from './LinkedTransaction';

/** Subject, status and transaction; for an admin, also the agent who asked. */
export function TicketSummary({ticket}: {ticket: Ticket}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const isOwn = useProfile().id === ticket.user_id;
  const owner = useUser(isOwn ? null : ticket.user_id).data;
  return (
    <View className="gap-2">
      <Card>
        <Text variant="heading">{ticket.subject}</Text>
        <View className="flex-row flex-wrap items-center justify-between gap-3">
          <Text variant="small">
            {t(`support.categories.${ticket.category}`)}
          </Text>
          <Pill {...getTicketPill(ticket.status)} />
        </View>
      </Card>
      {owner && (
        <UserRow
          user={owner}
          onPress={() => navigation.push('AdminUser', {userId: owner.id})}
        />
      )}
      {ticket.transaction_id ? (
        <LinkedTransaction transactionId={ticket.transaction_id} />
      ) : null}
    </View>
  );
}
