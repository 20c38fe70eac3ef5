import Bookmark from 'lucide-react-native/icons/bookmark';
import {useTranslation} from 'react-i18next';

import {ListRow, Section} from '@components/ui';
import {BILL_CATEGORIES} from '@contract';
import type {RouteProps} from '@shared/routes';

import {useRecentBillersStore} from '../../data/recent-billers.store';
import {BILL_CATEGORY_ICONS} from '../category-icons';
import {BillerRow} from '../components/BillerRow';
import {BillScreen} from '../components/BillScreen';

export function BillsScreen({navigation}: RouteProps<'Bills'>) {
  const {t} = useTranslation();
  const recentBillers = useRecentBillersStore(state => state.billers);
  return (
    <BillScreen title={t('services.bill')}>
      <ListRow
        icon={Bookmark}
        title={t('savedAccounts.title')}
        onPress={() => navigation.navigate('SavedAccounts', {service: 'bill'})}
      />
      {recentBillers.length > 0 && (
        <Section title={t('bills.recent')}>
          {recentBillers.map(biller => (
            <BillerRow key={biller.id} biller={biller} />
          ))}
        </Section>
      )}
      <Section title={t('bills.category')}>
        {BILL_CATEGORIES.map(category => (
          <ListRow
            key={category}
            icon={BILL_CATEGORY_ICONS[category]}
            title={t(`bills.categories.${category}`)}
            onPress={() => navigation.navigate('Billers', {category})}
          />
        ))}
      </Section>
    </BillScreen>
  );
}
