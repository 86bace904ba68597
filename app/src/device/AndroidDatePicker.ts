import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import type { DatePicker } from '../services/nativeViews';

/** The library's own component would reset the open dialog each time that the form redraws. */
export const AndroidDatePicker: DatePicker = ({ mode, value, onPick, onCancel }) => {
  const pick = useEffectEvent(onPick);
  const cancel = useEffectEvent(onCancel);
  const time = value.getTime();

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode,
      value: new Date(time),
      is24Hour: true,
      onValueChange: (_event, picked) => pick(picked),
      onDismiss: () => cancel(),
      onError: () => cancel(),
    });
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode, time]);

  return null;
};
