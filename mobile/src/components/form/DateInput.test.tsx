import { expect, jest, test } from '@jest/globals';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { DateInput } from './DateInput';

/** Opens the system's picker and confirms a choice, which by default is the one that it opened on. */
function pick(props, choice?: Date) {
  const onChange = jest.fn();
  render(
    <SafeAreaInsetsContext value={{ top: 0, bottom: 0, left: 0, right: 0 }}>
      <DateInput label="시작" onChange={onChange} {...props} />
    </SafeAreaInsetsContext>,
  );
  fireEvent.press(screen.getByLabelText('시작'));
  const picker =
    Platform.OS === 'android'
      ? jest.mocked(DateTimePickerAndroid.open).mock.lastCall[0]
      : screen.UNSAFE_getByType('DateTimePicker').props;
  act(() => picker.onValueChange({}, choice ?? picker.value));
  if (Platform.OS === 'ios') fireEvent.press(screen.getByText('저장'));
  return { picker, onChange };
}

test("the picker gives a wall-clock time, whatever the phone's zone", () => {
  const { picker, onChange } = pick({ mode: 'time', value: '19:00' }, new Date('2000-01-01T20:30Z'));
  expect(screen.getByText('오후 7:00')).toBeTruthy();
  expect(picker).toMatchObject({ timeZoneName: 'UTC', value: new Date('2000-01-01T19:00Z') });
  expect(onChange).toHaveBeenCalledWith('20:30');
});

test("an empty field opens on the region's today, when UTC is already a day ahead", () => {
  jest.useFakeTimers({ now: Date.parse('2027-01-10T03:00Z') });
  const { onChange } = pick({ mode: 'date', value: '', timeZone: 'America/Los_Angeles' });
  expect(onChange).toHaveBeenCalledWith('2027-01-09');
});
