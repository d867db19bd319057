import { DateTimeInput } from '@egx/app/ui/date-time-input';
import DateTimePicker from '@react-native-community/datetimepicker';
import { fireEvent, screen } from '@testing-library/react-native';
import { renderInApp } from '../support/render';

async function openPicker(value) {
  const onChange = jest.fn();
  renderInApp(<DateTimeInput label="Start" mode="date" value={value} onChange={onChange} />);
  fireEvent.press(await screen.findByRole('button', { name: 'Start' }));
  return onChange;
}

test('the picker opens on the local midnight of the value', async () => {
  await openPicker('2026-06-25');
  expect(screen.UNSAFE_getByType(DateTimePicker).props.value).toEqual(new Date(2026, 5, 25));
});

test('a picked day is reported as the wall-clock date', async () => {
  const onChange = await openPicker('2026-06-25');
  fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, new Date(2026, 5, 28, 23, 30));
  expect(onChange).toHaveBeenCalledWith('2026-06-28');
});

test("opening an empty input selects the picker's initial day", async () => {
  expect(await openPicker(null)).toHaveBeenCalledWith(expect.stringMatching(/^\d{4}-\d\d-\d\d$/));
});
