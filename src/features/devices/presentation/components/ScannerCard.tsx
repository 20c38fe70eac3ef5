import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';

import {Banner, Button} from '@components/ui';
import {useDevices} from '@providers/devices.context';
import {checkScanner} from '@services/fingerprint/scanner';
import {SERVICE_ICONS} from '@shared/activity/appearance';

import {DeviceCard} from './DeviceCard';

/** The check opens the vendor's app, so it runs only when the agent asks. */
export function ScannerCard() {
  const {t} = useTranslation();
  const {fingerprint} = useDevices();
  const check = useMutation({mutationFn: () => checkScanner(fingerprint)});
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
        <Banner
          tone="danger"
          message={t(`scanner.problems.${result.problem}`)}
        />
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
