import {Skeleton} from '@components/ui';
import {QueryView} from '@shared/layout/QueryView';
import {useAppNavigation} from '@shared/routes';
import {UserRow} from '@shared/users/UserRow';
import {useUser} from '@shared/users/useUser';

/** Loads a user and shows them as a row that opens their screen. */
export function LinkedUserRow({userId}: {userId: string}) {
  const navigation = useAppNavigation();
  return (
    <QueryView query={useUser(userId)} skeleton={<Skeleton rowCount={1} />}>
      {user =>
        user && (
          <UserRow
            user={user}
            onPress={() => navigation.push('AdminUser', {userId})}
          />
        )
      }
    </QueryView>
  );
}
