import {fireEvent, render, screen} from '@testing-library/react-native';
import {I18nextProvider} from 'react-i18next';
import {createI18n} from '../../shared/i18n';
import {UiProvider} from '../../shared/ui';
import {IosDateTimeDialog} from './IosDateTimeDialog';

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.useFakeTimers();

const selection = new Date(2027, 0, 8, 7, 30);

function renderWithSelection() {
  const callbacks = {onConfirm: jest.fn(), onDismiss: jest.fn()};
  render(
    <I18nextProvider i18n={createI18n()}>
      <UiProvider>
        <IosDateTimeDialog
          mode="time"
          title="Reminder time"
          initialValue={new Date(2027, 0, 8, 19)}
          {...callbacks}
        />
      </UiProvider>
    </I18nextProvider>,
  );
  fireEvent(
    screen.getByLabelText('Reminder time'),
    'valueChange',
    {},
    selection,
  );
  return callbacks;
}

test('Done confirms the selection', () => {
  const {onConfirm} = renderWithSelection();

  fireEvent.press(screen.getByRole('button', {name: 'Done'}));

  expect(onConfirm.mock.calls).toEqual([[selection]]);
});

test('Cancel discards the selection', () => {
  const {onConfirm, onDismiss} = renderWithSelection();

  fireEvent.press(screen.getByRole('button', {name: 'Cancel'}));

  expect(onDismiss).toHaveBeenCalled();
  expect(onConfirm).not.toHaveBeenCalled();
});
