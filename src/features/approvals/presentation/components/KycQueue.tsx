import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import {useTranslation} from 'react-i18next';

import {usePagedList} from '@api/usePagedList';
import {formatIst} from '@contract';
import {useProfile} from '@providers/profile.context';
import {getPendingKycSource} from '@shared/approvals/approvals.sources';
import {useShopChanges} from '@shared/approvals/useShopChanges';
import {PagedList} from '@shared/layout/PagedList';
import {useAppNavigation} from '@shared/routes';
import {UserRow} from '@shared/users/UserRow';
import {useLanguage} from '@store/preferences.store';

export function KycQueue() {
  const {t} = useTranslation();
  const language = useLanguage();
  const navigation = useAppNavigation();
  const users = usePagedList(getPendingKycSource(useProfile()));
  const shopChanges = useShopChanges();
  const shopChangePill = {
    label: t('identity.shopChange.pill'),
    tone: 'primary',
  } as const;
  return (
    <PagedList
      list={{...users, data: users.data && [...shopChanges, ...users.data]}}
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
