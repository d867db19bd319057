import { APP_NAME } from '@egx/rules/labels';
import type { ComponentProps, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { EventByline } from '../../components/event/event-byline';
import { useLanguage } from '../../i18n/language';
import { Card } from '../../ui/card';
import { useHasLargeText } from '../../ui/font-scale';
import { Column } from '../../ui/layout';
import { Logo } from '../../ui/logo';
import { LOGO } from '../../ui/logo-shapes';
import { Text } from '../../ui/text';
import { createThemedStyles, RADIUS, SPACING } from '../../ui/theme';

/** In a shorter window, the cards would push the choice of language off the screen. */
const MIN_WINDOW_HEIGHT = 720;

const TIERS = [
  { width: '84%', event: { importance: 5, topic: 'results', action: null, standing: 'official' } },
  { width: '92%', event: { importance: 4, topic: 'dividend', action: null, standing: 'official' } },
  { width: '100%', event: { importance: 2, topic: 'deal', action: null, standing: 'reported' } },
] as const satisfies ({ width: string } & ComponentProps<typeof EventByline>)[];

/** The logo above three ranked cards, which continue its pyramid. */
export function WelcomePicture(): ReactNode {
  const styles = useStyles();
  const language = useLanguage();
  const hasLargeText = useHasLargeText();
  const { height } = useWindowDimensions();
  const showsCards = height >= MIN_WINDOW_HEIGHT && !hasLargeText;
  return (
    <Column aria-hidden gap="sm" align="center" justify="center" style={styles.panel}>
      <Logo size={96} />
      <Text variant="title" align="center" maxFontSizeMultiplier={1} style={styles.appName}>
        {APP_NAME[language]}
      </Text>
      {showsCards &&
        TIERS.map(({ width, event }) => (
          <Card key={width} style={{ width }}>
            <EventByline event={event} />
            <View style={styles.textLine} />
          </Card>
        ))}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    flexGrow: 1,
    marginTop: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.lg,
    borderRadius: RADIUS.xl,
    backgroundColor: LOGO.backgroundColor,
  },
  // The negative margin cancels the padding inside the logo.
  appName: { marginTop: -SPACING.xl, marginBottom: SPACING.xs, color: LOGO.textColor },
  textLine: { width: '75%', height: 8, borderRadius: RADIUS.full, backgroundColor: colors.fill },
}));
