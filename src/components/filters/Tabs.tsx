import {View} from 'react-native';

import {Text, Touchable, useTextLayout} from '@components/ui';
import {joinClasses} from '@utils/joinClasses';

import type {ChoiceProps} from './ChipGroup';

/** More tabs than this wrap to a second row if their labels do not fit. */
const MAX_SINGLE_ROW_COUNT = 3;

/** Switches between two to four views of one screen. */
export function Tabs<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>) {
  const {isCramped} = useTextLayout();
  const canWrap = isCramped || options.length > MAX_SINGLE_ROW_COUNT;
  return (
    <View
      role="tablist"
      aria-label={label}
      className={joinClasses(
        'flex-row rounded-xl bg-border p-0.5',
        canWrap && 'flex-wrap',
      )}>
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
