import {useTranslation} from 'react-i18next';

import {Banner, Button, Sheet, Text} from '@components/ui';
import {useDevices} from '@providers/devices.context';
import {describeScannerFailure} from './describe-scanner-failure';

import type {FingerprintProofState} from './useFingerprintProof';

/** Says why a scan cannot start or did not work, and how to fix it. */
export function ProofNotices({proof}: {proof: FingerprintProofState}) {
  const {t} = useTranslation();
  const {openSettings} = useDevices();
  const {locationProblem, scannerFailure, weakScan} = proof;
  const retryAction = {
    title: t('common.retry'),
    loading: proof.isLocating,
    onPress: proof.retryLocation,
  };
  return (
    <>
      {locationProblem && (
        <Banner
          tone="danger"
          title={t('aeps.locationTitle')}
          message={t(`aeps.location.${locationProblem}`)}
          actions={
            locationProblem === 'denied'
              ? [
                  {title: t('common.openSettings'), onPress: openSettings},
                  retryAction,
                ]
              : [retryAction]
          }
        />
      )}
      {scannerFailure && (
        <Banner
          tone="danger"
          title={t('scanner.problemTitle')}
          message={describeScannerFailure(scannerFailure)}
        />
      )}
      {weakScan && (
        <Sheet
          title={t('aeps.weakTitle')}
          onClose={() => weakScan.resolve('cancel')}>
          <Text tone="neutral">{t('aeps.weakMessage')}</Text>
          <Button
            title={t('receipt.scanAgain')}
            onPress={() => weakScan.resolve('rescan')}
          />
          <Button
            variant="secondary"
            title={t('aeps.useWeak')}
            onPress={() => weakScan.resolve('accept')}
          />
        </Sheet>
      )}
    </>
  );
}
