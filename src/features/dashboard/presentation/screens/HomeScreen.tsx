import UserRound from 'lucide-react-native/icons/user-round';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {CompactFontScale, IconButton, Section, Text} from '@components/ui';
import {isOlderVersion} from '@contract';
import {useDevices} from '@providers/devices.context';
import {useProfile} from '@providers/profile.context';
import {DeletionBanner} from '@shared/business/DeletionBanner';
import {HoldBanner} from '@shared/business/HoldBanner';
import {useBusinessSettings} from '@shared/business/useBusinessSettings';
import {AppScreen} from '@shared/layout/AppScreen';
import type {RouteProps} from '@shared/routes';

import {CompanySection} from '../components/CompanySection';
import {DebtSection} from '../components/DebtSection';
import {InterruptedFormBanners} from '../components/InterruptedFormBanners';
import {KycBanner} from '../components/KycBanner';
import {NetworkSection} from '../components/NetworkSection';
import {NoticeBanner} from '../components/NoticeBanner';
import {PartnerAlerts} from '../components/PartnerAlerts';
import {PauseBanners} from '../components/PauseBanners';
import {PayoutRefundBanners} from '../components/PayoutRefundBanners';
import {RecentSection} from '../components/RecentSection';
import {SetupSection} from '../components/SetupSection';
import {SupportButton} from '../components/SupportButton';
import {SweepReport} from '../components/SweepReport';
import {TileGrid} from '../components/TileGrid';
import {UnfinishedEntry} from '../components/UnfinishedEntry';
import {UnresolvedBanners} from '../components/UnresolvedBanners';
import {WalletCard} from '../components/WalletCard';
import {WorkQueues} from '../components/WorkQueues';
import {BUSINESS_TILES, SERVICE_TILES} from '../tiles';
import {UpdateScreen} from './UpdateScreen';

export function HomeScreen({navigation}: RouteProps<'Dashboard'>) {
  const {t} = useTranslation();
  const {name, shop_name, role, kyc_status} = useProfile();
  const isAgent = role !== 'admin';
  const {appVersion} = useDevices();
  const minimumVersion = useBusinessSettings().data?.min_app_version;
  if (minimumVersion && isOlderVersion(appVersion, minimumVersion))
    return <UpdateScreen minimumVersion={minimumVersion} />;

  return (
    <AppScreen>
      <View className="flex-row items-center gap-2 pt-2">
        <View className="flex-1">
          <CompactFontScale>
            <Text variant="small" numberOfLines={1}>
              {t('dashboard.greeting', {name})}
            </Text>
            <Text role="heading" variant="figure" numberOfLines={2}>
              {shop_name}
            </Text>
          </CompactFontScale>
        </View>
        {isAgent && <SupportButton />}
        <IconButton
          icon={UserRound}
          label={t('dashboard.tiles.profile')}
          onPress={() => navigation.navigate('Profile')}
        />
      </View>
      <InterruptedFormBanners />
      {isAgent && (
        <>
          <DeletionBanner />
          <KycBanner />
          <HoldBanner />
          <UnresolvedBanners />
          <UnfinishedEntry />
          <DebtSection />
          <PayoutRefundBanners />
          <NoticeBanner />
          <PauseBanners />
          {role === 'distributor' && kyc_status === 'approved' && (
            <NetworkSection />
          )}
          <WalletCard />
          <SweepReport />
          <Section title={t('dashboard.services')}>
            <TileGrid tiles={SERVICE_TILES} />
          </Section>
        </>
      )}
      {!isAgent && (
        <>
          <PauseBanners />
          <PartnerAlerts />
          <CompanySection />
          <SetupSection />
          <WorkQueues />
        </>
      )}
      <Section title={t(isAgent ? 'dashboard.manage' : 'adminHome.backOffice')}>
        <TileGrid tiles={BUSINESS_TILES[role]} />
      </Section>
      {isAgent && <RecentSection />}
    </AppScreen>
  );
}
