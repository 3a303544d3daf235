import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import DatePicker from '../../src/services/device/DatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

/** Both platforms take the same options: as props on iOS, and through `open` on Android. */
const nativePicker = Platform.select({ ios: DateTimePicker, android: DateTimePickerAndroid.open });
const getNativeOptions = () => nativePicker.mock.lastCall[0];

const onConfirm = jest.fn();
const onCancel = jest.fn();

function createPicker(props) {
  return (
    <DatePicker visible title="Pigs in" onConfirm={onConfirm} onCancel={onCancel} {...props} />
  );
}

async function chooseDate(date) {
  await act(async () => getNativeOptions().onValueChange({}, date));
  if (Platform.OS === 'ios') fireEvent.press(screen.getByRole('button', { name: 'Set date' }));
}

function dismissPicker() {
  if (Platform.OS === 'ios') fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));
  else getNativeOptions().onDismiss();
}

describe('DatePicker', () => {
  it('opens nothing while not visible', () => {
    render(createPicker({ visible: false }));

    expect(nativePicker).not.toHaveBeenCalled();
  });

  it('passes each date as local midnight', () => {
    render(
      createPicker({ value: '2027-03-08', minimumDate: '2027-03-01', maximumDate: '2027-07-05' }),
    );

    expect(getNativeOptions()).toMatchObject({
      value: new Date(2027, 2, 8),
      minimumDate: new Date(2027, 2, 1),
      maximumDate: new Date(2027, 6, 5),
    });
  });

  it.each([
    ['minimumDate', '2099-03-01', new Date(2099, 2, 1)],
    ['maximumDate', '2001-03-01', new Date(2001, 2, 1)],
  ])('opens on %s when today is outside it', (limitName, limit, expectedDate) => {
    render(createPicker({ value: null, [limitName]: limit }));

    expect(getNativeOptions().value).toEqual(expectedDate);
  });

  it.each([0, 23])('confirms the local calendar day of a choice at hour %i', async (hour) => {
    render(createPicker({ value: '2027-03-01' }));

    await chooseDate(new Date(2027, 2, 8, hour, 30));

    expect(onConfirm.mock.calls).toEqual([['2027-03-08']]);
  });

  it('cancels without confirming a date', () => {
    render(createPicker({ value: '2027-03-01' }));

    dismissPicker();

    expect(onCancel).toHaveBeenCalledTimes(1);
    expect(onConfirm).not.toHaveBeenCalled();
  });

  it("opens Android's dialog only once when the form renders again", () => {
    render(createPicker({ value: '2027-03-01' }));

    screen.rerender(createPicker({ value: '2027-03-01', onConfirm: jest.fn() }));

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(
      Platform.select({ android: 1, ios: 0 }),
    );
  });
});
