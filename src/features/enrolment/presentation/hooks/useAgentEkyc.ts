import {useState} from 'react';
import {z} from 'zod';

import {callFunction} from '@api/call';
import {refreshCallQuery} from '@api/useCall';
import {
  aadhaarSchema,
  type Coordinates,
  documentIdSchema,
  type ScannerOptions,
} from '@contract';
import {useFormSubmit, useSchemaForm} from '@shared/forms/useSchemaForm';
import {useFingerprintProof} from '@shared/scanner/useFingerprintProof';

const formSchema = z.object({
  aadhaar: aadhaarSchema,
  bank_id: documentIdSchema,
});

interface SentOtp {
  aadhaar: string;
  location: Coordinates;
  otp_reference: string;
}

/** The agent's eKYC: the form's first submission sends an OTP, and after that OTP it scans. */
export function useAgentEkyc(scannerOptions: ScannerOptions | undefined) {
  const form = useSchemaForm(formSchema, {aadhaar: '', bank_id: ''});
  const proof = useFingerprintProof(scannerOptions);
  const [sentOtp, setSentOtp] = useState<SentOtp | null>(null);
  const [ekycReference, setEkycReference] = useState<string | null>(null);

  const sendOtp = async (aadhaar: string) => {
    const location = await proof.getCoordinates();
    if (!location) return;
    const result = await callFunction('sendAgentEkycOtp', {aadhaar, location});
    setSentOtp({...result, aadhaar, location});
  };

  const submission = useFormSubmit(form, async values => {
    if (!ekycReference) return sendOtp(values.aadhaar);
    const fingerprint = await proof.captureProof();
    if (!fingerprint) return;
    await callFunction('completeAgentEkyc', {
      ...values,
      ...fingerprint,
      consent: true,
      ekyc_reference: ekycReference,
    }).finally(() => refreshCallQuery('getCapabilities'));
  });

  return {
    form,
    proof,
    submission,
    isOtpVerified: ekycReference !== null,
    discardOtp: () => setEkycReference(null),
    otpPrompt: sentOtp && {
      async onSubmit(otp: string) {
        const {ekyc_reference} = await callFunction('verifyAgentEkycOtp', {
          ...sentOtp,
          otp,
        });
        setEkycReference(ekyc_reference);
        setSentOtp(null);
      },
      onResend: () => sendOtp(sentOtp.aadhaar),
      onClose: () => setSentOtp(null),
    },
  };
}
