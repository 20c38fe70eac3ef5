import {useTranslation} from 'react-i18next';
import {z} from 'zod';

import {ChipGroup} from '@components/filters';
import {TextField} from '@components/form';
import {Button, type ButtonProps, Sheet, Text} from '@components/ui';
import {reasonSchema} from '@contract';
import {ErrorBanner} from '@shared/errors/ErrorBanner';
import {useFormSubmit, useSchemaForm} from '@shared/forms/useSchemaForm';

const reasonFormSchema = z.object({reason: reasonSchema});

interface ReasonSheetProps {
  title: string;
  /** What the action does, and who sees the reason. */
  message?: string;
  /** Common reasons, offered as chips. */
  presets?: readonly string[];
  confirmTitle: string;
  confirmVariant?: ButtonProps['variant'];
  /** A rejection is shown in the sheet. On success, the caller unmounts the sheet. */
  onConfirm(reason: string): unknown;
  onClose(): void;
}

/** Asks for the reason that is recorded with a privileged action. */
export function ReasonSheet({
  title,
  message,
  presets,
  confirmTitle,
  confirmVariant = 'danger',
  onConfirm,
  onClose,
}: ReasonSheetProps) {
  const {t} = useTranslation();
  const form = useSchemaForm(reasonFormSchema, {reason: ''});
  const {submit, error, isSubmitting} = useFormSubmit(form, ({reason}) =>
    onConfirm(reason),
  );
  return (
    <Sheet
      title={title}
      size="full"
      isDismissible={!isSubmitting}
      onClose={onClose}>
      {message ? (
        <Text variant="small" tone="neutral">
          {message}
        </Text>
      ) : null}
      <TextField form={form} name="reason" label={t('common.reason')} />
      {presets && (
        <ChipGroup
          layout="wrap"
          label={t('common.presets')}
          options={presets.map(preset => ({value: preset, label: preset}))}
          value={form.watch('reason')}
          onChange={preset =>
            form.setValue('reason', preset, {shouldValidate: true})
          }
        />
      )}
      <ErrorBanner error={error} />
      <Button
        title={confirmTitle}
        variant={confirmVariant}
        loading={isSubmitting}
        onPress={submit}
      />
    </Sheet>
  );
}
