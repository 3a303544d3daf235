import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import DateSheet from '../../components/DateSheet';
import { COLORS } from '../../theme';

/** The iOS calendar is an inline view with no buttons, so it is shown in a sheet that has them. */
export default function IosDateDialog({
  title,
  initialDate,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}) {
  const [date, setDate] = useState(initialDate);

  return (
    <DateSheet title={title} onConfirm={() => onConfirm(date)} onCancel={onCancel}>
      <DateTimePicker
        mode="date"
        display="inline"
        themeVariant="light"
        accentColor={COLORS.primary}
        style={styles.calendar}
        value={date}
        minimumDate={minimumDate}
        maximumDate={maximumDate}
        onValueChange={(_event, nextDate) => setDate(nextDate)}
      />
    </DateSheet>
  );
}

const styles = StyleSheet.create({
  calendar: { alignSelf: 'center' },
});
