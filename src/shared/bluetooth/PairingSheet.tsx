import {useMutation} from '@tanstack/react-query';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import SearchX from 'lucide-react-native/icons/search-x';
import {useTranslation} from 'react-i18next';

import {Button, ListRow, MessageCard, Sheet, Text} from '@components/ui';
import {useDevices} from '@providers/devices.context';
import type {
  BluetoothDevice,
  GattProfile,
} from '@services/bluetooth/bluetooth.types';
import {verifyDevice} from '@services/bluetooth/open-link';

import {BluetoothErrorBanner} from './BluetoothErrorBanner';
import {type DeviceKind, savePairedDevice} from './paired-devices.store';
import {useDeviceScan} from './useDeviceScan';

interface PairingSheetProps {
  kind: DeviceKind;
  profiles: GattProfile[];
  /** Called after `onClose`, once the device is verified and remembered. */
  onPaired?(device: BluetoothDevice): void;
  onClose(): void;
}

/** Scans, lets the agent choose a device, checks that it is of `kind`, and remembers it. */
export function PairingSheet({
  kind,
  profiles,
  onPaired,
  onClose,
}: PairingSheetProps) {
  const {t} = useTranslation();
  const {bluetooth} = useDevices();
  const scan = useDeviceScan(profiles);
  const verification = useMutation({
    mutationFn: (device: BluetoothDevice) =>
      verifyDevice(bluetooth, device.id, profiles),
  });
  const isEmpty = !scan.isScanning && !scan.error && scan.devices.length === 0;

  const pairDevice = (device: BluetoothDevice) => {
    if (verification.isPending) return;
    scan.stopScan();
    verification.mutate(device, {
      onSuccess() {
        savePairedDevice(kind, device);
        onClose();
        onPaired?.(device);
      },
    });
  };
  const restartScan = () => {
    verification.reset();
    scan.startScan();
  };

  return (
    <Sheet size="full" title={t(`devices.${kind}.choose`)} onClose={onClose}>
      <Text variant="small">{t(`devices.${kind}.chooseHint`)}</Text>
      <BluetoothErrorBanner
        kind={kind}
        error={verification.error ?? scan.error}
      />
      {isEmpty && (
        <MessageCard
          icon={SearchX}
          title={t('devices.emptyTitle')}
          message={t('devices.emptyMessage')}
        />
      )}
      <Button
        variant="secondary"
        title={
          verification.isPending
            ? t('devices.connecting')
            : t(scan.isScanning ? 'devices.searching' : 'devices.searchAgain')
        }
        loading={scan.isScanning || verification.isPending}
        onPress={restartScan}
      />
      {scan.devices.map(device => (
        <ListRow
          key={device.id}
          icon={Bluetooth}
          iconTone={device.isLikelyMatch ? 'primary' : 'neutral'}
          title={device.name}
          subtitle={
            device.isLikelyMatch ? t(`devices.${kind}.title`) : undefined
          }
          onPress={() => pairDevice(device)}
        />
      ))}
      {!scan.isScanning && scan.devices.length > 0 && (
        <Text variant="small">
          {t('devices.notListed')} {t('devices.emptyMessage')}
        </Text>
      )}
    </Sheet>
  );
}
