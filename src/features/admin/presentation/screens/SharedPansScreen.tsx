import CircleCheck from 'lucide-react-native/icons/circle-check';
import {useTranslation} from 'react-i18next';

import {useLiveList} from '@api/useLive';
import {MessageCard, Section, Text} from '@components/ui';
import {groupBySharedPan, type UserProfile} from '@contract';
import {AppScreen} from '@shared/layout/AppScreen';
import {QueryView} from '@shared/layout/QueryView';
import {useAppNavigation} from '@shared/routes';
import {UserRow} from '@shared/users/UserRow';

import {SHARED_PANS_SOURCE} from '../../data/admin.sources';

function SharedPanGroups({users}: {users: UserProfile[]}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const groups = groupBySharedPan(users);
  if (groups.length === 0)
    return (
      <MessageCard
        icon={CircleCheck}
        tone="success"
        title={t('adminIdentity.sharedPans.emptyTitle')}
      />
    );
  return (
    <>
      <Text tone="neutral">{t('adminIdentity.sharedPans.intro')}</Text>
      {groups.map(([pan, holders]) => (
        <Section key={pan} title={pan}>
          {holders.map(user => (
            <UserRow
              key={user.id}
              user={user}
              onPress={() =>
                navigation.navigate('AdminUser', {userId: user.id})
              }
            />
          ))}
        </Section>
      ))}
    </>
  );
}

export function SharedPansScreen() {
  const {t} = useTranslation();
  return (
    <AppScreen title={t('adminIdentity.sharedPans.title')}>
      <QueryView query={useLiveList(SHARED_PANS_SOURCE)}>
        {users => <SharedPanGroups users={users} />}
      </QueryView>
    </AppScreen>
  );
}
