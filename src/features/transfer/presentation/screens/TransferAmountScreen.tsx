import {useTranslation} from 'react-i18next';

import {Tabs} from '@components/filters';
import {Field} from '@components/form';
import {Banner, Button, DetailRows} from '@components/ui';
import {computeTransferCharge, formatRupees, TRANSFER_MODES} from '@contract';
import {CheckoutSheet} from '@shared/checkout/CheckoutSheet';
import {useVisitTotal} from '@shared/checkout/useVisitTotal';
import {ErrorBanner} from '@shared/errors/ErrorBanner';
import {AmountField} from '@shared/forms/AmountField';
import {ServiceScreen} from '@shared/layout/ServiceScreen';
import type {RouteProps} from '@shared/routes';

import {hasMinimumAmount} from '../../domain/transfer-form';
import {BeneficiaryRow} from '../components/BeneficiaryRow';
import {TransferOtpSheet} from '../components/TransferOtpSheet';
import {useTransferForm} from '../hooks/useTransferForm';

const PRESETS_PAISE = [50_000, 100_000, 200_000, 300_000, 500_000];

interface ChargeRowsProps {
  amountPaise: number;
  /** The cash for the transfers that preceded "Send more". */
  earlierCashPaise: number;
}

function ChargeRows({amountPaise, earlierCashPaise}: ChargeRowsProps) {
  const {t} = useTranslation();
  const chargePaise = computeTransferCharge(amountPaise);
  const cashPaise = amountPaise + chargePaise;
  const rows = [
    {label: t('checkout.charge'), value: formatRupees(chargePaise)},
    {label: t('checkout.cashToCollect'), value: formatRupees(cashPaise)},
  ];
  const totalRow = {
    label: t('transfer.visit.withEarlier'),
    value: formatRupees(earlierCashPaise + cashPaise),
  };
  return (
    <DetailRows rows={earlierCashPaise > 0 ? [...rows, totalRow] : rows} />
  );
}

export function TransferAmountScreen({route}: RouteProps<'TransferAmount'>) {
  const {t} = useTranslation();
  const {sender, beneficiary} = route.params;
  const transfer = useTransferForm(sender, beneficiary);
  const visitTotal = useVisitTotal(sender.earlierTransactionIds);
  const remaining = formatRupees(sender.remainingPaise);

  const footer = (
    <>
      <ErrorBanner error={transfer.error} />
      {transfer.amountPaise !== undefined && (
        <ChargeRows
          amountPaise={transfer.amountPaise}
          earlierCashPaise={visitTotal.cashPaise}
        />
      )}
      <Button
        title={t('common.continue')}
        loading={transfer.isSubmitting}
        onPress={transfer.submit}
      />
    </>
  );

  return (
    <>
      <ServiceScreen
        service="dmt"
        title={t('transfer.amountTitle')}
        footer={footer}>
        <BeneficiaryRow beneficiary={beneficiary} />
        {!beneficiary.verified && (
          <Banner tone="pending" message={t('transfer.notVerifiedMessage')} />
        )}
        <AmountField
          form={transfer.form}
          name="amount_paise"
          presetsPaise={PRESETS_PAISE.filter(
            paise => paise <= sender.remainingPaise,
          )}
          hint={t('transfer.amountHint', {remaining})}
          errorValues={{remaining}}
          isComplete={hasMinimumAmount}
        />
        <Field label={t('transfer.mode')}>
          <Tabs
            label={t('transfer.mode')}
            options={TRANSFER_MODES.map(value => ({
              value,
              label: t(`transfer.modes.${value}`),
            }))}
            value={transfer.mode}
            onChange={transfer.setMode}
          />
        </Field>
      </ServiceScreen>
      {transfer.otpPrompt && (
        <TransferOtpSheet mobile={sender.mobile} {...transfer.otpPrompt} />
      )}
      {transfer.intent && (
        <CheckoutSheet
          intent={transfer.intent}
          onClose={transfer.closeCheckout}
        />
      )}
    </>
  );
}
