import SearchX from 'lucide-react-native/icons/search-x';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import type {DocumentSource} from '@api/sources';
import {useLiveDocument} from '@api/useLive';
import {MessageCard, Skeleton} from '@components/ui';
import {QueryView} from '@shared/layout/QueryView';

interface RecordViewProps<Data> {
  source: DocumentSource<Data>;
  /** In points. */
  skeletonHeight?: number;
  children(record: Data): ReactNode;
}

/** One live document, with its loading, error and missing states. */
export function RecordView<Data>({
  source,
  skeletonHeight = 280,
  children,
}: RecordViewProps<Data>) {
  const {t} = useTranslation();
  const query = useLiveDocument(source);
  return (
    <QueryView
      query={query}
      skeleton={<Skeleton rowCount={1} rowHeight={skeletonHeight} />}>
      {record =>
        record === null ? (
          <MessageCard icon={SearchX} title={t('refusals.not_found')} />
        ) : (
          children(record)
        )
      }
    </QueryView>
  );
}
