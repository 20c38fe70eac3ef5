import type {ComponentProps} from 'react';
import {useTranslation} from 'react-i18next';

import type {Payout} from '@contract';
import {RequestFacts} from '@shared/requests/RequestFacts';

import {formatMaskedAccount} from '../../domain/payout';

interface PayoutFactsProps {
  payout: Payout;
  extraRows?: ComponentProps<typeof RequestFacts>['rows'];
}

export function PayoutFacts({payout, extraRows = []}: PayoutFactsProps) {
  const {t} = useTranslation();
  return (
    <RequestFacts
      request={payout}
      rows={[
        {label: t('wallet.bank'), value: payout.bank_name},
        {
          label: t('common.fields.accountNumber'),
          value: formatMaskedAccount(payout),
        },
        {label: t('common.fields.ifsc'), value: payout.ifsc},
        {label: t('wallet.topup.reference'), value: payout.reference},
        {
          label: t('sweep.sentBy'),
          value: payout.is_sweep ? t('sweep.title') : null,
        },
        ...extraRows,
      ]}
    />
  );
}
