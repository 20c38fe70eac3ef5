import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {callFunction} from '@api/call';
import {
  type AepsService,
  type Biometric,
  formatMaskedNumber,
  isVirtualId,
} from '@contract';
import type {CheckoutIntent} from '@shared/checkout/intent';
import {useFormSubmit, useSchemaForm} from '@shared/forms/useSchemaForm';
import {useFingerprintProof} from '@shared/scanner/useFingerprintProof';

import {recordBankUse} from '../../data/bank-usage.store';
import {
  type AepsFormValues,
  createAepsFormSchema,
} from '../../domain/aeps-form';
import {findBank} from '../../domain/banks';
import {
  type AepsSetup,
  type AepsStep,
  findMissingInput,
  findRefusedStep,
  findStepBeforeScan,
} from '../../domain/scan-requirements';
import type {ReloadSetup} from './useAepsSetup';

const EMPTY_FORM = {
  aadhaar: '',
  bank_id: '',
  amount_paise: '',
  customer_mobile: '',
};

/** The AEPS flow up to checkout: form, consent, the declared steps, and the scan. */
export function useAepsForm(
  service: AepsService,
  biometric: Biometric,
  setup: AepsSetup,
  reloadSetup: ReloadSetup,
) {
  const {t} = useTranslation();
  const schema = createAepsFormSchema(service, setup.steps);
  const form = useSchemaForm(schema, EMPTY_FORM);
  const bank = findBank(setup.banks, form.watch('bank_id'));
  const proof = useFingerprintProof(
    setup.steps.scanner_options?.customer,
    biometric,
  );
  const [hasConsent, setHasConsent] = useState(false);
  const [otpRequest, setOtpRequest] = useState<{
    values: AepsFormValues;
    reference: string;
  } | null>(null);
  const [intent, setIntent] = useState<CheckoutIntent | null>(null);

  const scanAndCheckOut = async (
    values: AepsFormValues,
    otp?: string,
  ): Promise<void> => {
    const fingerprint = await proof.captureProof(otp);
    if (!fingerprint) return;
    const request = {
      ...values,
      ...fingerprint,
      service,
      biometric,
      consent: true,
      otp_reference: otpRequest?.reference,
    } as const;
    // Consent and the OTP each cover one submitted scan.
    setHasConsent(false);
    setOtpRequest(null);
    setIntent({
      service,
      amountPaise: values.amount_paise,
      customerNumber: values.aadhaar,
      rows: [
        {
          label: t(
            isVirtualId(values.aadhaar) ? 'aeps.virtualId' : 'aeps.aadhaar',
          ),
          value: formatMaskedNumber(values.aadhaar.slice(-4)),
        },
        {label: t('aeps.bank'), value: bank?.name ?? ''},
      ],
      send: credentials =>
        callFunction('aepsTxn', {...request, ...credentials}),
      onResult: () => recordBankUse(values.bank_id),
      findStepOpener(refusal) {
        const step = findRefusedStep(refusal);
        return step && (() => resumeAtStep(step));
      },
    });
  };

  const requestOtp = async (values: AepsFormValues) => {
    const location = await proof.getCoordinates();
    if (!location) return;
    const {otp_reference} = await callFunction('sendAepsOtp', {
      ...values,
      location,
    });
    setOtpRequest({values, reference: otp_reference});
  };

  /** The agent's fingerprint needs no action here: the reloaded `setup` shows its form. */
  const openStep = async (step: AepsStep, values: AepsFormValues) => {
    if (step === 'aeps_otp_above_paise') await requestOtp(values);
    if (step === 'aeps_customer_mobile')
      form.setError('customer_mobile', {
        type: 'required',
        message: 'customer_mobile_required',
      });
  };

  /** After a refusal the scan never reached the bank, so the consent still applies. */
  const resumeAtStep = (step: AepsStep): Promise<void> => {
    setHasConsent(true);
    return submission.submitWith(async values => {
      await reloadSetup();
      await openStep(step, values);
    });
  };

  const validation = schema.safeParse(form.watch());
  const inputsKey = JSON.stringify([service, hasConsent, validation.data]);
  /** Rises at each edit, and when the screen closes. */
  const revisionRef = useRef(0);
  useEffect(() => () => void (revisionRef.current += 1), [inputsKey]);

  // The partner can add a step, and the agent's verification ends at IST midnight, while this form is open.
  const submission = useFormSubmit(form, async values => {
    const submittedRevision = revisionRef.current;
    const currentSetup = (await reloadSetup()) ?? setup;
    if (revisionRef.current !== submittedRevision) return;
    // The agent has not seen this outage yet. The next tap scans despite it.
    if (!bank?.outage && findBank(currentSetup.banks, values.bank_id)?.outage)
      return;
    const step = findStepBeforeScan(service, currentSetup, values);
    await (step ? openStep(step, values) : scanAndCheckOut(values));
  });

  return {
    ...submission,
    form,
    proof,
    outage: bank?.outage,
    hasConsent,
    setHasConsent,
    amountPaise: validation.data?.amount_paise,
    missingInput: findMissingInput(validation.error, hasConsent),
    otpPrompt: otpRequest && {
      onScan: (otp: string) => scanAndCheckOut(otpRequest.values, otp),
      onResend: () => requestOtp(otpRequest.values),
      onClose: () => setOtpRequest(null),
    },
    intent,
    closeCheckout: () => setIntent(null),
  };
}
