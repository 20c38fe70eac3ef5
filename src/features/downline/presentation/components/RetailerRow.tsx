import {useTranslation} from 'react-i18next';

import {formatDay, formatRupees, type UserProfile} from '@contract';
import {useAppNavigation} from '@shared/routes';
import {UserRow} from '@shared/users/UserRow';
import {useLanguage} from '@store/preferences.store';
import {formatKnownRupees} from '@utils/formatKnownRupees';

import {useRetailerFigures} from '../hooks/useRetailerFigures';

/** With `isInactive`, the row has the retailer's last active day in place of their volume. */
export function RetailerRow({
  user,
  isInactive,
}: {
  user: UserProfile;
  isInactive: boolean;
}) {
  const {t} = useTranslation();
  const language = useLanguage();
  const navigation = useAppNavigation();
  const {balancePaise, volumePaise} = useRetailerFigures(user.id);
  const activity = isInactive
    ? t('earnings.inactiveSince', {
        date: formatDay(user.last_active_day, language),
      })
    : t('earnings.monthVolume', {amount: formatKnownRupees(volumePaise)});
  return (
    <UserRow
      user={user}
      icon={undefined}
      subtitle={[user.shop_name, activity, user.mobile].join('\n')}
      {...(balancePaise !== undefined && {
        value: formatRupees(balancePaise),
        valueCaption: t('earnings.inWallet'),
      })}
      onPress={() => navigation.navigate('Retailer', {userId: user.id})}
    />
  );
}
