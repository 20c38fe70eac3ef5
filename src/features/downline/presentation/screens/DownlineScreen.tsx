import SearchX from 'lucide-react-native/icons/search-x';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {refreshCallQuery, useCallQueryError} from '@api/useCall';
import {usePagedList} from '@api/usePagedList';
import {Input} from '@components/form';
import {Button} from '@components/ui';
import {useProfile} from '@providers/profile.context';
import {ErrorBanner} from '@shared/errors/ErrorBanner';
import {AppScreen} from '@shared/layout/AppScreen';
import {PagedList} from '@shared/layout/PagedList';
import type {RouteProps} from '@shared/routes';
import {getUserSearchSource} from '@shared/users/users.sources';
import {useDebouncedValue} from '@utils/useDebouncedValue';

import {ReferralCard} from '../components/ReferralCard';
import {RetailerRow} from '../components/RetailerRow';

const refreshVolumes = () => refreshCallQuery('getDownlineVolumes');

export function DownlineScreen({navigation}: RouteProps<'Downline'>) {
  const {t} = useTranslation();
  const {id: parentId, referral_code} = useProfile();
  const [typedText, setTypedText] = useState('');
  const searchText = useDebouncedValue(typedText.trim());
  const retailers = usePagedList(getUserSearchSource({parentId, searchText}));
  const volumeError = useCallQueryError('getDownlineVolumes');

  const refetchWithVolumes = () => {
    void refreshVolumes();
    return retailers.refetch();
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
        renderItem={user => <RetailerRow user={user} />}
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
            <ErrorBanner error={volumeError} onRetry={refreshVolumes} />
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
