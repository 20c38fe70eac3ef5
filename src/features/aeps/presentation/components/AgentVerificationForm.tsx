import {useTranslation} from 'react-i18next';

import {callFunction} from '@api/call';
import {refreshCallQuery} from '@api/useCall';
import {Banner, Text} from '@components/ui';
import type {AepsBank, AepsService} from '@contract';
import {useFormSubmit, useSchemaForm} from '@shared/forms/useSchemaForm';
import {ServiceScreen} from '@shared/layout/ServiceScreen';

import {accountFormSchema} from '../../domain/aeps-form';
import {useFingerprintProof} from '../hooks/useFingerprintProof';
import {AccountFields} from './AccountFields';
import {ScanFooter} from './ScanFooter';

/** The agent's own daily fingerprint, shown only if the partner declares that step. */
export function AgentVerificationForm({
  banks,
  service,
  hasCustomerDetails,
}: {
  banks: AepsBank[];
  service: AepsService;
  hasCustomerDetails: boolean;
}) {
  const {t} = useTranslation();
  const proof = useFingerprintProof();
  const form = useSchemaForm(accountFormSchema, {aadhaar: '', bank_id: ''});
  const submission = useFormSubmit(form, async values => {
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
        <ScanFooter
          title={t('aeps.agentScan')}
          proof={proof}
          submission={submission}
        />
      }>
      <Banner
        tone="primary"
        title={t('aeps.agentTitle')}
        message={t('aeps.agentMessage')}
      />
      {hasCustomerDetails && (
        <Text variant="small">{t('aeps.customerKept')}</Text>
      )}
      <AccountFields form={form} banks={banks} />
    </ServiceScreen>
  );
}
