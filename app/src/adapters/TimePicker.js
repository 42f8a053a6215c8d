import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { Dialog } from '../components/Dialog';

// A fixed zone keeps the wall-clock time intact: after travel, Hermes' Date retains the old zone
// while the native picker uses the new one.
const PICKER_OPTIONS = { mode: 'time', timeZoneName: 'GMT' };

function convertTimeToDate(time) {
  return new Date(`2000-01-01T${time}:00Z`);
}

function convertDateToTime(date) {
  return date.toISOString().slice(11, 16);
}

/** Uses the imperative API, because the library's component resets the dialog on each render. */
function AndroidTimePicker({ value, onConfirm, onCancel }) {
  const handleValueChange = useEffectEvent((date) => onConfirm(convertDateToTime(date)));
  const handleDismiss = useEffectEvent(() => onCancel());

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...PICKER_OPTIONS,
      value: convertTimeToDate(value),
      onValueChange: (event, date) => handleValueChange(date),
      onDismiss: () => handleDismiss(),
      onError: () => handleDismiss(),
    });
    return () => {
      DateTimePickerAndroid.dismiss('time');
    };
  }, [value]);

  return null;
}

function IosTimePicker({ label, value, onConfirm, onCancel }) {
  const [selectedTime, setSelectedTime] = useState(value);

  return (
    <Dialog
      title={label}
      onClose={onCancel}
      actions={[
        { label: 'Save', onPress: () => onConfirm(selectedTime) },
        { label: 'Cancel', variant: 'secondary', onPress: onCancel },
      ]}
    >
      <DateTimePicker
        {...PICKER_OPTIONS}
        display="spinner"
        accessibilityLabel={label}
        value={convertTimeToDate(selectedTime)}
        onValueChange={(event, date) => setSelectedTime(convertDateToTime(date))}
        style={styles.picker}
      />
    </Dialog>
  );
}

/** Shows the platform's time picker while mounted. value and onConfirm's argument are HH:mm. */
export const TimePicker = Platform.OS === 'android' ? AndroidTimePicker : IosTimePicker;

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
