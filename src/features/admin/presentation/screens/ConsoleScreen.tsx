import BanknoteArrowUp from 'lucide-react-native/icons/banknote-arrow-up';
import Building2 from 'lucide-react-native/icons/building-2';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Headset from 'lucide-react-native/icons/headset';
import Percent from 'lucide-react-native/icons/percent';
import Scale from 'lucide-react-native/icons/scale';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Search from 'lucide-react-native/icons/search';
import Ticket from 'lucide-react-native/icons/ticket';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Users from 'lucide-react-native/icons/users';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {ListRow} from '@components/ui';
import {AppScreen} from '@shared/layout/AppScreen';
import type {RouteProps} from '@shared/routes';

/** The entries that the Dashboard lacks come first. */
const ENTRIES = [
  {name: 'slabs', icon: Percent, route: 'AdminSlabs'},
  {name: 'switches', icon: CirclePause, route: 'AdminServices'},
  {name: 'settings', icon: Building2, route: 'AdminSettings'},
  {name: 'books', icon: Scale, route: 'AdminBooks'},
  {name: 'debts', icon: HandCoins, route: 'AdminDebts'},
  {name: 'audit', icon: ScrollText, route: 'AdminAudit'},
  {name: 'users', icon: Users, route: 'AdminUsers'},
  {name: 'search', icon: Search, route: 'AdminReferenceSearch'},
  {name: 'coupons', icon: Ticket, route: 'AdminCoupons'},
  {name: 'review', icon: TriangleAlert, route: 'AdminReviews'},
  {name: 'payouts', icon: BanknoteArrowUp, route: 'AdminPayouts'},
  {name: 'tickets', icon: Headset, route: 'AdminTickets'},
] as const;

export function ConsoleScreen({navigation}: RouteProps<'AdminConsole'>) {
  const {t} = useTranslation();
  return (
    <AppScreen title={t('dashboard.tiles.admin')}>
      <View className="gap-2">
        {ENTRIES.map(({name, icon, route}) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`admin.${name}.title`)}
            subtitle={t(`admin.${name}.summary`)}
            onPress={() => navigation.navigate(route)}
          />
        ))}
      </View>
    </AppScreen>
  );
}
