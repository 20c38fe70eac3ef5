import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';

import {callFunction} from '@api/call';
import {Sheet} from '@components/ui';
import {type UtrRejection, utrSchema} from '@contract';
import {SubmitFooter} from '@shared/forms/FormScreen';
import {useFormSubmit, useSchemaForm} from '@shared/forms/useSchemaForm';
import {UtrField} from '@shared/requests/UtrField';

import {UtrRejectionBanner} from './UtrRejectionBanner';

const utrFormSchema = z.object({utr: utrSchema});

interface StatementUtrSheetProps {
  onConfirm(utr: string): void;
  onClose(): void;
}

/** Asks for the UTR of a QR payment, so that the same payment cannot also be claimed as a deposit. */
export function StatementUtrSheet({
  onConfirm,
  onClose,
}: StatementUtrSheetProps) {
  const {t} = useTranslation();
  const form = useSchemaForm(utrFormSchema, {utr: ''});
  const typedUtr = utrSchema.safeParse(form.watch('utr')).data;
  const [warning, setWarning] = useState<{
    utr: string;
    rejection: UtrRejection;
  }>();

  // A UTR that was rejected before is confirmed by a second tap, after its warning.
  const submission = useFormSubmit(form, async ({utr}) => {
    if (warning?.utr === utr) return onConfirm(utr);
    const {rejection} = await callFunction('getUtrRejection', {utr});
    if (rejection) setWarning({utr, rejection});
    else onConfirm(utr);
  });

  return (
    <Sheet
      isDismissible={!submission.isSubmitting}
      title={t('approvals.topups.utrTitle')}
      size="full"
      onClose={onClose}>
      <UtrField
        form={form}
        name="utr"
        label={t('approvals.topups.utr')}
        hint={t('approvals.topups.utrHint')}
      />
      {warning && warning.utr === typedUtr && (
        <UtrRejectionBanner rejection={warning.rejection} />
      )}
      <SubmitFooter
        submission={submission}
        submitTitle={t('common.continue')}
      />
    </Sheet>
  );
}
