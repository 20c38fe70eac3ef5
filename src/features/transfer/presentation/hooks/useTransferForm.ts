import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {callFunction} from '@api/call';
import {refreshCallQuery} from '@api/useCall';
import {
  type BeneficiarySummary,
  computeTransferCharge,
  formatMaskedNumber,
  type TransferMode,
} from '@contract';
import type {CheckoutIntent} from '@shared/checkout/intent';
import {useRequestOrigin} from '@shared/checkout/useRequestOrigin';
import {useFormSubmit, useSchemaForm} from '@shared/forms/useSchemaForm';

import {
  createTransferFormSchema,
  type TransferSender,
} from '../../domain/transfer-form';

/** An OTP that was sent and is not used yet. It is valid for `amountPaise` only. */
interface SentOtp {
  amountPaise: number;
  reference: string | null;
}

/** The transfer up to checkout: amount, mode and, if the partner declares it, the remitter's OTP. */
export function useTransferForm(
  sender: TransferSender,
  beneficiary: BeneficiarySummary,
) {
  const {t} = useTranslation();
  const getRequestOrigin = useRequestOrigin();
  const schema = createTransferFormSchema(sender.remainingPaise);
  const form = useSchemaForm(schema, {amount_paise: ''});
  const [mode, setMode] = useState<TransferMode>('IMPS');
  const [sentOtp, setSentOtp] = useState<SentOtp | null>(null);
  const [isOtpPromptOpen, setIsOtpPromptOpen] = useState(false);
  const [intent, setIntent] = useState<CheckoutIntent | null>(null);

  const startCheckout = (amountPaise: number, otp?: string) => {
    setIsOtpPromptOpen(false);
    setIntent({
      service: 'dmt',
      amountPaise,
      chargePaise: computeTransferCharge(amountPaise),
      customerNumber: beneficiary.account_last4,
      rows: [
        {label: t('transfer.sendTo'), value: beneficiary.name},
        {
          label: t('transfer.account'),
          value: `${formatMaskedNumber(beneficiary.account_last4)} · ${mode}`,
        },
      ],
      send: async credentials =>
        callFunction('sendTransfer', {
          ...credentials,
          ...(await getRequestOrigin()),
          beneficiary_id: beneficiary.id,
          amount_paise: amountPaise,
          mode,
          otp,
          otp_reference: sentOtp?.reference,
        }),
      onResult() {
        setSentOtp(null);
        void refreshCallQuery('lookUpRemitter');
      },
    });
  };

  const sendOtp = async (amountPaise: number) => {
    const {otp_reference} = await callFunction('sendTransferOtp', {
      beneficiary_id: beneficiary.id,
      amount_paise: amountPaise,
    });
    setSentOtp({amountPaise, reference: otp_reference});
  };

  const submission = useFormSubmit(form, async ({amount_paise}) => {
    if (!sender.needsTransferOtp) return startCheckout(amount_paise);
    if (sentOtp?.amountPaise !== amount_paise) await sendOtp(amount_paise);
    setIsOtpPromptOpen(true);
  });

  return {
    ...submission,
    form,
    mode,
    setMode,
    amountPaise: schema.safeParse(form.watch()).data?.amount_paise,
    otpPrompt: isOtpPromptOpen &&
      sentOtp && {
        onSubmit: (otp: string) => startCheckout(sentOtp.amountPaise, otp),
        onResend: () => sendOtp(sentOtp.amountPaise),
        onClose: () => setIsOtpPromptOpen(false),
      },
    intent,
    closeCheckout: () => setIntent(null),
  };
}
