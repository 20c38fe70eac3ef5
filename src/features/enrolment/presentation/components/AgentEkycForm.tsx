import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Checkbox, SelectField, TextField} from '@components/form';
import {Banner} from '@components/ui';
import type {CallResult} from '@contract';
import {PartnerOtpSheet} from '@shared/forms/PartnerOtpSheet';
import {AppScreen} from '@shared/layout/AppScreen';
import {ScanFooter} from '@shared/scanner/ScanFooter';

import {useAgentEkyc} from '../hooks/useAgentEkyc';

export function AgentEkycForm({setup}: {setup: CallResult<'getAepsSetup'>}) {
  const {t} = useTranslation();
  const [hasConsent, setHasConsent] = useState(false);
  const {form, proof, submission, isOtpVerified, discardOtp, otpPrompt} =
    useAgentEkyc(setup.steps.scanner_options?.ekyc);

  const footer = (
    <ScanFooter
      title={t(isOtpVerified ? 'aeps.agentScan' : 'transfer.sendOtp')}
      proof={proof}
      submission={submission}
      missingInputText={hasConsent ? null : t('partnerSteps.consentMissing')}>
      <Checkbox
        label={t('partnerSteps.agentEkyc.consent')}
        isChecked={hasConsent}
        onChange={setHasConsent}
      />
    </ScanFooter>
  );

  return (
    <>
      <AppScreen
        requiresNetwork
        title={t('partnerSteps.agentEkyc.title')}
        footer={footer}>
        {isOtpVerified ? (
          <Banner
            tone="success"
            message={t('partnerSteps.agentEkyc.otpAccepted')}
            actions={[
              {title: t('partnerSteps.agentEkyc.restart'), onPress: discardOtp},
            ]}
          />
        ) : (
          <Banner tone="primary" message={t('partnerSteps.agentEkyc.intro')} />
        )}
        <TextField
          form={form}
          name="aadhaar"
          kind="aadhaar"
          label={t('partnerSteps.agentEkyc.aadhaar')}
          onChangeText={discardOtp}
        />
        <SelectField
          form={form}
          name="bank_id"
          label={t('partnerSteps.agentEkyc.bank')}
          options={setup.banks.map(({id, name}) => ({value: id, label: name}))}
        />
      </AppScreen>
      {otpPrompt && (
        <PartnerOtpSheet
          title={t('partnerSteps.agentEkyc.otpTitle')}
          hint={t('partnerSteps.agentEkyc.otpHint')}
          {...otpPrompt}
        />
      )}
    </>
  );
}
