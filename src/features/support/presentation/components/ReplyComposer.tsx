import Paperclip from 'lucide-react-native/icons/paperclip';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, View} from 'react-native';
import {z} from 'zod';

import {useCall} from '@api/useCall';
import {Input} from '@components/form';
import {Banner, Button, IconButton} from '@components/ui';
import {maskSensitiveNumbers, replyBodySchema} from '@contract';
import {describeFieldError} from '@i18n/messages';
import {ErrorBanner} from '@shared/errors/ErrorBanner';
import {DiscardGuard} from '@shared/forms/DiscardGuard';
import {PhotoField} from '@shared/forms/PhotoField';
import {useFormSubmit, useSchemaForm} from '@shared/forms/useSchemaForm';
import {useResumedFields, useSavedForm} from '@shared/saved-forms/useSavedForm';

import {sendDraft} from '../../data/send-draft';

const replyFormSchema = z
  .object({body: replyBodySchema, photo: z.string()})
  .refine(({body, photo}) => body || photo, {
    path: ['body'],
    error: 'required',
  });
const EMPTY_REPLY = {body: '', photo: ''};

export function ReplyComposer({ticketId}: {ticketId: string}) {
  const {t} = useTranslation();
  const reply = useCall('replyToTicket');
  const [isAttaching, setIsAttaching] = useState(false);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const form = useSchemaForm(replyFormSchema, {
    ...EMPTY_REPLY,
    ...useResumedFields(),
  });
  const {body, photo} = form.watch();
  const bodyError = describeFieldError(form.formState.errors.body);
  const hasDraft = Boolean(body || photo);
  useSavedForm(
    'reply',
    hasDraft || isPickerOpen
      ? {text: {body: maskSensitiveNumbers(body)}, photos: {photo}}
      : null,
  );

  const {submit, error, isSubmitting} = useFormSubmit(form, async draft => {
    await sendDraft(draft, refs =>
      reply.mutateAsync({...refs, ticket_id: ticketId, body: draft.body}),
    );
    form.reset(EMPTY_REPLY);
    setIsAttaching(false);
  });

  const togglePhotoField = () => {
    Keyboard.dismiss();
    setIsAttaching(!isAttaching);
  };

  return (
    <>
      <ErrorBanner error={error} />
      {bodyError ? <Banner tone="danger" message={bodyError} /> : null}
      {isAttaching || photo ? (
        <PhotoField
          label={t('support.optionalPhoto')}
          value={photo}
          onChange={base64 => form.setValue('photo', base64)}
          onPickerToggle={setIsPickerOpen}
        />
      ) : null}
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <Input
            kind="message"
            label={t('support.reply')}
            placeholder={t('support.reply')}
            readOnly={isSubmitting}
            isInvalid={Boolean(bodyError)}
            value={body}
            onChangeText={text => {
              form.setValue('body', text);
              form.clearErrors('body');
            }}
          />
        </View>
        <IconButton
          icon={Paperclip}
          label={t('support.attachPhoto')}
          onPress={togglePhotoField}
        />
      </View>
      {hasDraft && (
        <Button
          title={t('support.sendReply')}
          loading={isSubmitting}
          onPress={submit}
        />
      )}
      <DiscardGuard hasUnsavedText={hasDraft} />
    </>
  );
}
