import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {render, screen} from '@testing-library/react-native';
import type {DateTimeDialogProps} from '../../shared/services';
import {AndroidDateTimeDialog} from './AndroidDateTimeDialog';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: {open: jest.fn(), dismiss: jest.fn()},
}));

function createDialog(props: Partial<DateTimeDialogProps> = {}) {
  return (
    <AndroidDateTimeDialog
      mode="time"
      title="Reminder time"
      initialValue={new Date(2027, 0, 8, 19)}
      onConfirm={jest.fn()}
      onDismiss={jest.fn()}
      {...props}
    />
  );
}

function getOpenOptions() {
  return jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0];
}

beforeEach(() => jest.clearAllMocks());

test('opens once across renders', () => {
  render(createDialog());

  screen.rerender(createDialog());

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

test('passes the selection to the latest onConfirm', () => {
  const onConfirm = jest.fn();
  const selection = new Date(2027, 0, 8, 7, 30);
  render(createDialog());
  screen.rerender(createDialog({onConfirm}));

  getOpenOptions()?.onValueChange?.(
    {nativeEvent: {timestamp: selection.getTime(), utcOffset: 0}},
    selection,
  );

  expect(onConfirm).toHaveBeenCalledWith(selection);
});

test('reports a dismissal', () => {
  const onDismiss = jest.fn();
  render(createDialog({onDismiss}));

  getOpenOptions()?.onDismiss?.();

  expect(onDismiss).toHaveBeenCalled();
});

test('closes when it unmounts', () => {
  render(createDialog({mode: 'date'}));

  screen.unmount();

  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
});
