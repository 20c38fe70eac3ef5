import {useState} from 'react';

import {callFunction} from '@api/call';
import {refreshCallQuery} from '@api/useCall';
import {type AepsService, type PartnerSteps, requiresAepsOtp} from '@contract';
import type {CheckoutIntent} from '@shared/checkout/intent';
import {useFormSubmit, useSchemaForm} from '@shared/forms/useSchemaForm';

import {recordBankUse} from '../../data/bank-usage.store';
import {
  type AepsFormValues,
  createAepsFormSchema,
} from '../../domain/aeps-form';
import {useFingerprintProof} from './useFingerprintProof';

const EMPTY_FORM = {
  aadhaar: '',
  bank_id: '',
  amount_paise: '',
  customer_mobile: '',
};

/** The AEPS flow up to checkout: form, consent, the customer's OTP if declared, and the scan. */
export function useAepsForm(service: AepsService, steps: PartnerSteps) {
  const schema = createAepsFormSchema(service, steps);
  const form = useSchemaForm(schema, EMPTY_FORM);
  const proof = useFingerprintProof();
  const [hasConsent, setHasConsent] = useState(false);
  const [otpRequest, setOtpRequest] = useState<{
    values: AepsFormValues;
    reference: string;
  } | null>(null);
  const [intent, setIntent] = useState<CheckoutIntent | null>(null);

  const scanAndCheckOut = async (values: AepsFormValues, otp?: string) => {
    const fingerprint = await proof.captureProof(otp);
    if (!fingerprint) return;
    const {amount_paise, ...customer} = values;
    const request = {
      ...customer,
      ...fingerprint,
      consent: true,
      otp_reference: otpRequest?.reference,
    } as const;
    // Consent and the OTP each cover one submitted scan.
    setHasConsent(false);
    setOtpRequest(null);
    setIntent({
      service,
      amountPaise: amount_paise,
      customerNumber: values.aadhaar,
      send: ({client_ref}) =>
        callFunction(
          'aepsTxn',
          service === 'aeps_cw'
            ? {...request, client_ref, service, amount_paise}
            : {...request, client_ref, service},
        ),
      onResult: () => recordBankUse(values.bank_id),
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

  const submission = useFormSubmit(form, values =>
    requiresAepsOtp(steps, values.amount_paise)
      ? requestOtp(values)
      : scanAndCheckOut(values),
  );
  const validValues = schema.safeParse(form.watch()).data;

  return {
    ...submission,
    form,
    proof,
    hasConsent,
    setHasConsent,
    amountPaise: validValues?.amount_paise,
    canScan: validValues !== undefined && hasConsent && !proof.locationProblem,
    otpPrompt: otpRequest && {
      onScan: (otp: string) => scanAndCheckOut(otpRequest.values, otp),
      onClose: () => setOtpRequest(null),
    },
    intent,
    closeCheckout() {
      setIntent(null);
      // The agent's verification ends at IST midnight, possibly while this screen is open.
      if (steps.agent_daily_fingerprint) void refreshCallQuery('getAepsSetup');
    },
  };
}
