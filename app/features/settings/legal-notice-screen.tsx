import { LEGAL_NOTICE } from '@egx/rules/legal-notice';
import type { ReactNode } from 'react';
import { useLanguage } from '../../i18n/language';
import { Card } from '../../ui/card';
import { BackHeader } from '../../ui/header';
import { Screen, ScreenScroll } from '../../ui/screen';
import { Text } from '../../ui/text';

export function LegalNoticeScreen(): ReactNode {
  const { title, sections } = LEGAL_NOTICE[useLanguage()];
  return (
    <Screen>
      <BackHeader title={title} />
      {/* With no control inside, a keyboard can scroll the text only if the view takes focus. */}
      <ScreenScroll tabIndex={0}>
        {sections.map(({ heading, paragraphs }) => (
          <Card key={heading}>
            <Text role="heading" aria-level={2} variant="bodyStrong" color="brand">
              {heading}
            </Text>
            {paragraphs.map((paragraph) => (
              <Text key={paragraph}>{paragraph}</Text>
            ))}
          </Card>
        ))}
      </ScreenScroll>
    </Screen>
  );
}
