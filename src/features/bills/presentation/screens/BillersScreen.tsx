import SearchX from 'lucide-react-native/icons/search-x';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useCallQuery} from '@api/useCall';
import {Input} from '@components/form';
import {MessageCard, Text} from '@components/ui';
import {MAX_BILLER_QUERY_LENGTH, MINUTE_MS} from '@contract';
import {QueryView} from '@shared/layout/QueryView';
import type {RouteProps} from '@shared/routes';
import {useDebouncedValue} from '@utils/useDebouncedValue';

import {BillerRow} from '../components/BillerRow';
import {BillScreen} from '../components/BillScreen';

export function BillersScreen({route}: RouteProps<'Billers'>) {
  const {t} = useTranslation();
  const {category, mobile} = route.params;
  const [searchText, setSearchText] = useState('');
  const query = useDebouncedValue(searchText.trim());
  const search = useCallQuery(
    'searchBillers',
    {category, query},
    {staleTime: 5 * MINUTE_MS},
  );

  return (
    <BillScreen title={t(`bills.categories.${category}`)}>
      <Input
        kind="search"
        label={t('bills.search')}
        placeholder={t('bills.search')}
        maxLength={MAX_BILLER_QUERY_LENGTH}
        value={searchText}
        onChangeText={setSearchText}
      />
      <QueryView query={search}>
        {({billers, match_count}) => (
          <View className="gap-2">
            {match_count === 0 && (
              <MessageCard
                icon={SearchX}
                title={t('bills.noBillers')}
                message={t('bills.noBillersHint')}
              />
            )}
            {match_count > billers.length && (
              <Text variant="caption">
                {t('bills.moreBillers', {
                  shown: billers.length,
                  total: match_count,
                })}
              </Text>
            )}
            {billers.map(biller => (
              <BillerRow key={biller.id} biller={biller} mobile={mobile} />
            ))}
          </View>
        )}
      </QueryView>
    </BillScreen>
  );
}
