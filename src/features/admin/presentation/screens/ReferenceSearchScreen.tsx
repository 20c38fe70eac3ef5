import SearchX from 'lucide-react-native/icons/search-x';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {Loadable} from '@api/query-client';
import {useLiveList} from '@api/useLive';
import {Field, Input} from '@components/form';
import {MessageCard, Skeleton} from '@components/ui';
import {normalizeCode, type Transaction} from '@contract';
import {AppScreen} from '@shared/layout/AppScreen';
import {QueryView} from '@shared/layout/QueryView';
import {useDebouncedValue} from '@utils/useDebouncedValue';

import {getReferenceMatchesSource} from '../../data/admin.sources';
import {LinkedTransactionRows} from '../components/LinkedTransactionRows';

const MAX_REFERENCE_LENGTH = 200;

function useReferenceMatches(text: string): Loadable<Transaction[]> {
  const own = useLiveList(getReferenceMatchesSource('reference', text));
  const partner = useLiveList(getReferenceMatchesSource('provider_ref', text));
  // A partner may echo Khidki's reference, so that both queries match.
  const partnerOnly = partner.data?.filter(
    ({reference, provider_ref}) => reference !== provider_ref,
  );
  return {
    data: own.data && partnerOnly && [...own.data, ...partnerOnly],
    error: own.error ?? partner.error,
    refetch() {
      own.refetch();
      partner.refetch();
    },
  };
}

function ReferenceMatches({text}: {text: string}) {
  const {t} = useTranslation();
  const matches = useReferenceMatches(text);
  return (
    <QueryView query={matches} skeleton={<Skeleton rowCount={1} />}>
      {transactions =>
        transactions.length > 0 ? (
          <LinkedTransactionRows transactions={transactions} />
        ) : (
          <MessageCard
            icon={SearchX}
            title={t('admin.search.emptyTitle')}
            message={t('admin.search.emptyMessage')}
          />
        )
      }
    </QueryView>
  );
}

export function ReferenceSearchScreen() {
  const {t} = useTranslation();
  const [text, setText] = useState('');
  const searchText = useDebouncedValue(text);
  const label = t('admin.fields.reference');
  return (
    <AppScreen title={t('admin.search.title')}>
      <Field label={label} hint={t('admin.search.hint')}>
        <Input
          autoFocus
          kind="search"
          label={label}
          maxLength={MAX_REFERENCE_LENGTH}
          value={text}
          onChangeText={setText}
        />
      </Field>
      {normalizeCode(searchText) !== '' && (
        <ReferenceMatches text={searchText} />
      )}
    </AppScreen>
  );
}
