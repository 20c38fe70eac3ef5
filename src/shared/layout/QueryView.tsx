import CloudOff from 'lucide-react-native/icons/cloud-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useIsOnline} from '@api/online';
import type {Loadable} from '@api/query-client';
import {restartStalledLoads} from '@api/restart-loads';
import {MessageCard, Skeleton} from '@components/ui';
import {describeError} from '@shared/errors/describeError';

import {SlowLoadNotice} from './SlowLoadNotice';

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
  const isOnline = useIsOnline();
  if (query.data !== undefined) return children(query.data);
  // Every query reloads on reconnection, so there is nothing to retry offline.
  if (!isOnline) {
    return (
      <MessageCard
        icon={WifiOff}
        title={t('common.needsInternetTitle')}
        message={t('common.needsInternetMessage')}
      />
    );
  }
  if (!query.error) {
    return (
      <View>
        <SlowLoadNotice onRetry={restartStalledLoads} />
        {skeleton}
      </View>
    );
  }
  return (
    <MessageCard
      icon={CloudOff}
      title={t('common.loadFailed')}
      message={describeError(query.error)}
      action={{title: t('common.retry'), onPress: query.refetch}}
    />
  );
}
