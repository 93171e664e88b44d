import { expect, jest, test } from '@jest/globals';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { DateInput } from './DateInput';

test("the picker gives a wall-clock time, whatever the phone's zone", () => {
  const onChange = jest.fn();
  const picked = new Date('2000-01-01T20:30Z');
  render(
    <SafeAreaInsetsContext value={{ top: 0, bottom: 0, left: 0, right: 0 }}>
      <DateInput mode="time" label="시간" value="19:00" onChange={onChange} />
    </SafeAreaInsetsContext>,
  );
  fireEvent.press(screen.getByText('오후 7:00'));

  if (Platform.OS === 'android') {
    const [options] = jest.mocked(DateTimePickerAndroid.open).mock.calls[0];
    expect(options).toMatchObject({ timeZoneName: 'UTC', value: new Date('2000-01-01T19:00Z') });
    options.onChange({ type: 'set' }, picked);
  } else {
    fireEvent(screen.UNSAFE_getByType('DateTimePicker'), 'change', {}, picked);
    fireEvent.press(screen.getByText('저장'));
  }
  expect(onChange).toHaveBeenCalledWith('20:30');
});
