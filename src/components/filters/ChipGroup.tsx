import {ScrollView, View} from 'react-native';

import type {Option} from '@components/form';
import {CompactFontScale, Text, Touchable} from '@components/ui';
import {joinClasses} from '@utils/joinClasses';

import {useSelectedChipScroll} from './useSelectedChipScroll';

export interface ChoiceProps<Value extends string> {
  /** The group's name for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: string | null;
  onChange(value: NoInfer<Value>): void;
}

/** A single choice as chips. `scroll` keeps one line that extends into the page gutter. */
export function ChipGroup<Value extends string>({
  label,
  options,
  value,
  onChange,
  layout = 'scroll',
}: ChoiceProps<Value> & {layout?: 'scroll' | 'wrap'}) {
  const {scrollViewProps, recordChipLayout} = useSelectedChipScroll(value);
  const chips = (
    <View
      role="radiogroup"
      aria-label={label}
      className={joinClasses(
        'flex-row gap-2',
        layout === 'wrap' ? 'flex-wrap' : 'px-5',
      )}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            onLayout={event => recordChipLayout(option.value, event)}
            className={joinClasses(
              'min-h-12 min-w-12 items-center justify-center rounded-full border px-4',
              isSelected
                ? 'border-primary bg-primary-tint'
                : 'border-border bg-surface',
            )}>
            <Text variant="label" tone={isSelected ? 'primary' : 'neutral'}>
              {option.label}
            </Text>
            {option.warning ? (
              <Text variant="caption" tone="pending">
                {option.warning}
              </Text>
            ) : null}
          </Touchable>
        );
      })}
    </View>
  );
  if (layout === 'wrap') return chips;
  return (
    <ScrollView
      {...scrollViewProps}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-5 shrink-0 grow-0">
      <CompactFontScale>{chips}</CompactFontScale>
    </ScrollView>
  );
}
