import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { useState } from 'react';
import { Keyboard, Platform, Pressable, StyleSheet } from 'react-native';
import DatePickerDialog from './DatePickerDialog';

const VALUE_FORMATS = { date: 'YYYY-MM-DD', time: 'HH:mm' };

// Values have no time zone. They become local dates away from any daylight saving change.
const parseValue = (mode, value) => {
  if (!value) {
    return new Date();
  }
  return dayjs(
    mode === 'date' ? `${value}T12:00` : `2001-01-15T${value}`,
  ).toDate();
};

/** Opens the system's date or time picker when `children`, the drawn control, is pressed. */
const DatePicker = ({ mode = 'date', value, label, onChange, children }) => {
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  const selectDate = date => onChange(dayjs(date).format(VALUE_FORMATS[mode]));

  const openPicker = () => {
    Keyboard.dismiss();
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open({
        mode,
        value: parseValue(mode, value),
        onValueChange: (event, date) => selectDate(date),
      });
    } else {
      setIsDialogOpen(true);
    }
  };

  return (
    <>
      <Pressable
        role="button"
        aria-label={label}
        aria-valuetext={value ?? undefined}
        style={({ pressed }) => pressed && styles.pressed}
        onPress={openPicker}
      >
        {children}
      </Pressable>
      {isDialogOpen && (
        <DatePickerDialog
          mode={mode}
          title={label}
          initialDate={parseValue(mode, value)}
          onSelect={selectDate}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({ pressed: { opacity: 0.7 } });

export default DatePicker;
