import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Tabs} from '@components/filters';
import {Checkbox, TextField} from '@components/form';
import {Button} from '@components/ui';
import {
  AEPS_SERVICES,
  type AepsBank,
  type AepsService,
  formatRupees,
  type PartnerSteps,
} from '@contract';
import {SERVICE_ICONS} from '@shared/activity/appearance';
import {useServiceBlocker} from '@shared/business/useServiceBlocker';
import {CheckoutSheet} from '@shared/checkout/CheckoutSheet';
import {ErrorBanner} from '@shared/errors/ErrorBanner';
import {AmountField} from '@shared/forms/AmountField';
import {ServiceScreen} from '@shared/layout/ServiceScreen';

import {isAmountComplete} from '../../domain/aeps-form';
import {useAepsForm} from '../hooks/useAepsForm';
import {AccountFields} from './AccountFields';
import {CustomerOtpSheet} from './CustomerOtpSheet';
import {ProofNotices} from './ProofNotices';

const PRESETS_PAISE = [50_000, 100_000, 200_000, 300_000, 500_000, 1_000_000];

interface AepsFormProps {
  initialService: AepsService;
  banks: AepsBank[];
  steps: PartnerSteps;
}

export function AepsForm({initialService, banks, steps}: AepsFormProps) {
  const {t} = useTranslation();
  const getBlocker = useServiceBlocker();
  const [service, setService] = useState(initialService);
  const aeps = useAepsForm(service, steps);
  const {form, proof, amountPaise} = aeps;
  const serviceOptions = AEPS_SERVICES.filter(value => !getBlocker(value)).map(
    value => ({value, label: t(`aeps.types.${value}`)}),
  );

  const footer = (
    <>
      <ProofNotices proof={proof} />
      <ErrorBanner error={aeps.error} />
      <Checkbox
        label={t('aeps.consent')}
        isChecked={aeps.hasConsent}
        onChange={aeps.setHasConsent}
      />
      <Button
        icon={SERVICE_ICONS.aeps_cw}
        title={
          amountPaise
            ? t('aeps.scanForAmount', {amount: formatRupees(amountPaise)})
            : t('aeps.scan')
        }
        disabled={!aeps.canScan}
        loading={aeps.isSubmitting}
        onPress={aeps.submit}
      />
    </>
  );

  return (
    <>
      <ServiceScreen service={service} title={t('aeps.title')} footer={footer}>
        <Tabs
          label={t('aeps.type')}
          options={serviceOptions}
          value={service}
          onChange={setService}
        />
        <AccountFields form={form} banks={banks} />
        {steps.aeps_customer_mobile && (
          <TextField
            form={form}
            name="customer_mobile"
            kind="mobile"
            label={t('aeps.customerMobile')}
          />
        )}
        {service === 'aeps_cw' && (
          <AmountField
            form={form}
            name="amount_paise"
            presetsPaise={PRESETS_PAISE}
            isComplete={isAmountComplete}
          />
        )}
      </ServiceScreen>
      {aeps.otpPrompt && (
        <CustomerOtpSheet
          scannerFailure={proof.scannerFailure}
          {...aeps.otpPrompt}
        />
      )}
      {aeps.intent && (
        <CheckoutSheet intent={aeps.intent} onClose={aeps.closeCheckout} />
      )}
    </>
  );
}
