import {useTranslation} from 'react-i18next';
import {z} from 'zod';

import {TextField} from '@components/form';
import {Button, Sheet} from '@components/ui';
import {rupeesOrZeroSchema} from '@contract';
import {useSchemaForm} from '@shared/forms/useSchemaForm';

interface ControlTotalSheetProps {
  totalPaise: number;
  onConfirm(): void;
  onClose(): void;
}

/** Asks for the total from the admin's own records, which detects a row that the file lost or mistyped. */
export function ControlTotalSheet({
  totalPaise,
  onConfirm,
  onClose,
}: ControlTotalSheetProps) {
  const {t} = useTranslation();
  const schema = z.object({
    total: rupeesOrZeroSchema.refine(paise => paise === totalPaise, {
      error: 'import_total_differs',
    }),
  });
  const form = useSchemaForm(schema, {total: ''});
  return (
    <Sheet
      title={t('adminImports.agents.totalTitle')}
      size="full"
      onClose={onClose}>
      <TextField
        form={form}
        name="total"
        kind="amount"
        label={t('adminImports.agents.totalLabel')}
        hint={t('adminImports.agents.totalHint')}
      />
      <Button
        title={t('common.continue')}
        onPress={form.handleSubmit(onConfirm)}
      />
    </Sheet>
  );
}
