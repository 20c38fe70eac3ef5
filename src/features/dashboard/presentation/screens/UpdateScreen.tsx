import {useMutation} from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Banner, Button, MessageCard} from '@components/ui';
import {useDevices} from '@providers/devices.context';
import {useProfile} from '@providers/profile.context';
import {AppScreen} from '@shared/layout/AppScreen';
import {useAppNavigation} from '@shared/routes';

import {UnfinishedEntry} from '../components/UnfinishedEntry';
import {UnresolvedBanners} from '../components/UnresolvedBanners';

/** Replaces only the Dashboard, so a transaction that is under way still reaches its receipt. */
export function UpdateScreen({minimumVersion}: {minimumVersion: string}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {appVersion, openStore} = useDevices();
  const isAdmin = useProfile().role === 'admin';
  const storeOpening = useMutation({mutationFn: () => openStore()});
  return (
    <AppScreen>
      {!isAdmin && <UnresolvedBanners />}
      {!isAdmin && <UnfinishedEntry />}
      <View className="grow justify-center gap-3">
        <MessageCard
          icon={Download}
          tone="primary"
          title={t('dashboard.update.title')}
          message={t('dashboard.update.message', {
            installed: appVersion,
            minimum: minimumVersion,
          })}
          action={{
            variant: 'primary',
            title: t('dashboard.update.openStore'),
            onPress: storeOpening.mutate,
          }}
        />
        {storeOpening.isError && (
          <Banner tone="danger" message={t('dashboard.update.storeFailed')} />
        )}
        <Button
          variant="link"
          title={t(
            isAdmin ? 'admin.settings.title' : 'dashboard.tiles.history',
          )}
          onPress={() =>
            navigation.navigate(isAdmin ? 'AdminSettings' : 'Transactions')
          }
        />
        <Button
          variant="link"
          title={t('dashboard.tiles.profile')}
          onPress={() => navigation.navigate('Profile')}
        />
      </View>
    </AppScreen>
  );
}
