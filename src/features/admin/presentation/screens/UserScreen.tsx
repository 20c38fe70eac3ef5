import BookOpen from 'lucide-react-native/icons/book-open';
import Users from 'lucide-react-native/icons/users';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {ListRow, Section} from '@components/ui';
import type {UserProfile} from '@contract';
import {AppScreen} from '@shared/layout/AppScreen';
import {QueryView} from '@shared/layout/QueryView';
import {type RouteProps, useAppNavigation} from '@shared/routes';
import {getUserName} from '@shared/users/appearance';
import {useUser} from '@shared/users/useUser';

import {AepsTermsSection} from '../components/AepsTermsSection';
import {LinkedUserRow} from '../components/LinkedUserRow';
import {UserActionsSection} from '../components/UserActionsSection';
import {UserActivitySection} from '../components/UserActivitySection';
import {UserDetailsCard} from '../components/UserDetailsCard';
import {UserWalletCard} from '../components/UserWalletCard';

function UserOverview({user}: {user: UserProfile}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const isAgent = user.role !== 'admin';
  return (
    <>
      {isAgent && <UserWalletCard userId={user.id} />}
      {isAgent && (
        <View className="gap-2">
          <ListRow
            icon={BookOpen}
            title={t('wallet.history')}
            onPress={() =>
              navigation.push('AdminWalletHistory', {userId: user.id})
            }
          />
          {user.role === 'distributor' && (
            <ListRow
              icon={Users}
              title={t('dashboard.tiles.downline')}
              onPress={() => navigation.push('AdminUsers', {parentId: user.id})}
            />
          )}
        </View>
      )}
      <UserDetailsCard user={user} />
      <UserActionsSection user={user} />
      {isAgent && user.status !== 'deleted' && <AepsTermsSection user={user} />}
      {user.parent_id !== null && (
        <Section title={t('admin.user.parent')}>
          <LinkedUserRow userId={user.parent_id} />
        </Section>
      )}
      {isAgent && <UserActivitySection userId={user.id} />}
    </>
  );
}

export function UserScreen({route}: RouteProps<'AdminUser'>) {
  const {t} = useTranslation();
  const user = useUser(route.params.userId);
  return (
    <AppScreen
      title={user.data ? getUserName(user.data) : t('admin.user.title')}>
      <QueryView query={user}>
        {data => data && <UserOverview user={data} />}
      </QueryView>
    </AppScreen>
  );
}
