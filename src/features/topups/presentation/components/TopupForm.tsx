import {useState} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {useCall} from '@api/useCall';
import {Tabs} from '@components/filters';
import {Banner, Button} from '@components/ui';
import {
  type BusinessSettings,
  getTopupId,
  TOPUP_MODES,
  type TopupTerms,
} from '@contract';
import {getTopupSource} from '@shared/approvals/approvals.sources';
import {ErrorBanner} from '@shared/errors/ErrorBanner';
import {AmountField} from '@shared/forms/AmountField';
import {DiscardGuard} from '@shared/forms/DiscardGuard';
import {PhotoField} from '@shared/forms/PhotoField';
import {useFormSubmit, useSchemaForm} from '@shared/forms/useSchemaForm';
import {AppScreen} from '@shared/layout/AppScreen';
import {uploadOptionalPhoto} from '@shared/photos/upload-photo';
import {LostReplyBanner} from '@shared/requests/LostReplyBanner';
import {useRequestSubmission} from '@shared/requests/useRequestSubmission';
import {UtrField} from '@shared/requests/UtrField';
import {useAppNavigation} from '@shared/routes';
import {useResumedFields, useSavedForm} from '@shared/saved-forms/useSavedForm';

import {createTopupFormSchema, type TopupFormMode} from '../../domain/topup';
import {useDepositPayee} from '../hooks/useDepositPayee';
import {PayeeSection} from './PayeeSection';
import {TermsSection} from './TermsSection';

const PRESETS_PAISE = [100_000, 200_000, 500_000, 1_000_000, 2_500_000];

interface TopupFormProps {
  settings: BusinessSettings;
  initialAmountText: string;
}

export function TopupForm({settings, initialAmountText}: TopupFormProps) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const hasUpiAddress = settings.company_upi_address !== null;
  const resumedFields = useResumedFields();
  const [mode, setMode] = useState<TopupFormMode>(
    hasUpiAddress && !resumedFields ? 'online' : 'manual',
  );
  const [terms, setTerms] = useState<TopupTerms>('cash');
  const depositPayee = useDepositPayee(
    resumedFields?.payee === 'company' ? 'company' : 'distributor',
  );
  const request = useRequestSubmission({
    getSource: (userId, clientRef) =>
      getTopupSource(getTopupId(userId, clientRef)),
    onCreated: topupId => navigation.replace('TopupDetails', {topupId}),
  });
  const requestTopup = useCall('requestTopup');
  const form = useSchemaForm(createTopupFormSchema(mode), {
    amount_paise: initialAmountText,
    utr: '',
    slip: '',
    ...resumedFields,
  });
  const slipField = useController({control: form.control, name: 'slip'}).field;
  const [amountText, utrText] = form.watch(['amount_paise', 'utr']);
  const hasDepositDetails = Boolean(utrText || slipField.value);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isStarted =
    hasDepositDetails || amountText !== initialAmountText || isPickerOpen;
  useSavedForm(
    'topup',
    mode === 'manual' && isStarted
      ? {
          text: {
            amount_paise: amountText,
            utr: utrText,
            payee: depositPayee.payee,
          },
          photos: {slip: slipField.value},
        }
      : null,
  );

  const buildPayment = async (utr: string, slip: string) => {
    if (mode === 'online') return {mode};
    if (mode === 'terms') return {mode: 'manual', terms} as const;
    const slip_url = await uploadOptionalPhoto('slip', slip);
    return {mode, utr, payee: depositPayee.payee, slip_url};
  };
  const {submit, error, isSubmitting} = useFormSubmit(
    form,
    async ({amount_paise, utr, slip}) => {
      const payment = await buildPayment(utr, slip);
      await request.send(client_ref =>
        requestTopup.mutateAsync({client_ref, amount_paise, ...payment}),
      );
    },
  );

  const changeMode = (nextMode: TopupFormMode) => {
    form.clearErrors();
    setMode(nextMode);
  };

  const modeOptions = [
    ...TOPUP_MODES.map(value => ({
      value,
      label: t(`wallet.topup.modes.${value}`),
    })),
    ...(depositPayee.canChoose
      ? [{value: 'terms', label: t('dues.request.tab')} as const]
      : []),
  ];

  const footer = (
    <>
      <LostReplyBanner status={request.lostReplyStatus} />
      <ErrorBanner error={error} />
      <Button
        title={t(
          mode === 'online' ? 'wallet.topup.showQr' : 'wallet.topup.send',
        )}
        disabled={mode === 'online' && !hasUpiAddress}
        loading={isSubmitting}
        onPress={submit}
      />
    </>
  );

  return (
    <AppScreen requiresNetwork title={t('wallet.topup.title')} footer={footer}>
      <Tabs
        label={t('wallet.topup.mode')}
        options={modeOptions}
        value={mode}
        onChange={changeMode}
      />
      <AmountField
        form={form}
        name="amount_paise"
        presetsPaise={PRESETS_PAISE}
      />
      {mode === 'terms' && (
        <TermsSection
          terms={terms}
          onChange={setTerms}
          distributorQuery={depositPayee.distributorQuery}
        />
      )}
      {mode === 'online' && (
        <Banner
          tone={hasUpiAddress ? 'neutral' : 'pending'}
          message={
            hasUpiAddress
              ? t('wallet.topup.qrHint', {company: settings.company_name})
              : t('refusals.upi_not_configured')
          }
        />
      )}
      {mode === 'manual' && (
        <>
          <PayeeSection {...depositPayee} settings={settings} />
          <UtrField
            form={form}
            name="utr"
            label={t('wallet.utr')}
            hint={t('wallet.topup.utrHint')}
          />
          <PhotoField
            label={t('wallet.topup.slip')}
            hint={t('wallet.topup.slipHint')}
            value={slipField.value}
            onChange={slipField.onChange}
            onPickerToggle={setIsPickerOpen}
          />
        </>
      )}
      <DiscardGuard hasUnsavedText={hasDepositDetails} />
    </AppScreen>
  );
}
