import ReceiptText from 'lucide-react-native/icons/receipt-text';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Input} from '@components/form';
import {transactionSearchSchema} from '@contract';
import {ActivityRow} from '@shared/activity/ActivityRow';
import {AppScreen} from '@shared/layout/AppScreen';
import {PagedList} from '@shared/layout/PagedList';

import {EMPTY_FILTER, isFilterEmpty} from '../../domain/history-filter';
import {HistoryFilterChips} from '../components/HistoryFilterChips';
import {useHistory} from '../hooks/useHistory';

export function HistoryScreen() {
  const {t} = useTranslation();
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const [typedText, setTypedText] = useState('');
  const searchText = transactionSearchSchema.safeParse(typedText).data ?? null;
  const {list, isFromStorage} = useHistory(filter, searchText);

  const getEmptyCause = () => {
    if (isFromStorage) return 'not_saved';
    if (searchText !== null) return 'search';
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
      {searchText === null && (
        <HistoryFilterChips filter={filter} onChange={setFilter} />
      )}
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
