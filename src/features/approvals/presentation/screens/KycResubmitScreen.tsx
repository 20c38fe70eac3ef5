import {useTranslation} from 'react-i18next';

import {useCall} from '@api/useCall';
import {Banner} from '@components/ui';
import {agentDetailsSchema} from '@contract';
import {useProfile} from '@providers/profile.context';
import {AgentDetailsFields} from '@shared/forms/AgentDetailsFields';
import {DiscardGuard} from '@shared/forms/DiscardGuard';
import {FormScreen} from '@shared/forms/FormScreen';
import {useFormSubmit, useSchemaForm} from '@shared/forms/useSchemaForm';
import type {RouteProps} from '@shared/routes';

export function KycResubmitScreen({navigation}: RouteProps<'KycResubmit'>) {
  const {t} = useTranslation();
  const {name, shop_name, mobile, email, pan, state, kyc_reason} = useProfile();
  const resubmitKyc = useCall('resubmitKyc');
  const form = useSchemaForm(agentDetailsSchema, {
    name,
    shop_name,
    mobile,
    email,
    pan,
    state,
  });
  const submission = useFormSubmit(form, async details => {
    await resubmitKyc.mutateAsync(details);
    navigation.popToTop();
  });
  return (
    <FormScreen
      title={t('approvals.resubmitTitle')}
      submission={submission}
      submitTitle={t('approvals.resubmit')}>
      {kyc_reason ? (
        <Banner
          tone="danger"
          title={t('dashboard.kycRejectedTitle')}
          message={kyc_reason}
        />
      ) : null}
      <AgentDetailsFields form={form} hasMobile={false} />
      <DiscardGuard hasUnsavedText={form.formState.isDirty} />
    </FormScreen>
  );
}
