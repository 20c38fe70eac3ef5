import CloudOff from 'lucide-react-native/icons/cloud-off';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Banner, MessageCard} from '@components/ui';
import {useDevices} from '@providers/devices.context';
import {AppScreen} from '@shared/layout/AppScreen';
import type {RouteProps} from '@shared/routes';
import {recordActivity} from '@store/session-activity';

export function MessagingScreen({route}: RouteProps<'Messaging'>) {
  const {t} = useTranslation();
  const {WebPage} = useDevices().views;
  const [hasFailed, setHasFailed] = useState(false);
  const [isAppMissing, setIsAppMissing] = useState(false);
  const appMissingBanner = isAppMissing && (
    <Banner
      tone="pending"
      message={t('support.chatAppMissing')}
      actions={[
        {title: t('common.dismiss'), onPress: () => setIsAppMissing(false)},
      ]}
    />
  );
  return (
    <AppScreen
      requiresNetwork
      title={t('support.chat')}
      footer={appMissingBanner}
      layout={hasFailed ? 'scroll' : 'list'}>
      {hasFailed ? (
        <MessageCard
          icon={CloudOff}
          title={t('support.chatFailed')}
          message={t('support.chatFailedMessage')}
          action={{
            title: t('common.retry'),
            onPress: () => setHasFailed(false),
          }}
        />
      ) : (
        <WebPage
          url={route.params.url}
          onError={() => setHasFailed(true)}
          onAppMissing={() => setIsAppMissing(true)}
          onInput={recordActivity}
        />
      )}
    </AppScreen>
  );
}
