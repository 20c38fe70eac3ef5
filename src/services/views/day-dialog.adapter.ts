import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {useEffect, useEffectEvent} from 'react';

import {formatPickedDay, getPickerDates} from './picker-dates';
import type {DayPickerProps} from './views.types';

/** Android's date dialog. Uses the imperative API: the component resets its selection on re-render. */
export function AndroidDayDialog(props: DayPickerProps) {
  const {day, minDay, maxDay, confirmLabel, cancelLabel} = props;
  const handlePick = useEffectEvent((date: Date) =>
    props.onPick(formatPickedDay(date)),
  );
  const handleCancel = useEffectEvent(() => props.onCancel());

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...getPickerDates({day, minDay, maxDay}),
      mode: 'date',
      positiveButton: {label: confirmLabel},
      negativeButton: {label: cancelLabel},
      onValueChange: (_event, date) => handlePick(date),
      onDismiss: () => handleCancel(),
      onError: () => handleCancel(),
    });
    return () => {
      void DateTimePickerAndroid.dismiss('date');
    };
  }, [day, minDay, maxDay, confirmLabel, cancelLabel]);

  return null;
}
