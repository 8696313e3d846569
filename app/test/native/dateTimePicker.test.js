import NativeDateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, render } from '@testing-library/react-native';
import { Platform } from 'react-native';

import DateTimePicker from '../../src/services/native/DateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const SELECTED_DATE = new Date('2027-02-08T12:00:00Z');
const onConfirm = jest.fn();
const renderSheet = jest.fn((picker) => picker);

const buildPicker = () => (
  <DateTimePicker
    mode="date"
    value={new Date()}
    renderSheet={renderSheet}
    onConfirm={onConfirm}
    onCancel={() => {}}
  />
);

beforeEach(() => {
  jest.clearAllMocks();
});

if (Platform.OS === 'android') {
  test('the dialog confirms the selected date', async () => {
    await render(buildPicker());

    DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, SELECTED_DATE);

    expect(onConfirm).toHaveBeenCalledWith(SELECTED_DATE);
  });

  test('a re-render does not reset the open dialog', async () => {
    const { rerender } = await render(buildPicker());

    await rerender(buildPicker());

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  test('unmounting dismisses the dialog', async () => {
    const { unmount } = await render(buildPicker());

    await unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
} else {
  const selectDate = () => act(() => NativeDateTimePicker.mock.lastCall[0].onValueChange({}, SELECTED_DATE));

  test('turning the wheel confirms nothing', async () => {
    await render(buildPicker());

    await selectDate();

    expect(onConfirm).not.toHaveBeenCalled();
  });

  test('the sheet confirms the date on the wheel', async () => {
    await render(buildPicker());
    await selectDate();
    const [, confirmSelection] = renderSheet.mock.lastCall;

    confirmSelection();

    expect(onConfirm).toHaveBeenCalledWith(SELECTED_DATE);
  });
}
