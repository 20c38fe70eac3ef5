import {useTranslation} from 'react-i18next';
import {z} from 'zod';

import {Button, Sheet} from '@components/ui';
import {utrSchema} from '@contract';
import {useSchemaForm} from '@shared/forms/useSchemaForm';
import {UtrField} from '@shared/requests/UtrField';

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
  return (
    <Sheet title={t('approvals.topups.utrTitle')} size="full" onClose={onClose}>
      <UtrField
        form={form}
        name="utr"
        label={t('approvals.topups.utr')}
        hint={t('approvals.topups.utrHint')}
      />
      <Button
        title={t('common.continue')}
        onPress={form.handleSubmit(({utr}) => onConfirm(utr))}
      />
    </Sheet>
  );
}
