import Printer from 'lucide-react-native/icons/printer';
import {useTranslation} from 'react-i18next';

import {useDevices} from '@providers/devices.context';
import {PRINTER_PROFILES} from '@services/printer/printer';
import {SERVICE_ICONS} from '@shared/activity/appearance';
import {AppScreen} from '@shared/layout/AppScreen';

import {DeviceCard} from '../components/DeviceCard';
import {PairedDeviceCard} from '../components/PairedDeviceCard';
import {ScannerCard} from '../components/ScannerCard';
import {SpeechCard} from '../components/SpeechCard';
import {TestSlipButton} from '../components/TestSlipButton';

export function DevicesScreen() {
  const {t} = useTranslation();
  const {cardReaderDriver} = useDevices();
  return (
    <AppScreen title={t('devices.title')}>
      <ScannerCard />
      {cardReaderDriver ? (
        <PairedDeviceCard
          kind="reader"
          icon={SERVICE_ICONS.matm}
          profiles={[cardReaderDriver.profile]}
        />
      ) : (
        <DeviceCard
          icon={SERVICE_ICONS.matm}
          title={t('devices.reader.title')}
          status={t('microAtm.noDriverTitle')}
        />
      )}
      <PairedDeviceCard
        kind="printer"
        icon={Printer}
        profiles={PRINTER_PROFILES}>
        <TestSlipButton />
      </PairedDeviceCard>
      <SpeechCard />
    </AppScreen>
  );
}
