import {useTranslation} from 'react-i18next';

import {callFunction} from '@api/call';
import {refreshCallQuery} from '@api/useCall';
import {Banner, Button} from '@components/ui';
import type {AepsBank, AepsService} from '@contract';
import {SERVICE_ICONS} from '@shared/activity/appearance';
import {ErrorBanner} from '@shared/errors/ErrorBanner';
import {useFormSubmit, useSchemaForm} from '@shared/forms/useSchemaForm';
import {ServiceScreen} from '@shared/layout/ServiceScreen';

import {accountFormSchema} from '../../domain/aeps-form';
import {useFingerprintProof} from '../hooks/useFingerprintProof';
import {AccountFields} from './AccountFields';
import {ProofNotices} from './ProofNotices';

/** The agent's own daily fingerprint, shown only if the partner declares that step. */
export function AgentVerificationForm({
  banks,
  service,
}: {
  banks: AepsBank[];
  service: AepsService;
}) {
  const {t} = useTranslation();
  const proof = useFingerprintProof();
  const form = useSchemaForm(accountFormSchema, {aadhaar: '', bank_id: ''});
  const {submit, error, isSubmitting} = useFormSubmit(form, async values => {
    const fingerprint = await proof.captureProof();
    if (!fingerprint) return;
    await callFunction('verifyAgentFingerprint', {...values, ...fingerprint});
    await refreshCallQuery('getAepsSetup');
  });

  return (
    <ServiceScreen
      service={service}
      title={t('aeps.title')}
      footer={
        <>
          <ProofNotices proof={proof} />
          <ErrorBanner error={error} />
          <Button
            icon={SERVICE_ICONS.aeps_cw}
            title={t('aeps.agentScan')}
            disabled={proof.locationProblem !== null}
            loading={isSubmitting}
            onPress={submit}
          />
        </>
      }>
      <Banner
        tone="primary"
        title={t('aeps.agentTitle')}
        message={t('aeps.agentMessage')}
      />
      <AccountFields form={form} banks={banks} />
    </ServiceScreen>
  );
}
