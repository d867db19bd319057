import { isolateLtr } from '@egx/rules/format';
import { useLingui } from '@lingui/react/macro';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { useDirection, type Direction } from '../i18n/language';
import { FieldFrame } from './field-frame';
import { useHasLargeText } from './font-scale';
import { Icon, type IconSource } from './icon';
import { IconButton } from './icon-button';
import { Row } from './layout';
import { createThemedStyles, MAX_FONT_SCALE, RADIUS, SPACING, TYPOGRAPHY, useColors } from './theme';

interface InputProps extends Omit<TextInputProps, 'style'> {
  label: string;
  error?: string;
  icon?: IconSource;
  trailing?: ReactNode;
  /** Set `ltr` for e-mail addresses, passwords and codes. Defaults to the layout direction. */
  direction?: Direction;
  ref?: Ref<TextInput>;
}

interface TextFieldProps extends InputProps {
  hint?: string;
  /** Shows a counter. Unlike `maxLength`, it does not cut a pasted text. */
  characterLimit?: number;
}

/** An input with its label above it and its error below it. */
export function TextField({ hint, characterLimit, ...props }: TextFieldProps): ReactNode {
  const counter = characterLimit ? isolateLtr(`${props.value?.length ?? 0} / ${characterLimit}`) : undefined;
  return (
    <FieldFrame label={props.label} error={props.error} hint={hint} counter={counter}>
      <Input accessibilityHint={props.error ?? hint} {...props} />
    </FieldFrame>
  );
}

export function SearchField(
  props: InputProps & { value: string; onChangeText: (text: string) => void },
): ReactNode {
  const { t } = useLingui();
  const hasLargeText = useHasLargeText();
  const clearButton = (
    <IconButton
      icon={X}
      size={20}
      color="muted"
      label={t`Clear search`}
      onPress={() => props.onChangeText('')}
    />
  );
  return (
    <Input
      role="searchbox"
      icon={hasLargeText ? undefined : Search}
      trailing={props.value !== '' && clearButton}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      maxLength={100}
      {...props}
    />
  );
}

function Input({
  label,
  error,
  icon,
  trailing,
  direction,
  onFocus,
  onBlur,
  ...props
}: InputProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const layoutDirection = useDirection();
  const writingDirection = direction ?? layoutDirection;
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Row
      style={[styles.box, icon && styles.boxWithIcon, isFocused && styles.focused, !!error && styles.invalid]}
    >
      {icon && <Icon source={icon} size={20} color="muted" />}
      <TextInput
        aria-label={label}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.muted}
        cursorColor={colors.brand}
        style={[
          styles.input,
          props.multiline && styles.multiline,
          { writingDirection, textAlign: writingDirection === 'rtl' ? 'right' : 'left' },
        ]}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...props}
      />
      {trailing}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  box: { borderWidth: 1, borderColor: colors.outline, borderRadius: RADIUS.md, backgroundColor: colors.card },
  boxWithIcon: { paddingStart: SPACING.md },
  focused: { borderColor: colors.brand, boxShadow: `0 0 0 1px ${colors.brand}` },
  invalid: { borderColor: colors.critical, boxShadow: `0 0 0 1px ${colors.critical}` },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    color: colors.text,
    fontFamily: TYPOGRAPHY.body.fontFamily,
    fontSize: TYPOGRAPHY.body.fontSize,
  },
  multiline: { minHeight: 68, textAlignVertical: 'top' },
}));
