import { selectText } from '@egx/rules/language';
import { useLingui } from '@lingui/react/macro';
import { differenceBy } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { graphql, type ResultOf } from '../../api/graphql';
import { Paragraph } from '../../components/event/event-text';
import { OwnerLine, OwnerLineFragment } from '../../components/event/owner-line';
import { useLanguage } from '../../i18n/language';
import { Card } from '../../ui/card';
import { Row } from '../../ui/layout';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useRetainedValue } from '../../ui/use-retained-value';
import { findTerms, type GlossaryTerm } from './glossary';

export const ExplanationFragment = graphql(
  `
    fragment Explanation on Event {
      titleAr
      titleEn
      whyAr
      whyEn
      ...OwnerLine
    }
  `,
  [OwnerLineFragment],
);

/** A tap on a term in the explanation, or on one of the title's terms below it, opens its definition. */
export function Explanation({ event }: { event: ResultOf<typeof ExplanationFragment> }): ReactNode {
  const { t } = useLingui();
  const language = useLanguage();
  const [openTerm, setOpenTerm] = useState<GlossaryTerm | null>(null);
  const sheetTerm = useRetainedValue(openTerm);
  const title = selectText({ ar: event.titleAr, en: event.titleEn }, language);
  const why = selectText({ ar: event.whyAr, en: event.whyEn }, language);
  if (!why) return <OwnerLine event={event} />;

  const titleMatches = title
    ? differenceBy(
        findTerms(title.text, title.language),
        findTerms(why.text, why.language),
        ({ term }) => term,
      )
    : [];
  const linkTerms = (text: string): ReactNode => {
    const matches = findTerms(text, why.language);
    if (matches.length === 0) return text;
    return [
      ...matches.flatMap(({ term, start, end }, index) => [
        text.slice(matches[index - 1]?.end, start),
        <Text
          key={start}
          role="link"
          language={why.language}
          onPress={() => setOpenTerm(term)}
          style={styles.term}
        >
          {text.slice(start, end)}
        </Text>,
      ]),
      text.slice(matches.at(-1)?.end),
    ];
  };

  return (
    <Card>
      <Text role="heading" aria-level={2} variant="bodyStrong" color="brand">{t`Why it matters`}</Text>
      <Paragraph {...why} renderText={linkTerms} />
      <OwnerLine event={event} />
      {titleMatches.length > 0 && (
        <Row gap="md" wraps style={styles.titleTerms}>
          <Text variant="label" color="muted">{t`Meaning of:`}</Text>
          {titleMatches.map(({ term, start }) => (
            <Touchable key={start} onPress={() => setOpenTerm(term)}>
              <Text variant="label" style={styles.term}>
                {t(term.name)}
              </Text>
            </Touchable>
          ))}
        </Row>
      )}
      {sheetTerm && (
        <Sheet title={t(sheetTerm.name)} isOpen={openTerm !== null} onClose={() => setOpenTerm(null)}>
          <Text>{t(sheetTerm.definition)}</Text>
        </Sheet>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  term: { textDecorationLine: 'underline', textDecorationStyle: 'dotted' },
  // Cancels the padding inside the buttons.
  titleTerms: { marginVertical: -SPACING.sm },
});
