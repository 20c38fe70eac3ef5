import Scale from 'lucide-react-native/icons/scale';
import {useTranslation} from 'react-i18next';

import {useCall} from '@api/useCall';
import {usePagedList} from '@api/usePagedList';
import {Button, Text} from '@components/ui';
import type {BooksCheckScope} from '@contract';
import {ErrorBanner} from '@shared/errors/ErrorBanner';
import {AppScreen} from '@shared/layout/AppScreen';
import {PagedList} from '@shared/layout/PagedList';

import {getBooksChecksSource} from '../../data/books.sources';
import {BooksCheckRow} from '../components/BooksCheckRow';

export function BooksScreen() {
  const {t} = useTranslation();
  const checks = usePagedList(getBooksChecksSource());
  const {mutate, isPending, variables, error} = useCall('checkBooks');
  const getButtonState = (scope: BooksCheckScope) => ({
    disabled: isPending,
    loading: isPending && variables.scope === scope,
    onPress: () => mutate({scope}),
  });

  return (
    <AppScreen title={t('books.title')} layout="list">
      <PagedList
        list={checks}
        renderItem={check => <BooksCheckRow check={check} />}
        empty={{icon: Scale, title: t('books.emptyTitle')}}
        header={
          <>
            <Text variant="small">{t('books.explanation')}</Text>
            <Button
              title={t('books.checkChanges')}
              {...getButtonState('changes')}
            />
            <Button
              variant="secondary"
              title={t('books.checkAll')}
              {...getButtonState('all')}
            />
            <ErrorBanner error={error} />
          </>
        }
      />
    </AppScreen>
  );
}
