import SearchX from 'lucide-react-native/icons/search-x';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import type {Loadable} from '@api/query-client';
import {MessageCard} from '@components/ui';

import {QueryView} from './QueryView';

interface DocumentViewProps<Data> {
  query: Loadable<Data | null>;
  skeleton?: ReactNode;
  children(data: Data): ReactNode;
}

/** A `QueryView` of one document, with a message if the document does not exist. */
export function DocumentView<Data>({
  children,
  ...props
}: DocumentViewProps<Data>) {
  const {t} = useTranslation();
  return (
    <QueryView {...props}>
      {data =>
        data === null ? (
          <MessageCard icon={SearchX} title={t('refusals.not_found')} />
        ) : (
          children(data)
        )
      }
    </QueryView>
  );
}
