import Store from 'lucide-react-native/icons/store';
import {useTranslation} from 'react-i18next';

import {ListRow, type ListRowProps} from '@components/ui';
import type {UserProfile} from '@contract';

import {getUserName, getUserPill} from './appearance';

/** A user as a list row. Other `ListRow` props override the defaults. */
export function UserRow({
  user,
  ...rowProps
}: {user: UserProfile} & Partial<ListRowProps>) {
  const {t} = useTranslation();
  const mobileLine =
    user.role === 'retailer'
      ? user.mobile
      : `${user.mobile} · ${t(`common.roles.${user.role}`)}`;
  return (
    <ListRow
      icon={Store}
      iconTone={user.status === 'active' ? 'primary' : 'neutral'}
      title={getUserName(user)}
      subtitle={
        user.status === 'deleted'
          ? undefined
          : `${user.shop_name}\n${mobileLine}`
      }
      pill={getUserPill(user)}
      {...rowProps}
    />
  );
}
