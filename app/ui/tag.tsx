import type { PropsWithChildren, ReactNode } from 'react';
import { Row } from './layout';
import { Text } from './text';
import { createThemedStyles, RADIUS, SPACING } from './theme';

const TEXT_PROPS = {
  outlined: { variant: 'captionStrong', color: 'text' },
  dashed: { variant: 'caption', color: 'muted' },
  neutral: { variant: 'caption', color: 'muted' },
  brand: { variant: 'captionStrong', color: 'brand' },
  warning: { variant: 'captionStrong', color: 'warning' },
} as const;

/** A short label that cannot be pressed. `children` are icons after the label. */
export function Tag({
  label,
  variant,
  children,
}: PropsWithChildren<{ label: string; variant: keyof typeof TEXT_PROPS }>): ReactNode {
  const styles = useStyles();
  return (
    <Row gap="xs" style={[styles.tag, styles[variant]]}>
      <Text {...TEXT_PROPS[variant]}>{label}</Text>
      {children}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tag: {
    flexShrink: 1,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 1,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: RADIUS.sm,
  },
  outlined: { borderColor: colors.border },
  dashed: { borderColor: colors.outline, borderStyle: 'dashed' },
  neutral: { backgroundColor: colors.fill },
  brand: { backgroundColor: colors.brandSoft },
  warning: { backgroundColor: colors.warningSoft },
}));
