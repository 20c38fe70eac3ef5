import {useMutation} from '@tanstack/react-query';

import {type ButtonProps, Sheet} from '@components/ui';
import type {ReceiptRow} from '@contract';

import {PinConfirmation} from './PinConfirmation';

export interface PinActionSheetProps {
  title: string;
  rows: ReceiptRow[];
  /** The default is `title`. */
  confirmTitle?: string;
  confirmVariant?: ButtonProps['variant'];
  action(pin: string): Promise<unknown>;
  /** Runs even if a listener saw the change first and unmounted the sheet. */
  onSuccess?(): void;
  /** Runs on dismissal, and also on success. */
  onClose(): void;
}

/** Confirms any action other than a service transaction with the PIN, and shows its progress and error. */
export function PinActionSheet({
  title,
  confirmTitle = title,
  action,
  onSuccess,
  onClose,
  ...props
}: PinActionSheetProps) {
  const {mutate, error, isPending} = useMutation({
    mutationFn: (pin: string) => action(pin),
    onSuccess() {
      onClose();
      onSuccess?.();
    },
  });
  return (
    <Sheet title={title} onClose={onClose} isDismissible={!isPending}>
      <PinConfirmation
        {...props}
        confirmTitle={confirmTitle}
        error={error}
        isPending={isPending}
        onConfirm={mutate}
      />
    </Sheet>
  );
}
