import CloudOff from 'lucide-react-native/icons/cloud-off';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import type {Loadable} from '@api/query-client';
import {MessageCard, Skeleton} from '@components/ui';
import {describeError} from '@shared/errors/describeError';

interface QueryViewProps<Data> {
  query: Loadable<Data>;
  skeleton?: ReactNode;
  children(data: Data): ReactNode;
}

/** Renders data if there is any, even stale; otherwise the error or a skeleton. */
export function QueryView<Data>({
  query,
  skeleton = <Skeleton />,
  children,
}: QueryViewProps<Data>) {
  const {t} = useTranslation();
  if (query.data !== undefined) return children(query.data);
  if (!query.error) return skeleton;
  return (
    <MessageCard
      icon={CloudOff}
      title={t('common.loadFailed')}
      message={describeError(query.error)}
      action={{title: t('common.retry'), onPress: query.refetch}}
    />
  );
}
