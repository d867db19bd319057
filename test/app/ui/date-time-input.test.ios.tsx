import { DateTimeInput } from '@egx/app/ui/date-time-input';
import DateTimePicker from '@react-native-community/datetimepicker';
import { fireEvent, screen } from '@testing-library/react-native';
import { runWithSystemLocale, SYSTEM_LOCALES } from '../../support/system-locale';
import { renderInApp } from '../support/render';

async function openPicker(value, language = 'en') {
  const onChange = jest.fn();
  renderInApp(<DateTimeInput label="Start" mode="date" value={value} onChange={onChange} />, { language });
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

test.each(['ar', 'en'])("the picker has the app's language %s, with Western digits", async (language) => {
  await openPicker('2026-06-25', language);
  expect(screen.UNSAFE_getByType(DateTimePicker).props.locale).toBe(
    `${language}_EG@calendar=gregorian;numbers=latn`,
  );
});

test.each(SYSTEM_LOCALES)('a picked day is an ISO date with the system locale %s', async (locale) => {
  const onChange = await openPicker('2026-06-25');
  const picker = screen.UNSAFE_getByType(DateTimePicker);
  runWithSystemLocale(locale, () => fireEvent(picker, 'valueChange', {}, new Date(2026, 5, 28)));
  expect(onChange).toHaveBeenCalledWith('2026-06-28');
});
