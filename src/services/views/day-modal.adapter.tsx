import DateTimePicker from '@react-native-community/datetimepicker';
import {useState} from 'react';
import {Modal, Pressable, Text, View} from 'react-native';

import {colors} from '@theme/tokens';

import {formatPickedDay, getPickerDates} from './picker-dates';
import type {DayPickerProps} from './views.types';

function ModalButton({label, onPress}: {label: string; onPress: () => void}) {
  return (
    <Pressable
      role="button"
      className="min-h-12 flex-1 items-center justify-center active:opacity-60"
      onPress={onPress}>
      <Text className="text-[17px] text-primary">{label}</Text>
    </Pressable>
  );
}

/** The iOS calendar in a modal card; iOS has no date dialog. Uses the system font, like the calendar. */
export function IosDayModal(props: DayPickerProps) {
  const [day, setDay] = useState(props.day);
  return (
    <Modal transparent animationType="fade" onRequestClose={props.onCancel}>
      <View className="flex-1 items-center justify-center bg-ink/40">
        <View
          className="max-w-full rounded-3xl bg-surface p-3"
          onAccessibilityEscape={props.onCancel}>
          <Text role="heading" className="p-2 text-center text-[17px] text-ink">
            {props.title}
          </Text>
          <DateTimePicker
            {...getPickerDates({...props, day})}
            mode="date"
            display="inline"
            themeVariant="light"
            accentColor={colors.primary.DEFAULT}
            onValueChange={(_event, date) => setDay(formatPickedDay(date))}
          />
          <View className="flex-row">
            <ModalButton
              label={props.cancelLabel}
              onPress={() => props.onCancel()}
            />
            <ModalButton
              label={props.confirmLabel}
              onPress={() => props.onPick(day)}
            />
          </View>
        </View>
      </View>
    </Modal>
  );
}
