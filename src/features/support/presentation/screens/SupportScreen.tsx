import Headset from 'lucide-react-native/icons/headset';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Plus from 'lucide-react-native/icons/plus';
import {useTranslation} from 'react-i18next';

import {usePagedList} from '@api/usePagedList';
import {Button, ListRow} from '@components/ui';
import {useProfile} from '@providers/profile.context';
import {useBusinessSettings} from '@shared/business/useBusinessSettings';
import {AppScreen} from '@shared/layout/AppScreen';
import {PagedList} from '@shared/layout/PagedList';
import type {RouteProps} from '@shared/routes';

import {getOwnTicketsSource} from '../../data/support.sources';
import {TicketRow} from '../components/TicketRow';

export function SupportScreen({navigation}: RouteProps<'Support'>) {
  const {t} = useTranslation();
  const tickets = usePagedList(getOwnTicketsSource(useProfile().id));
  const url = useBusinessSettings().data?.messaging_url;
  return (
    <AppScreen
      title={t('support.title')}
      layout="list"
      footer={
        <Button
          icon={Plus}
          title={t('support.newTicket')}
          onPress={() => navigation.navigate('NewTicket')}
        />
      }>
      <PagedList
        list={tickets}
        renderItem={ticket => <TicketRow ticket={ticket} />}
        header={
          url ? (
            <ListRow
              icon={MessageCircle}
              title={t('support.chat')}
              subtitle={t('support.chatHint')}
              onPress={() => navigation.navigate('Messaging', {url})}
            />
          ) : null
        }
        empty={{
          icon: Headset,
          title: t('support.emptyTitle'),
          message: t('support.emptyMessage'),
        }}
      />
    </AppScreen>
  );
}
