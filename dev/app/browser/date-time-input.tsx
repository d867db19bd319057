import type { DateTimeInputProps } from '@egx/app/ui/date-time-input';
import { ColorSchemeContext, RADIUS, SPACING, TYPOGRAPHY, useColors } from '@egx/app/ui/theme';
import { use, type ReactNode } from 'react';

/** The browser's own date or time input. */
export function DateTimeInput({ label, mode, value, onChange }: DateTimeInputProps): ReactNode {
  const colors = useColors();
  const style = {
    boxSizing: 'border-box',
    minHeight: 50,
    paddingInline: SPACING.md,
    border: `1px solid ${colors.outline}`,
    borderRadius: RADIUS.md,
    backgroundColor: colors.card,
    color: colors.text,
    colorScheme: use(ColorSchemeContext),
    fontFamily: TYPOGRAPHY.body.fontFamily,
    fontSize: TYPOGRAPHY.body.fontSize,
  } as const;
  return (
    <input
      aria-label={label}
      type={mode}
      value={value ?? ''}
      style={style}
      onChange={(event) => onChange(event.target.value || null)}
    />
  );
}
