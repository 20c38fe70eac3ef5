import Check from 'lucide-react-native/icons/check';
import {View} from 'react-native';

import {Text, Touchable} from '@components/ui';
import {colors} from '@theme/tokens';
import {joinClasses} from '@utils/joinClasses';

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onChange(isChecked: boolean): void;
}

export function Checkbox({label, isChecked, onChange}: CheckboxProps) {
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      className="min-h-12 flex-row items-center gap-3">
      <View
        className={joinClasses(
          'h-6 w-6 items-center justify-center rounded-md border-2',
          isChecked ? 'border-primary bg-primary' : 'border-muted bg-surface',
        )}>
        {isChecked && (
          <Check size={16} strokeWidth={3} color={colors.surface} />
        )}
      </View>
      <Text variant="small" tone="neutral" className="flex-1">
        {label}
      </Text>
    </Touchable>
  );
}
