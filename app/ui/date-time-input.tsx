import { formatDate, formatTime } from '@egx/rules/format-date';
import { ASCII_LOCALE } from '@egx/rules/market-time';
import { useLingui } from '@lingui/react/macro';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import X from 'lucide-react-native/icons/x';
import { DateTime } from 'luxon';
import { use, useState, type ReactNode } from 'react';
import { Keyboard, Platform } from 'react-native';
import { useLanguage } from '../i18n/language';
import { IconButton } from './icon-button';
import { Row } from './layout';
import { UiOverridesContext } from './overrides';
import { Text } from './text';
import { ColorSchemeContext, createThemedStyles, RADIUS, SPACING, useColors } from './theme';
import { Touchable } from './touchable';

export interface DateTimeInputProps {
  label: string;
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` or `HH:mm`. It is a wall-clock value, so the phone's time zone does not affect it. */
  value: string | null;
  onChange: (value: string | null) => void;
}

const VALUE_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

export function DateTimeInput(props: DateTimeInputProps): ReactNode {
  const { DateTimeInput: Component = NativeDateTimeInput } = use(UiOverridesContext);
  return <Component {...props} />;
}

/** Opens the platform's picker: a dialog on Android, and an inline one on iOS. */
function NativeDateTimeInput({ label, mode, value, onChange }: DateTimeInputProps): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const language = useLanguage();
  const colors = useColors();
  const colorScheme = use(ColorSchemeContext);
  const [isInlinePickerOpen, setIsInlinePickerOpen] = useState(false);

  function selectDate(date: Date): void {
    onChange(DateTime.fromMillis(date.getTime(), { locale: ASCII_LOCALE }).toFormat(VALUE_FORMATS[mode]));
  }

  function togglePicker(): void {
    Keyboard.dismiss();
    const initialDate = value ? DateTime.fromISO(value).toJSDate() : new Date();
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open({
        mode,
        value: initialDate,
        onValueChange: (_event, date) => selectDate(date),
      });
      return;
    }
    // The iOS picker reports changes only, so its initial value could not be chosen otherwise.
    if (!value) selectDate(initialDate);
    setIsInlinePickerOpen(!value || !isInlinePickerOpen);
  }

  const valueText =
    value &&
    (mode === 'date'
      ? formatDate(value, language, { hasWeekday: true, hasYear: true })
      : formatTime(value, language));
  return (
    <>
      <Row style={styles.box}>
        <Touchable
          aria-label={label}
          aria-valuetext={valueText ?? undefined}
          style={styles.value}
          onPress={togglePicker}
        >
          <Text color={valueText ? 'text' : 'muted'}>{valueText ?? t`Not set`}</Text>
        </Touchable>
        {value !== null && (
          <IconButton
            icon={X}
            size={20}
            color="muted"
            label={t`Clear: ${label}`}
            onPress={() => onChange(null)}
          />
        )}
      </Row>
      {isInlinePickerOpen && value !== null && (
        <DateTimePicker
          mode={mode}
          display={mode === 'date' ? 'inline' : 'spinner'}
          value={DateTime.fromISO(value).toJSDate()}
          // An `NSLocale` identifier. Its keywords match the app's own dates.
          locale={`${language}_EG@calendar=gregorian;numbers=latn`}
          accentColor={colors.brand}
          themeVariant={colorScheme}
          onValueChange={(_event, date) => selectDate(date)}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  box: { borderWidth: 1, borderColor: colors.outline, borderRadius: RADIUS.md, backgroundColor: colors.card },
  value: { flex: 1, minHeight: 48, paddingHorizontal: SPACING.md },
}));
