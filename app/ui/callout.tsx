import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconSource } from './icon';
import { Row } from './layout';
import { LiveRegion } from './live-region';
import { Text } from './text';
import { RADIUS, SPACING, useColors } from './theme';

interface CalloutProps {
  icon: IconSource;
  text: string;
  tone?: 'brand' | 'warning';
  maxFontSizeMultiplier?: number;
}

/** One emphasised line on a tinted background. */
export function Callout({ icon, text, tone = 'brand', maxFontSizeMultiplier }: CalloutProps): ReactNode {
  const backgroundColor = useColors()[`${tone}Soft`];
  return (
    <Row gap="sm" style={[styles.callout, { backgroundColor }]}>
      <Icon source={icon} size={16} color={tone} />
      <Text variant="labelStrong" color={tone} maxFontSizeMultiplier={maxFontSizeMultiplier}>
        {text}
      </Text>
    </Row>
  );
}

/** A `Callout` for the outcome of an action, which a screen reader announces. */
export function LiveCallout(props: CalloutProps): ReactNode {
  return (
    <LiveRegion role={props.tone === 'warning' ? 'alert' : 'status'} message={props.text}>
      <Callout {...props} />
    </LiveRegion>
  );
}

const styles = StyleSheet.create({
  callout: { paddingHorizontal: SPACING.md, paddingVertical: 6, borderRadius: RADIUS.sm },
});
