import SearchX from 'lucide-react-native/icons/search-x';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {refreshCallQuery} from '@api/useCall';
import {usePagedList} from '@api/usePagedList';
import {Input} from '@components/form';
import {Button} from '@components/ui';
import {formatRupees, type UserProfile} from '@contract';
import {useProfile} from '@providers/profile.context';
import {ErrorBanner} from '@shared/errors/ErrorBanner';
import {AppScreen} from '@shared/layout/AppScreen';
import {PagedList} from '@shared/layout/PagedList';
import type {RouteProps} from '@shared/routes';
import {getUserPill} from '@shared/users/appearance';
import {UserRow} from '@shared/users/UserRow';
import {getUserSearchSource} from '@shared/users/users.sources';
import {useDebouncedValue} from '@utils/useDebouncedValue';

import {ReferralCard} from '../components/ReferralCard';
import {useMonthVolumes} from '../hooks/useMonthVolumes';

const refreshVolumes = () => refreshCallQuery('getDownlineVolumes');

export function DownlineScreen({navigation}: RouteProps<'Downline'>) {
  const {t} = useTranslation();
  const {id: parentId, referral_code} = useProfile();
  const [typedText, setTypedText] = useState('');
  const searchText = useDebouncedValue(typedText.trim());
  const retailers = usePagedList(getUserSearchSource({parentId, searchText}));
  const volumes = useMonthVolumes(retailers.data?.map(({id}) => id) ?? []);

  const refetchWithVolumes = () => {
    void refreshVolumes();
    return retailers.refetch();
  };

  const renderRetailer = (user: UserProfile) => {
    const volumePaise = volumes.paiseByUserId.get(user.id);
    return (
      <UserRow
        user={user}
        icon={undefined}
        {...(volumePaise !== undefined && {
          value: formatRupees(volumePaise),
          valueCaption: getUserPill(user) ? undefined : t('downline.thisMonth'),
        })}
        onPress={() => navigation.navigate('Retailer', {userId: user.id})}
      />
    );
  };

  return (
    <AppScreen
      title={t('downline.title')}
      layout="list"
      footer={
        !typedText && (
          <Button
            icon={UserPlus}
            title={t('downline.add')}
            onPress={() => navigation.navigate('AddRetailer')}
          />
        )
      }>
      <PagedList
        list={{...retailers, refetch: refetchWithVolumes}}
        renderItem={renderRetailer}
        header={
          <>
            <Input
              kind="search"
              label={t('common.search')}
              placeholder={t('downline.search')}
              value={typedText}
              onChangeText={setTypedText}
            />
            {referral_code && !typedText ? (
              <ReferralCard code={referral_code} />
            ) : null}
            <ErrorBanner error={volumes.error} onRetry={refreshVolumes} />
          </>
        }
        empty={
          searchText
            ? {
                icon: SearchX,
                title: t('downline.noMatchTitle'),
                message: t('common.noMatches'),
              }
            : {
                icon: Users,
                title: t('downline.emptyTitle'),
                message: t('downline.emptyMessage'),
              }
        }
      />
    </AppScreen>
  );
}
