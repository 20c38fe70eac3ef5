import {useTranslation} from 'react-i18next';

import {useCall} from '@api/useCall';
import {Button, Text} from '@components/ui';
import {agentDetailsSchema} from '@contract';
import {ErrorBanner} from '@shared/errors/ErrorBanner';
import {
  AgentDetailsFields,
  EMPTY_AGENT_DETAILS,
} from '@shared/forms/AgentDetailsFields';
import {DiscardGuard} from '@shared/forms/DiscardGuard';
import {useFormSubmit, useSchemaForm} from '@shared/forms/useSchemaForm';
import {AppScreen} from '@shared/layout/AppScreen';
import type {RouteProps} from '@shared/routes';

export function AddRetailerScreen({navigation}: RouteProps<'AddRetailer'>) {
  const {t} = useTranslation();
  const addRetailer = useCall('addRetailer');
  const form = useSchemaForm(agentDetailsSchema, EMPTY_AGENT_DETAILS);
  const {submit, error, isSubmitting} = useFormSubmit(form, async details => {
    const {id} = await addRetailer.mutateAsync(details);
    navigation.replace('Retailer', {userId: id, isJustAdded: true});
  });
  return (
    <AppScreen
      title={t('downline.add')}
      footer={
        <>
          <ErrorBanner error={error} />
          <Button
            title={t('downline.addConfirm')}
            loading={isSubmitting}
            onPress={submit}
          />
        </>
      }>
      <Text variant="small">{t('downline.addHint')}</Text>
      <AgentDetailsFields form={form} />
      <DiscardGuard hasUnsavedText={form.formState.isDirty} />
    </AppScreen>
  );
}
