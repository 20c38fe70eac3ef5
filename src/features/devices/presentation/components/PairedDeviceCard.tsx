import type {LucideIcon} from 'lucide-react-native';
import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '@components/ui';
import type {GattProfile} from '@services/bluetooth/bluetooth.types';
import {
  type DeviceKind,
  removePairedDevice,
  usePairedDevice,
} from '@shared/bluetooth/paired-devices.store';
import {PairingSheet} from '@shared/bluetooth/PairingSheet';

import {DeviceCard} from './DeviceCard';

interface PairedDeviceCardProps {
  kind: DeviceKind;
  icon: LucideIcon;
  profiles: GattProfile[];
  /** Further actions, shown while a device is paired. */
  children?: ReactNode;
}

/** Pairs or forgets the reader or the printer. */
export function PairedDeviceCard({
  kind,
  icon,
  profiles,
  children,
}: PairedDeviceCardProps) {
  const {t} = useTranslation();
  const device = usePairedDevice(kind);
  const [isPairing, setIsPairing] = useState(false);
  return (
    <DeviceCard
      icon={icon}
      title={t(`devices.${kind}.title`)}
      status={
        device
          ? t('devices.pairedWith', {name: device.name})
          : t('devices.notPaired')
      }
      isSetUp={device !== null}>
      {device ? (
        <>
          {children}
          <Button
            variant="link"
            className="-my-2"
            title={t(`devices.${kind}.forget`)}
            onPress={() => removePairedDevice(kind)}
          />
        </>
      ) : (
        <Button
          variant="secondary"
          title={t(`devices.${kind}.pair`)}
          onPress={() => setIsPairing(true)}
        />
      )}
      {isPairing && (
        <PairingSheet
          kind={kind}
          profiles={profiles}
          onClose={() => setIsPairing(false)}
        />
      )}
    </DeviceCard>
  );
}
