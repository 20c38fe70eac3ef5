import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Tabs} from '@components/filters';
import {Checkbox, Field, TextField} from '@components/form';
import {Banner, useTextLayout} from '@components/ui';
import {
  AEPS_SERVICES,
  type AepsService,
  type Biometric,
  BIOMETRICS,
  formatRupees,
  getShortfallPaise,
  getWalletEffect,
} from '@contract';
import {useServiceBlocker} from '@shared/business/useServiceBlocker';
import {useWallet} from '@shared/business/useWallet';
import {CheckoutSheet} from '@shared/checkout/CheckoutSheet';
import {AmountField} from '@shared/forms/AmountField';
import {ServiceScreen} from '@shared/layout/ServiceScreen';
import {ScanFooter} from '@shared/scanner/ScanFooter';
import {useIsIrisAvailable} from '@shared/scanner/useIsIrisAvailable';

import {isAmountComplete} from '../../domain/aeps-form';
import type {AepsSetup} from '../../domain/scan-requirements';
import {useAepsForm} from '../hooks/useAepsForm';
import type {ReloadSetup} from '../hooks/useAepsSetup';
import {AccountFields} from './AccountFields';
import {AgentVerificationForm} from './AgentVerificationForm';
import {CustomerOtpSheet} from './CustomerOtpSheet';

const PRESETS_PAISE = [50_000, 100_000, 200_000, 300_000, 500_000, 1_000_000];

interface AepsFormProps {
  initialService: AepsService;
  /** It applies only while iris scans are available. */
  chosenBiometric: Biometric;
  onBiometricChange(biometric: Biometric): void;
  setup: AepsSetup;
  reloadSetup: ReloadSetup;
}

/** The customer's form. Its values stay while the agent's own verification replaces it. */
export function AepsForm({
  initialService,
  chosenBiometric,
  onBiometricChange,
  setup,
  reloadSetup,
}: AepsFormProps) {
  const {t} = useTranslation();
  const {isStacked} = useTextLayout();
  const getBlocker = useServiceBlocker();
  const [service, setService] = useState(initialService);
  const isIrisAvailable = useIsIrisAvailable();
  const biometric = isIrisAvailable ? chosenBiometric : 'fingerprint';
  const aeps = useAepsForm(service, biometric, setup, reloadSetup);
  const {form, proof, amountPaise} = aeps;
  const {banks, steps} = setup;
  const hasCustomerDetails = form.getValues('aadhaar') !== '';
  const serviceOptions = AEPS_SERVICES.filter(
    value => value === service || !getBlocker(value),
  ).map(value => ({value, label: t(`aeps.types.${value}`)}));
  const walletEffect = getWalletEffect(service);
  const wallet = useWallet().data;
  const shortfallPaise =
    walletEffect === 'debit' && wallet && amountPaise
      ? getShortfallPaise(wallet, amountPaise)
      : 0;
  const blockerText =
    shortfallPaise > 0
      ? t('aeps.scanBlockers.low_balance', {
          amount: formatRupees(shortfallPaise),
        })
      : aeps.missingInput && t(`aeps.scanBlockers.${aeps.missingInput}`);
  const amountTitleKey =
    walletEffect === 'debit'
      ? 'aeps.scanToDeposit'
      : (`aeps.${biometric}.scanForAmount` as const);

  // In a stacked layout it scrolls with the form, because the footer would cover the fields.
  const consentCheckbox = (
    <Checkbox
      label={t(`aeps.${biometric}.consent`)}
      isChecked={aeps.hasConsent}
      onChange={aeps.setHasConsent}
    />
  );

  const footer = (
    <ScanFooter
      title={
        amountPaise
          ? t(amountTitleKey, {
              amount: formatRupees(amountPaise),
            })
          : t(`aeps.${biometric}.scan`)
      }
      proof={proof}
      submission={aeps}
      missingInputText={blockerText}>
      {aeps.outage && (
        <Banner
          tone="pending"
          message={t('aeps.outage.warning', {...aeps.outage})}
        />
      )}
      {!isStacked && consentCheckbox}
    </ScanFooter>
  );

  // A blocked service stays selected, so that a withdrawal never becomes a deposit by itself.
  const serviceTabs = (
    <Tabs
      label={t('aeps.type')}
      options={serviceOptions}
      value={service}
      onChange={setService}
    />
  );

  const customerScreen = (
    <ServiceScreen
      service={service}
      serviceTabs={serviceTabs}
      title={t('aeps.title')}
      footer={footer}>
      {serviceTabs}
      <AccountFields
        form={form}
        banks={banks}
        offersVirtualId={!hasCustomerDetails}
        onAadhaarChange={() => aeps.setHasConsent(false)}
      />
      {steps.aeps_customer_mobile && (
        <TextField
          autoFocus={hasCustomerDetails && !form.getValues('customer_mobile')}
          form={form}
          name="customer_mobile"
          kind="mobile"
          label={t('aeps.customerMobile')}
        />
      )}
      {walletEffect !== 'none' && (
        <AmountField
          form={form}
          name="amount_paise"
          hint={walletEffect === 'debit' ? t('aeps.takeCashFirst') : undefined}
          presetsPaise={PRESETS_PAISE}
          isComplete={isAmountComplete}
        />
      )}
      {isIrisAvailable && (
        <Field label={t('aeps.biometric')}>
          <Tabs
            label={t('aeps.biometric')}
            options={BIOMETRICS.map(value => ({
              value,
              label: t(`aeps.${value}.name`),
            }))}
            value={biometric}
            onChange={value => {
              aeps.setHasConsent(false);
              onBiometricChange(value);
            }}
          />
        </Field>
      )}
      {isStacked && consentCheckbox}
    </ServiceScreen>
  );

  return (
    <>
      {setup.needs_agent_fingerprint && !getBlocker(service) ? (
        <AgentVerificationForm
          banks={banks}
          scannerOptions={steps.scanner_options?.agent_daily}
          service={service}
          hasCustomerDetails={hasCustomerDetails}
        />
      ) : (
        customerScreen
      )}
      {aeps.otpPrompt && (
        <CustomerOtpSheet
          biometric={biometric}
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
