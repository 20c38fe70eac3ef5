import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Button, type ButtonProps} from './Button';
import {Sheet} from './Sheet';
import {Text} from './Text';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirm: ButtonProps;
  onClose(): void;
  /** Shown above the buttons, such as an error. */
  children?: ReactNode;
}

/** Asks before an action that is hard to undo. */
export function ConfirmSheet({
  title,
  message,
  confirm,
  onClose,
  children,
}: ConfirmSheetProps) {
  const {t} = useTranslation();
  return (
    <Sheet title={title} onClose={onClose} isDismissible={!confirm.loading}>
      <Text tone="neutral">{message}</Text>
      {children}
      <Button {...confirm} />
      <Button
        variant="secondary"
        title={t('common.cancel')}
        disabled={confirm.loading}
        onPress={onClose}
      />
    </Sheet>
  );
}
