import SearchX from 'lucide-react-native/icons/search-x';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {usePagedList} from '@api/usePagedList';
import {Input} from '@components/form';
import {AppScreen} from '@shared/layout/AppScreen';
import {PagedList} from '@shared/layout/PagedList';
import type {RouteProps} from '@shared/routes';
import {UserRow} from '@shared/users/UserRow';
import {getUserSearchSource} from '@shared/users/users.sources';
import {useDebouncedValue} from '@utils/useDebouncedValue';

export function UserSearchScreen({
  navigation,
  route,
}: RouteProps<'AdminUsers'>) {
  const {t} = useTranslation();
  const parentId = route.params?.parentId;
  const [searchText, setSearchText] = useState('');
  const users = usePagedList(
    getUserSearchSource({parentId, searchText: useDebouncedValue(searchText)}),
  );
  return (
    <AppScreen
      title={t(parentId ? 'dashboard.tiles.downline' : 'admin.users.title')}
      layout="list">
      <PagedList
        list={users}
        header={
          <Input
            kind="search"
            label={t('admin.users.search')}
            placeholder={t('admin.users.search')}
            value={searchText}
            onChangeText={setSearchText}
          />
        }
        renderItem={user => (
          <UserRow
            user={user}
            onPress={() => navigation.push('AdminUser', {userId: user.id})}
          />
        )}
        empty={{
          icon: SearchX,
          title: t('admin.users.emptyTitle'),
          message: searchText ? t('common.noMatches') : undefined,
        }}
      />
    </AppScreen>
  );
}
