import {View} from 'react-native';

import {Text, Touchable} from '@components/ui';
import {joinClasses} from '@utils/joinClasses';

import type {ChoiceProps} from './ChipGroup';

/** Switches between two to four views of one screen. */
export function Tabs<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>) {
  return (
    <View
      role="tablist"
      aria-label={label}
      className="flex-row rounded-xl bg-border p-0.5">
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            className={joinClasses(
              'min-h-12 flex-auto items-center justify-center rounded-[10px] px-1',
              isSelected && 'bg-surface',
            )}>
            <Text
              variant="label"
              tone={isSelected ? 'primary' : 'neutral'}
              className="text-center">
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
