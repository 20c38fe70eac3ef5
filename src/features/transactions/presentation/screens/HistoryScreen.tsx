import ReceiptText from 'lucide-react-native/icons/receipt-text';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Input} from '@components/form';
import {transactionSearchSchema} from '@contract';
import {ActivityRow} from '@shared/activity/ActivityRow';
import {AppScreen} from '@shared/layout/AppScreen';
import {PagedList} from '@shared/layout/PagedList';

import {isFilterEmpty} from '../../domain/history-filter';
import {HistoryDateFilter} from '../components/HistoryDateFilter';
import {HistoryFilterChips} from '../components/HistoryFilterChips';
import {useHistory} from '../hooks/useHistory';
import {useHistoryFilter} from '../hooks/useHistoryFilter';

export function HistoryScreen() {
  const {t} = useTranslation();
  const controls = useHistoryFilter();
  const {filter} = controls;
  const [typedText, setTypedText] = useState('');
  const searchText = transactionSearchSchema.safeParse(typedText).data ?? null;
  const {list, isFromStorage} = useHistory(filter, searchText);

  const getEmptyCause = () => {
    if (isFromStorage) return 'not_saved';
    if (searchText !== null) return filter.range ? 'search_in_range' : 'search';
    return isFilterEmpty(filter) ? 'no_transactions' : 'filter';
  };

  const header = (
    <>
      <Input
        kind="search"
        label={t('transactions.search')}
        placeholder={t('transactions.search')}
        value={typedText}
        onChangeText={setTypedText}
      />
      <View className="gap-2">
        <HistoryDateFilter controls={controls} />
        {searchText === null && <HistoryFilterChips controls={controls} />}
      </View>
    </>
  );

  return (
    <AppScreen layout="list" title={t('transactions.title')}>
      <PagedList
        list={list}
        header={header}
        renderItem={transaction => <ActivityRow transaction={transaction} />}
        empty={{
          icon: ReceiptText,
          title: t(`transactions.empty.${getEmptyCause()}.title`),
          message: t(`transactions.empty.${getEmptyCause()}.message`),
        }}
      />
    </AppScreen>
  );
}
