import {useTranslation} from 'react-i18next';

import type {ButtonProps} from '@components/ui';
import {formatRupees, getWalletEffect, type Transaction} from '@contract';
import {useDevices} from '@providers/devices.context';
import {SERVICE_ICONS} from '@shared/activity/appearance';
import {useServiceBlocker} from '@shared/business/useServiceBlocker';
import {useAppNavigation} from '@shared/routes';
import {BIOMETRIC_ICONS} from '@shared/scanner/biometric-icons';
import {useIsIrisAvailable} from '@shared/scanner/useIsIrisAvailable';

/** The other ways to serve a customer whose scan was rejected. Both keep the amount. The AEPS form must be below this screen. */
export function useBiometricAlternatives({
  service,
  amount_paise,
  biometric,
  failure,
}: Transaction): ButtonProps[] {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const isIrisAvailable = useIsIrisAvailable();
  const {cardReaderDriver} = useDevices();
  const cardBlocker = useServiceBlocker()('matm');

  const alternatives: ButtonProps[] = [];
  // A biometric lock covers the iris too.
  if (
    isIrisAvailable &&
    biometric !== 'iris' &&
    failure?.reason !== 'biometrics_locked'
  ) {
    alternatives.push({
      icon: BIOMETRIC_ICONS.iris,
      title: t('aeps.mismatch.useIris'),
      onPress: () =>
        navigation.popTo('Aeps', {biometric: 'iris'}, {merge: true}),
    });
  }
  if (
    getWalletEffect(service) === 'credit' &&
    cardReaderDriver &&
    !cardBlocker
  ) {
    alternatives.push({
      icon: SERVICE_ICONS.matm,
      title: t('aeps.mismatch.useCard', {amount: formatRupees(amount_paise)}),
      onPress() {
        navigation.popToTop();
        navigation.navigate('MicroAtm', {amountPaise: amount_paise});
      },
    });
  }
  return alternatives;
}
