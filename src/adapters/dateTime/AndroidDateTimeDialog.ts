import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {useEffect, useEffectEvent, useState} from 'react';
import type {DateTimeDialogProps} from '../../shared/services';

/**
 * Opens the system dialog once. The library's own component reopens it, and so
 * resets the selection, whenever a parent passes a new callback or date.
 */
export function AndroidDateTimeDialog({
  mode,
  initialValue,
  minimumDate,
  maximumDate,
  onConfirm,
  onDismiss,
}: DateTimeDialogProps): null {
  const [initialOptions] = useState({
    mode,
    value: initialValue,
    minimumDate,
    maximumDate,
  });
  const handleConfirm = useEffectEvent(onConfirm);
  const handleDismiss = useEffectEvent(onDismiss);

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...initialOptions,
      onValueChange: (_event, value) => handleConfirm(value),
      onDismiss: () => handleDismiss(),
      onError: () => handleDismiss(),
    });
    return () => {
      DateTimePickerAndroid.dismiss(initialOptions.mode);
    };
  }, [initialOptions]);

  return null;
}
