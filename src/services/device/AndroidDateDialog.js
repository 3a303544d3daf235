import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

/** Opens the system dialog once. The library's component would reset it on every render. */
export default function AndroidDateDialog({
  initialDate,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}) {
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: initialDate,
      minimumDate,
      maximumDate,
      onValueChange: (_event, date) => onConfirm(date),
      onDismiss: onCancel,
      onError: onCancel,
    });
  });

  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss('date');
    };
  }, []);

  return null;
}
