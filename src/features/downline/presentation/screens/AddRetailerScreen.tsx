import {useTranslation} from 'react-i18next';

import {useCall} from '@api/useCall';
import {Text} from '@components/ui';
import {agentDetailsSchema} from '@contract';
import {
  AgentDetailsFields,
  EMPTY_AGENT_DETAILS,
} from '@shared/forms/AgentDetailsFields';
import {DiscardGuard} from '@shared/forms/DiscardGuard';
import {FormScreen} from '@shared/forms/FormScreen';
import {useFormSubmit, useSchemaForm} from '@shared/forms/useSchemaForm';
import type {RouteProps} from '@shared/routes';

export function AddRetailerScreen({navigation}: RouteProps<'AddRetailer'>) {
  const {t} = useTranslation();
  const addRetailer = useCall('addRetailer');
  const form = useSchemaForm(agentDetailsSchema, EMPTY_AGENT_DETAILS);
  const submission = useFormSubmit(form, async details => {
    const {id} = await addRetailer.mutateAsync(details);
    navigation.replace('Retailer', {userId: id, isJustAdded: true});
  });
  return (
    <FormScreen
      title={t('downline.add')}
      submission={submission}
      submitTitle={t('downline.addConfirm')}>
      <Text variant="small">{t('downline.addHint')}</Text>
      <AgentDetailsFields form={form} />
      <DiscardGuard hasUnsavedText={form.formState.isDirty} />
    </FormScreen>
  );
}
