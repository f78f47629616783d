import { View } from 'react-native';

/** Lays a transparent date or time input over `children`, the drawn control. */
const DatePicker = ({ mode = 'date', value, label, onChange, children }) => (
  <View>
    <View aria-hidden>{children}</View>
    <input
      className="picker-input"
      type={mode}
      aria-label={label}
      max={mode === 'date' ? '9999-12-31' : undefined}
      value={value ?? ''}
      onClick={event => event.target.showPicker?.()}
      onChange={event => onChange(event.target.value || null)}
    />
  </View>
);

export default DatePicker;
