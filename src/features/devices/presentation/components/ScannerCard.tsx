import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';

import {Banner, Button} from '@components/ui';
import {useDevices} from '@providers/devices.context';
import {checkScanner} from '@services/fingerprint/scanner';
import {SERVICE_ICONS} from '@shared/activity/appearance';
import {describeScannerFailure} from '@shared/scanner/describe-scanner-failure';
import {useLastScannerStore} from '@shared/scanner/last-scanner.store';

import {DeviceCard} from './DeviceCard';

/** The check opens the vendor's app, so it runs only when the agent asks. */
export function ScannerCard() {
  const {t} = useTranslation();
  const {fingerprint} = useDevices();
  const check = useMutation({
    mutationFn: () => checkScanner(fingerprint),
    onSuccess(scanner) {
      if (scanner.ok)
        useLastScannerStore.setState({packageName: scanner.packageName});
    },
  });
  const result = check.data;
  return (
    <DeviceCard
      icon={SERVICE_ICONS.aeps_cw}
      title={t('devices.scanner.title')}
      status={
        result?.ok
          ? t('devices.scanner.ready', {name: result.label})
          : t('devices.scanner.hint')
      }
      isSetUp={result?.ok}>
      {result?.ok === false && (
        <Banner tone="danger" message={describeScannerFailure(result)} />
      )}
      <Button
        variant="secondary"
        title={t('devices.scanner.check')}
        loading={check.isPending}
        onPress={check.mutate}
      />
    </DeviceCard>
  );
}
