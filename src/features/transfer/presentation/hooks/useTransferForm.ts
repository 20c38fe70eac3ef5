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
  const sendWithOrigin = useRequestOrigin();
  const schema = createTransferFormSchema(sender.remainingPaise);
  const form = useSchemaForm(schema, {amount_paise: ''});
  const [mode, setMode] = useState<TransferMode>('IMPS');
  const [needsOtp, setNeedsOtp] = useState(sender.needsTransferOtp);
  const [sentOtp, setSentOtp] = useState<SentOtp | null>(null);
  const [isOtpPromptOpen, setIsOtpPromptOpen] = useState(false);
  const [intent, setIntent] = useState<CheckoutIntent | null>(null);

  const startCheckout = (amountPaise: number, otp?: string): void => {
    setIsOtpPromptOpen(false);
    setIntent({
      service: 'dmt',
      amountPaise,
      chargePaise: computeTransferCharge(amountPaise),
      customerNumber: beneficiary.account_last4,
      visit: {
        mobile: sender.mobile,
        transactionIds: sender.earlierTransactionIds ?? [],
      },
      rows: [
        {label: t('transfer.sendTo'), value: beneficiary.name},
        {
          label: t('transfer.account'),
          value: `${formatMaskedNumber(beneficiary.account_last4)} · ${mode}`,
        },
      ],
      send: credentials =>
        sendWithOrigin(origin =>
          callFunction('sendTransfer', {
            ...credentials,
            ...origin,
            beneficiary_id: beneficiary.id,
            amount_paise: amountPaise,
            mode,
            otp,
            otp_reference: sentOtp?.reference,
          }),
        ),
      findStepOpener: ({code}) =>
        code === 'transfer_otp_required'
          ? () => resumeAtOtp(amountPaise)
          : null,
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

  const openOtpPrompt = async (amountPaise: number) => {
    if (sentOtp?.amountPaise !== amountPaise) await sendOtp(amountPaise);
    setIsOtpPromptOpen(true);
  };

  const resumeAtOtp = (amountPaise: number): Promise<void> => {
    setNeedsOtp(true);
    void refreshCallQuery('lookUpRemitter');
    return submission.submitWith(() => openOtpPrompt(amountPaise));
  };

  const submission = useFormSubmit(form, ({amount_paise}) =>
    needsOtp ? openOtpPrompt(amount_paise) : startCheckout(amount_paise),
  );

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
