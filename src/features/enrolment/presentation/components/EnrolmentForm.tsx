import {useTranslation} from 'react-i18next';

import {callFunction} from '@api/call';
import {refreshCallQuery} from '@api/useCall';
import {Banner} from '@components/ui';
import {personalDetailsSchema} from '@contract';
import {useProfile} from '@providers/profile.context';
import {DiscardGuard} from '@shared/forms/DiscardGuard';
import {FormScreen} from '@shared/forms/FormScreen';
import {
  getEmptyPersonalDetails,
  PersonalDetailsFields,
} from '@shared/forms/PersonalDetailsFields';
import {useFormSubmit, useSchemaForm} from '@shared/forms/useSchemaForm';

export function EnrolmentForm() {
  const {t} = useTranslation();
  const form = useSchemaForm(
    personalDetailsSchema,
    getEmptyPersonalDetails(useProfile().state),
  );
  const submission = useFormSubmit(form, async details => {
    await callFunction('enrolAgent', details);
    await refreshCallQuery('getCapabilities');
  });

  return (
    <FormScreen
      requiresNetwork
      title={t('partnerSteps.enrolment.title')}
      submission={submission}
      submitTitle={t('partnerSteps.enrolment.submit')}>
      <Banner tone="primary" message={t('partnerSteps.enrolment.intro')} />
      <PersonalDetailsFields form={form} />
      <DiscardGuard hasUnsavedText={form.formState.isDirty} />
    </FormScreen>
  );
}
