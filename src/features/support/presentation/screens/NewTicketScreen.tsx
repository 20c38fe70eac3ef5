import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';

import {useCall} from '@api/useCall';
import {ChipGroup} from '@components/filters';
import {Field, TextField} from '@components/form';
import {
  maskSensitiveNumbers,
  TICKET_CATEGORIES,
  ticketDetailsSchema,
} from '@contract';
import {DiscardGuard} from '@shared/forms/DiscardGuard';
import {FormScreen} from '@shared/forms/FormScreen';
import {PhotoField} from '@shared/forms/PhotoField';
import {useFormSubmit, useSchemaForm} from '@shared/forms/useSchemaForm';
import type {RouteProps} from '@shared/routes';
import {useResumedFields, useSavedForm} from '@shared/saved-forms/useSavedForm';

import {sendDraft} from '../../data/send-draft';
import {LinkedTransaction} from '../components/LinkedTransaction';

const ticketFormSchema = ticketDetailsSchema.extend({photo: z.string()});

export function NewTicketScreen({navigation, route}: RouteProps<'NewTicket'>) {
  const {t} = useTranslation();
  const transactionId = route.params?.transactionId;
  const createTicket = useCall('createTicket');
  const resumedFields = useResumedFields();
  const form = useSchemaForm(ticketFormSchema, {
    subject: transactionId ? t('support.transactionSubject') : '',
    category: transactionId ? 'transaction' : 'other',
    body: '',
    photo: '',
    ...resumedFields,
  });
  const {subject, category, body, photo} = form.watch();
  const hasDraft = form.formState.isDirty || resumedFields !== undefined;
  const savedText = {
    category,
    subject: maskSensitiveNumbers(subject),
    body: maskSensitiveNumbers(body),
  };
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  useSavedForm(
    'ticket',
    hasDraft || isPickerOpen ? {text: savedText, photos: {photo}} : null,
  );

  const submission = useFormSubmit(form, async draft => {
    const {id} = await sendDraft(draft, refs =>
      createTicket.mutateAsync({
        ...refs,
        subject: draft.subject,
        category: draft.category,
        body: draft.body,
        transaction_id: transactionId,
      }),
    );
    navigation.replace('Ticket', {ticketId: id});
  });

  return (
    <FormScreen
      title={t('support.newTicket')}
      submission={submission}
      submitTitle={t('support.sendTicket')}>
      {transactionId ? (
        <LinkedTransaction transactionId={transactionId} />
      ) : (
        <Field label={t('support.category')}>
          <ChipGroup
            layout="wrap"
            label={t('support.category')}
            options={TICKET_CATEGORIES.map(value => ({
              value,
              label: t(`support.categories.${value}`),
            }))}
            value={category}
            onChange={category => form.setValue('category', category)}
          />
        </Field>
      )}
      <TextField
        form={form}
        name="subject"
        nextName="body"
        label={t('support.subject')}
      />
      <TextField
        form={form}
        name="body"
        kind="multiline"
        label={t('support.message')}
        hint={t('support.messageHint')}
      />
      <PhotoField
        label={t('support.optionalPhoto')}
        value={photo}
        onChange={base64 => form.setValue('photo', base64, {shouldDirty: true})}
        onPickerToggle={setIsPickerOpen}
      />
      <DiscardGuard hasUnsavedText={hasDraft} />
    </FormScreen>
  );
}
