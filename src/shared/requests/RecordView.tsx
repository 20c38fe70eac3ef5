import type {ReactNode} from 'react';

import type {DocumentSource} from '@api/sources';
import {useLiveDocument} from '@api/useLive';
import {Skeleton} from '@components/ui';
import {DocumentView} from '@shared/layout/DocumentView';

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
  const query = useLiveDocument(source);
  return (
    <DocumentView
      query={query}
      skeleton={<Skeleton rowCount={1} rowHeight={skeletonHeight} />}>
      {children}
    </DocumentView>
  );
}
