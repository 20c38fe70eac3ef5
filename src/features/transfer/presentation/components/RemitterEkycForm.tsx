import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {callFunction} from '@api/call';
import {refreshCallQuery} from '@api/useCall';
import {Checkbox, TextField} from '@components/form';
import {Banner} from '@components/ui';
import {
  aadhaarSchema,
  type PartnerSteps,
  personalDetailsSchema,
  type RemitterSummary,
} from '@contract';
import {useProfile} from '@providers/profile.context';
import {DiscardGuard} from '@shared/forms/DiscardGuard';
import {PartnerOtpSheet} from '@shared/forms/PartnerOtpSheet';
import {
  getEmptyPersonalDetails,
  PersonalDetailsFields,
} from '@shared/forms/PersonalDetailsFields';
import {useFormSubmit, useSchemaForm} from '@shared/forms/useSchemaForm';
import {ScanFooter} from '@shared/scanner/ScanFooter';
import {useFingerprintProof} from '@shared/scanner/useFingerprintProof';

const formSchema = personalDetailsSchema.extend({aadhaar: aadhaarSchema});

/** Also runs after an error, because a call whose reply was lost may have succeeded. */
const reloadRemitter = () => refreshCallQuery('lookUpRemitter');

/** Shown in place of the remitter's accounts until the partner has their eKYC. */
export function RemitterEkycForm({
  remitter,
  steps,
}: {
  remitter: RemitterSummary;
  steps: PartnerSteps;
}) {
  const {t} = useTranslation();
  const proof = useFingerprintProof(steps.scanner_options?.ekyc);
  const [hasConsent, setHasConsent] = useState(false);
  const [otpReference, setOtpReference] = useState<string | null>(null);
  const form = useSchemaForm(formSchema, {
    ...getEmptyPersonalDetails(useProfile().state),
    aadhaar: '',
  });
  const submission = useFormSubmit(form, async ({aadhaar, ...details}) => {
    const fingerprint = await proof.captureProof();
    if (!fingerprint) return;
    const {otp_reference} = await callFunction('startRemitterEkyc', {
      ...fingerprint,
      remitter_id: remitter.id,
      aadhaar,
      details,
      consent: true,
    }).finally(reloadRemitter);
    setOtpReference(otp_reference);
  });

  return (
    <>
      <Banner
        tone="primary"
        title={t('partnerSteps.senderEkyc.title', {name: remitter.name})}
        message={t('partnerSteps.senderEkyc.intro')}
      />
      <TextField
        form={form}
        name="aadhaar"
        kind="aadhaar"
        label={t('partnerSteps.senderEkyc.aadhaar')}
        nextName="birth_date"
        onChangeText={() => setHasConsent(false)}
      />
      <PersonalDetailsFields form={form} />
      <ScanFooter
        title={t('aeps.fingerprint.scan')}
        proof={proof}
        submission={submission}
        missingInputText={hasConsent ? null : t('partnerSteps.consentMissing')}>
        <Checkbox
          label={t('partnerSteps.senderEkyc.consent')}
          isChecked={hasConsent}
          onChange={setHasConsent}
        />
      </ScanFooter>
      {otpReference && (
        <PartnerOtpSheet
          title={t('transfer.otpTitle')}
          hint={t('partnerSteps.senderEkyc.otpHint')}
          onSubmit={otp =>
            callFunction('confirmRemitterEkyc', {
              remitter_id: remitter.id,
              otp,
              otp_reference: otpReference,
            }).finally(reloadRemitter)
          }
          onClose={() => setOtpReference(null)}
        />
      )}
      <DiscardGuard hasUnsavedText={form.formState.isDirty} />
    </>
  );
}
