import SearchX from 'lucide-react-native/icons/search-x';
import Users from 'lucide-react-native/icons/users';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {usePagedList} from '@api/usePagedList';
import {Input} from '@components/form';
import {useProfile} from '@providers/profile.context';
import {AppScreen} from '@shared/layout/AppScreen';
import {PagedList} from '@shared/layout/PagedList';
import type {RouteProps} from '@shared/routes';
import {UserRow} from '@shared/users/UserRow';
import {getUserSearchSource} from '@shared/users/users.sources';
import {useDebouncedValue} from '@utils/useDebouncedValue';

export function SendMoneyScreen({navigation}: RouteProps<'SendMoney'>) {
  const {t} = useTranslation();
  const parentId = useProfile().id;
  const [typedText, setTypedText] = useState('');
  const searchText = useDebouncedValue(typedText.trim());
  const retailers = usePagedList(getUserSearchSource({parentId, searchText}));
  return (
    <AppScreen title={t('dues.send.title')} layout="list">
      <PagedList
        list={retailers}
        header={
          <Input
            kind="search"
            label={t('dues.send.chooseRetailer')}
            placeholder={t('downline.search')}
            value={typedText}
            onChangeText={setTypedText}
          />
        }
        renderItem={user => (
          <UserRow
            user={user}
            onPress={() => navigation.navigate('SendAmount', {userId: user.id})}
          />
        )}
        empty={{
          icon: searchText ? SearchX : Users,
          title: t(
            searchText ? 'downline.noMatchTitle' : 'downline.emptyTitle',
          ),
          message: t(
            searchText ? 'common.noMatches' : 'dues.send.emptyMessage',
          ),
        }}
      />
    </AppScreen>
  );
}
