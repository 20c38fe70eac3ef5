import type {LucideIcon} from 'lucide-react-native';
import {type ReactNode, useState} from 'react';
import type {FieldValues, UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {Banner, Button, ListRow, Sheet, Text} from '@components/ui';
import type {ReceiptRow} from '@contract';
import {PinActionSheet} from '@shared/checkout/PinActionSheet';

type Step<Values> =
  {name: 'closed' | 'form' | 'done'} | {name: 'pin'; values: Values};

interface FormPinRowProps<Input extends FieldValues, Values> {
  icon: LucideIcon;
  title: string;
  /** What the action does. */
  message: string;
  form: UseFormReturn<Input, unknown, Values>;
  /** The form's fields. */
  children: ReactNode;
  canContinue?: boolean;
  /** What the PIN sheet reads back. */
  listRows(values: Values): ReceiptRow[];
  action(values: Values, pin: string): Promise<unknown>;
  /** Shown below the row after success. */
  successMessage?: string;
  onSuccess?(): void;
}

/** A row that opens `form`, and then confirms its values with the PIN. The form keeps its values after a refusal. */
export function FormPinRow<Input extends FieldValues, Values>({
  icon,
  title,
  message,
  form,
  children,
  canContinue = true,
  listRows,
  action,
  successMessage,
  onSuccess,
}: FormPinRowProps<Input, Values>) {
  const {t} = useTranslation();
  const [step, setStep] = useState<Step<Values>>({name: 'closed'});
  const closeSheet = () => setStep({name: 'closed'});
  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        onPress={() => setStep({name: 'form'})}
      />
      {step.name === 'done' && successMessage ? (
        <Banner tone="success" message={successMessage} />
      ) : null}
      {step.name === 'form' && (
        <Sheet title={title} size="full" onClose={closeSheet}>
          <Text variant="small" tone="neutral">
            {message}
          </Text>
          {children}
          <Button
            title={t('common.continue')}
            disabled={!canContinue}
            onPress={form.handleSubmit(values =>
              setStep({name: 'pin', values}),
            )}
          />
        </Sheet>
      )}
      {step.name === 'pin' && (
        <PinActionSheet
          title={title}
          rows={listRows(step.values)}
          action={pin => action(step.values, pin)}
          onSuccess={() => {
            form.reset();
            setStep({name: 'done'});
            onSuccess?.();
          }}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
