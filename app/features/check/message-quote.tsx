import { detectLanguage } from '@egx/rules/language';
import { useLingui } from '@lingui/react/macro';
import Pencil from 'lucide-react-native/icons/pencil';
import { Fragment, type ReactNode } from 'react';
import { Text as InlineText } from 'react-native';
import { useLanguage } from '../../i18n/language';
import { PressableCard } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { createThemedStyles, TYPOGRAPHY } from '../../ui/theme';
import type { MessageCheck } from './check-query';

/** Keeps the verdict on the first screen. */
const MAX_LINE_COUNT = 5;

interface MessageQuoteProps {
  text: string;
  highlights: MessageCheck['highlights'];
  onEdit: () => void;
}

/** The message, with the parts that were checked marked. */
export function MessageQuote({ text, highlights, onEdit }: MessageQuoteProps): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const language = detectLanguage(text);
  const align = language === useLanguage() ? 'start' : 'end';
  return (
    <PressableCard accessibilityHint={t`Edit the message`} style={styles.card} onPress={onEdit}>
      <Row gap="md">
        <Column grows>
          <Text language={language} align={align} numberOfLines={MAX_LINE_COUNT}>
            {highlights.map(({ start, end }, index) => (
              <Fragment key={start}>
                {text.slice(highlights[index - 1]?.end ?? 0, start)}
                <InlineText style={styles.highlight}>{text.slice(start, end)}</InlineText>
              </Fragment>
            ))}
            {text.slice(highlights.at(-1)?.end ?? 0)}
          </Text>
        </Column>
        <Icon source={Pencil} size={16} color="muted" />
      </Row>
    </PressableCard>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { borderColor: colors.outline },
  highlight: {
    color: colors.brand,
    backgroundColor: colors.brandSoft,
    fontFamily: TYPOGRAPHY.bodyStrong.fontFamily,
  },
}));
