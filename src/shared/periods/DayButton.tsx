import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Text, Touchable} from '@components/ui';
import {formatDay} from '@contract';
import {useDevices} from '@providers/devices.context';
import {useLanguage} from '@store/preferences.store';
import {colors} from '@theme/tokens';

interface DayButtonProps {
  label: string;
  day: string;
  maxDay: string;
  onChange(day: string): void;
}

/** Shows a day and opens the system's date picker. It fills its share of a row. */
export function DayButton({label, day, maxDay, onChange}: DayButtonProps) {
  const {t} = useTranslation();
  const {DayPicker} = useDevices().views;
  const [isOpen, setIsOpen] = useState(false);
  const date = formatDay(day, useLanguage());
  return (
    <View className="flex-1">
      <Touchable
        aria-label={`${label}: ${date}`}
        onPress={() => setIsOpen(true)}
        className="min-h-14 flex-row items-center rounded-xl border border-faint bg-surface py-1 pl-3 pr-2">
        <View className="flex-1">
          <Text variant="caption">{label}</Text>
          <Text variant="label" tone="ink">
            {date}
          </Text>
        </View>
        <ChevronDown size={18} color={colors.muted} />
      </Touchable>
      {isOpen && (
        <DayPicker
          title={label}
          confirmLabel={t('common.done')}
          cancelLabel={t('common.cancel')}
          day={day}
          maxDay={maxDay}
          onPick={pickedDay => {
            setIsOpen(false);
            onChange(pickedDay);
          }}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </View>
  );
}
