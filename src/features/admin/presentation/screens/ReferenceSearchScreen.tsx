import SearchX from 'lucide-react-native/icons/search-x';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useLivePages} from '@api/usePagedList';
import {Field, Input} from '@components/form';
import {type Transaction, transactionSearchSchema} from '@contract';
import {ActivityRow} from '@shared/activity/ActivityRow';
import {createSearchLoader} from '@shared/activity/search-loader';
import {AppScreen} from '@shared/layout/AppScreen';
import {PagedList} from '@shared/layout/PagedList';
import {useUserName} from '@shared/users/useUser';
import {useDebouncedValue} from '@utils/useDebouncedValue';

function MatchRow({transaction}: {transaction: Transaction}) {
  const agentName = useUserName(transaction.user_id);
  return (
    <ActivityRow
      transaction={transaction}
      agentName={agentName}
      route="AdminTransaction"
    />
  );
}

function MatchList({text}: {text: string}) {
  const {t} = useTranslation();
  const matches = useLivePages(createSearchLoader(null, text, null));
  return (
    <PagedList
      list={matches}
      renderItem={transaction => <MatchRow transaction={transaction} />}
      empty={{
        icon: SearchX,
        title: t('admin.search.emptyTitle'),
        message: t('admin.search.emptyMessage'),
      }}
    />
  );
}

/** The search of an agent's History, over every agent. */
export function ReferenceSearchScreen() {
  const {t} = useTranslation();
  const [text, setText] = useState('');
  const searchText = transactionSearchSchema.safeParse(
    useDebouncedValue(text),
  ).data;
  const label = t('admin.fields.reference');
  return (
    <AppScreen title={t('admin.search.title')} layout="list">
      <View className="px-5 pt-2">
        <Field label={label} hint={t('admin.search.hint')}>
          <Input
            autoFocus
            kind="search"
            label={label}
            value={text}
            onChangeText={setText}
          />
        </Field>
      </View>
      {searchText ? <MatchList text={searchText} /> : null}
    </AppScreen>
  );
}
