import {useTranslation} from 'react-i18next';
import {z} from 'zod';

import type {RouteProps} from '@shared/routes';
import {SavedAccountRow} from '@shared/saved-accounts/SavedAccountRow';

import {RechargeLayout} from '../components/RechargeLayout';
import {useRechargeForm} from '../hooks/useRechargeForm';

/** Recharges a saved account. The amount starts at its last one. */
export function SavedRechargeScreen({route}: RouteProps<'SavedRecharge'>) {
  const {t} = useTranslation();
  const {service, account} = route.params;
  const form = useRechargeForm(z.string(), account.last_amount_paise);
  const target = {
    subscriber: {
      service,
      account_id: account.id,
      number: account.masked_number,
    },
    rows: [
      {label: t('savedAccounts.number'), value: account.masked_number},
      {label: t('recharge.operator'), value: account.provider_name},
    ],
  };
  return (
    <RechargeLayout
      service={service}
      form={form}
      target={target}
      isCatalogueLoaded>
      <SavedAccountRow account={account} />
    </RechargeLayout>
  );
}
