import {useMutation} from '@tanstack/react-query';
import type {ComponentProps} from 'react';

import {refreshPagedLists} from '@api/usePagedList';
import {PinSheet} from '@shared/checkout/PinConfirmation';

type PinActionSheetProps = Omit<
  ComponentProps<typeof PinSheet>,
  'error' | 'isPending' | 'onConfirm'
> & {
  action(pin: string): Promise<unknown>;
};

/** A `PinSheet` that runs `action` and shows its progress and error. */
export function PinActionSheet({action, ...props}: PinActionSheetProps) {
  const {mutate, error, isPending} = useMutation({
    mutationFn: (pin: string) => action(pin),
    onSettled: refreshPagedLists,
  });
  return (
    <PinSheet
      {...props}
      error={error}
      isPending={isPending}
      onConfirm={mutate}
    />
  );
}
