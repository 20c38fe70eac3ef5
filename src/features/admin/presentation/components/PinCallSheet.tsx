import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useCall} from '@api/useCall';
import type {ButtonProps} from '@components/ui';
import type {CallInput, CallName, ReceiptRow} from '@contract';
import {PinSheet} from '@shared/checkout/PinConfirmation';
import {ReasonSheet} from '@shared/users/ReasonSheet';

interface ConfirmationProps<Name extends CallName> {
  callName: Name;
  title: string;
  rows: ReceiptRow[];
  /** The default is `title`. */
  confirmTitle?: string;
  confirmVariant?: ButtonProps['variant'];
  onSuccess?(): void;
  /** Runs on dismissal, and also on success. */
  onClose(): void;
}

/** Asks for the PIN and runs a callable with it. A refusal is shown in the sheet. */
export function PinCallSheet<Name extends CallName>({
  callName,
  buildInput,
  onSuccess,
  ...sheetProps
}: ConfirmationProps<Name> & {buildInput(pin: string): CallInput<Name>}) {
  const call = useCall(callName, () => {
    sheetProps.onClose();
    onSuccess?.();
  });
  return (
    <PinSheet
      confirmTitle={sheetProps.title}
      {...sheetProps}
      error={call.error}
      isPending={call.isPending}
      onConfirm={pin => call.mutate(buildInput(pin))}
    />
  );
}

/** A `PinCallSheet` that first explains the action in `message` and asks for its reason. */
export function ReasonPinCallSheet<Name extends CallName>({
  message,
  buildInput,
  ...props
}: ConfirmationProps<Name> & {
  message: string;
  buildInput(confirmation: {pin: string; reason: string}): CallInput<Name>;
}) {
  const {t} = useTranslation();
  const [reason, setReason] = useState<string | null>(null);
  if (reason !== null)
    return (
      <PinCallSheet {...props} buildInput={pin => buildInput({pin, reason})} />
    );
  return (
    <ReasonSheet
      title={props.title}
      message={message}
      confirmTitle={t('common.continue')}
      confirmVariant="primary"
      onConfirm={setReason}
      onClose={props.onClose}
    />
  );
}
