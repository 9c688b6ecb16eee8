import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { setHourStyle, travelTo } from '@test/clock';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DateTimeField } from './DateTimeField';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

afterEach(() => jest.restoreAllMocks());

function openPicker(platform, field) {
  jest.replaceProperty(Platform, 'OS', platform);
  render(<DateTimeField label="When" {...field} />);
  if (platform === 'ios') return screen.getByLabelText('When').props;
  fireEvent.press(screen.getByLabelText(/^When/));
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

describe.each(['ios', 'android'])('on %s', (platform) => {
  test.each([
    ['time', '20:00', '2026-01-15T20:00+13:00', '2026-01-15T00:30+13:00', '00:30'],
    ['date', '2026-03-05', '2026-03-05T12:00+13:00', '2026-07-01T00:00+12:00', '2026-07-01'],
  ])('a %s is picked in the system’s zone', (mode, value, shown, picked, stored) => {
    travelTo('Pacific/Auckland');
    setHourStyle('12');
    const onChange = jest.fn();
    const picker = openPicker(platform, { mode, value, onChange });
    expect(picker).toMatchObject({ timeZoneName: 'Pacific/Auckland', value: new Date(shown) });
    picker.onValueChange({}, new Date(picked));
    expect(onChange.mock.calls).toEqual([[stored]]);
  });
});

test.each([
  ['12', '8:00 pm'],
  ['24', '20:00'],
])('both pickers are asked for the %s-hour clock', (style, words) => {
  setHourStyle(style);
  const field = { mode: 'time', value: '20:00' };
  expect(openPicker('ios', field).locale).toContain(style === '12' ? 'h12' : 'h23');
  expect(openPicker('android', field).is24Hour).toBe(style === '24');
  expect(screen.getByLabelText(`When, ${words}`)).toHaveTextContent(words);
});
