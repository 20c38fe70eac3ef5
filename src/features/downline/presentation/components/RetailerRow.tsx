import {useTranslation} from 'react-i18next';

import {formatRupees, type UserProfile} from '@contract';
import {useAppNavigation} from '@shared/routes';
import {getUserPill} from '@shared/users/appearance';
import {UserRow} from '@shared/users/UserRow';

import {useMonthVolume} from '../hooks/useMonthVolume';

export function RetailerRow({user}: {user: UserProfile}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const volumePaise = useMonthVolume(user.id);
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
}
