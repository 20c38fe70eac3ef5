import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {
  PinActionSheet,
  type PinActionSheetProps,
} from '@shared/checkout/PinActionSheet';

import {ReasonSheet} from './ReasonSheet';

interface ReasonPinSheetProps extends Omit<PinActionSheetProps, 'action'> {
  message: string;
  /** Common reasons, offered as chips. */
  presets?: readonly string[];
  action(confirmation: {pin: string; reason: string}): Promise<unknown>;
}

/** A `PinActionSheet` that first explains the action in `message` and asks for its reason. */
export function ReasonPinSheet({
  message,
  presets,
  action,
  ...props
}: ReasonPinSheetProps) {
  const {t} = useTranslation();
  const [reason, setReason] = useState<string | null>(null);
  if (reason !== null)
    return <PinActionSheet {...props} action={pin => action({pin, reason})} />;
  return (
    <ReasonSheet
      title={props.title}
      message={message}
      presets={presets}
      confirmTitle={t('common.continue')}
      confirmVariant="primary"
      onConfirm={setReason}
      onClose={props.onClose}
    />
  );
}
