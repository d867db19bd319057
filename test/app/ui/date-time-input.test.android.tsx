import { DateTimeInput } from '@egx/app/ui/date-time-input';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, screen } from '@testing-library/react-native';
import { renderInApp } from '../support/render';

test.each([
  ['date', '2026-06-25'],
  ['time', '23:30'],
])("the dialog's %s is reported as the wall-clock value", async (mode, expected) => {
  const onChange = jest.fn();
  jest
    .spyOn(DateTimePickerAndroid, 'open')
    .mockImplementation(({ onValueChange }) => onValueChange({}, new Date(2026, 5, 25, 23, 30)));
  renderInApp(<DateTimeInput label="Start" mode={mode} value={null} onChange={onChange} />, {
    language: 'ar',
  });

  fireEvent.press(await screen.findByRole('button', { name: 'Start' }));

  expect(onChange).toHaveBeenCalledWith(expected);
});
