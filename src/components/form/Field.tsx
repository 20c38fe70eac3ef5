import type {ReactNode} from 'react';
import {View} from 'react-native';

import {Text} from '@components/ui';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

/** A label over a control, with its error or else its hint below. */
export function Field({
  label,
  hint,
  error,
  children,
}: FieldProps & {children: ReactNode}) {
  return (
    <View className="gap-1.5">
      <Text variant="label">{label}</Text>
      {children}
      {error ? (
        <Text role="alert" aria-live="polite" variant="small" tone="danger">
          {error}
        </Text>
      ) : null}
      {hint && !error ? <Text variant="caption">{hint}</Text> : null}
    </View>
  );
}
