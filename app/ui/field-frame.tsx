import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { PropsWithChildren, ReactNode } from 'react';
import { getFontScale } from './font-scale';
import { Icon } from './icon';
import { Column, Row } from './layout';
import { LiveRegion } from './live-region';
import { Text } from './text';
import { TYPOGRAPHY } from './theme';

export interface FieldFrameProps {
  label: string;
  error?: string;
  hint?: string;
  /** Shown opposite the label. */
  counter?: string;
}

/** Puts a label above a control, and its error or hint below. The control needs the label as its own name. */
export function FieldFrame({
  label,
  error,
  hint,
  counter,
  children,
}: PropsWithChildren<FieldFrameProps>): ReactNode {
  return (
    <Column gap="xs">
      <Row gap="sm" justify="space-between" wraps>
        <Text variant="labelStrong" aria-hidden>
          {label}
        </Text>
        {counter !== undefined && (
          <Text variant="caption" color="muted">
            {counter}
          </Text>
        )}
      </Row>
      {children}
      <ErrorText message={error} />
      {!error && hint !== undefined && (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      )}
    </Column>
  );
}

/** Renders nothing without a message. */
export function ErrorText({ message }: { message: string | undefined }): ReactNode {
  if (!message) return null;
  return (
    <LiveRegion role="alert" message={message}>
      <Row gap="xs" align="flex-start">
        <Column justify="center" style={{ height: TYPOGRAPHY.label.lineHeight * getFontScale() }}>
          <Icon source={CircleAlert} size={16} color="critical" />
        </Column>
        <Text variant="label" color="critical">
          {message}
        </Text>
      </Row>
    </LiveRegion>
  );
}
