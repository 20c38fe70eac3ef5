import {useTranslation} from 'react-i18next';

import {callFunction} from '@api/call';
import {refreshCallQuery} from '@api/useCall';
import {Banner, Text} from '@components/ui';
import type {AepsBank, AepsService, ScannerOptions} from '@contract';
import {useFormSubmit, useSchemaForm} from '@shared/forms/useSchemaForm';
import {ServiceScreen} from '@shared/layout/ServiceScreen';
import {ScanFooter} from '@shared/scanner/ScanFooter';
import {useFingerprintProof} from '@shared/scanner/useFingerprintProof';

import {accountFormSchema} from '../../domain/aeps-form';
import {AccountFields} from './AccountFields';

/** The agent's own daily fingerprint, shown only if the partner declares that step. */
export function AgentVerificationForm({
  banks,
  scannerOptions,
  service,
  hasCustomerDetails,
}: {
  banks: AepsBank[];
  scannerOptions: ScannerOptions | undefined;
  service: AepsService;
  hasCustomerDetails: boolean;
}) {
  const {t} = useTranslation();
  const proof = useFingerprintProof(scannerOptions);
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
