import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import {useTranslation} from 'react-i18next';

import {useLiveList} from '@api/useLive';
import {formatIst} from '@contract';
import {useProfile} from '@providers/profile.context';
import {getPendingKycSource} from '@shared/approvals/approvals.sources';
import {useShopChanges} from '@shared/approvals/useShopChanges';
import {QueueList} from '@shared/queues/QueueList';
import {useAppNavigation} from '@shared/routes';
import {UserRow} from '@shared/users/UserRow';
import {useLanguage} from '@store/preferences.store';

export function KycQueue() {
  const {t} = useTranslation();
  const language = useLanguage();
  const navigation = useAppNavigation();
  const users = useLiveList(getPendingKycSource(useProfile()));
  const shopChanges = useShopChanges();
  const shopChangePill = {
    label: t('identity.shopChange.pill'),
    tone: 'primary',
  } as const;
  return (
    <QueueList
      queue={{...users, data: users.data && [...shopChanges, ...users.data]}}
      searchLabel={t('queues.searchAgents')}
      getFacts={user => ({agentIds: [user.id], references: [user.pan]})}
      renderItem={user => (
        <UserRow
          user={user}
          pill={
            user.shop_change_status === 'pending' ? shopChangePill : undefined
          }
          valueCaption={formatIst(user.kyc_submitted_at, 'dayMonth', language)}
          onPress={() => navigation.navigate('KycReview', {userId: user.id})}
        />
      )}
      empty={{
        icon: ClipboardCheck,
        title: t('approvals.kyc.emptyTitle'),
        message: t('approvals.kyc.emptyMessage'),
      }}
    />
  );
}
