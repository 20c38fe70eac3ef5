import {useTranslation} from 'react-i18next';

import {Banner} from '@components/ui';
import {useDevices} from '@providers/devices.context';
import {BluetoothError} from '@services/bluetooth/bluetooth-error';
import {ErrorBanner} from '@shared/errors/ErrorBanner';

import type {DeviceKind} from './paired-devices.store';

interface BluetoothErrorBannerProps {
  kind: DeviceKind;
  error: unknown;
  /** Offered when the paired device cannot be reached. */
  onPairAnother?(): void;
}

/** Says why a reader or printer could not be used, and how to fix it. Renders nothing without an error. */
export function BluetoothErrorBanner({
  kind,
  error,
  onPairAnother,
}: BluetoothErrorBannerProps) {
  const {t} = useTranslation();
  const {openSettings} = useDevices();
  if (!(error instanceof BluetoothError)) return <ErrorBanner error={error} />;

  const {problem} = error;
  const actions = [];
  if (problem === 'permission_denied' || problem === 'location_denied')
    actions.push({title: t('common.openSettings'), onPress: openSettings});
  if (
    onPairAnother &&
    (problem === 'connect_failed' || problem === 'wrong_device')
  )
    actions.push({title: t('devices.pairAnother'), onPress: onPairAnother});

  return (
    <Banner
      tone="danger"
      message={t(`devices.problems.${problem}`, {
        device: t(`devices.${kind}.noun`),
      })}
      actions={actions}
    />
  );
}
