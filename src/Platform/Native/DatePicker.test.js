import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { renderWithProviders } from '../../../dev/testing/renderWithProviders';
import { reportModalDismissal } from '../../../dev/testing/reportModalDismissal';
import DatePicker from './DatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn() },
}));

const openPicker = async (osName, props) => {
  jest.replaceProperty(Platform, 'OS', osName);
  const onChange = jest.fn();
  await renderWithProviders(
    <DatePicker label="Visit" onChange={onChange} {...props} />,
  );
  fireEvent.press(screen.getByRole('button', { name: 'Visit' }));
  return onChange;
};

test.each([
  ['date', '2026-03-29', new Date(2026, 2, 29, 12)],
  ['time', '02:30', new Date(2001, 0, 15, 2, 30)],
])(
  'the %s %s passes through the picker as local time',
  async (mode, value, expected) => {
    const onChange = await openPicker('android', { mode, value });
    const [options] = DateTimePickerAndroid.open.mock.lastCall;

    options.onValueChange({}, options.value);

    expect(options.value).toEqual(expected);
    expect(onChange).toHaveBeenCalledWith(value);
  },
);

test('on iOS, the value is reported only after the dialog is dismissed', async () => {
  const onChange = await openPicker('ios', { value: '2026-12-31' });

  fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  expect(onChange).not.toHaveBeenCalled();
  await reportModalDismissal();

  expect(onChange).toHaveBeenCalledWith('2026-12-31');
});
