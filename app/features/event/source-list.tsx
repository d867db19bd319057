import { selectReports } from '@egx/rules/sources';
import { useLingui } from '@lingui/react/macro';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { graphql, type ResultOf } from '../../api/graphql';
import { Paragraph } from '../../components/event/event-text';
import { useLanguage } from '../../i18n/language';
import { ListCard } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { openLink } from '../../ui/open-link';
import { SectionHeading } from '../../ui/screen';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useDateFormatter } from '../../ui/use-date-formatter';

export const SourceFragment = graphql(`
  fragment Source on Source {
    id
    reportKey
    isOfficial
    lang
    publisherNameAr
    publisherNameEn
    publishedAt
    title
    url
  }
`);

export const SourceListFragment = graphql(
  `
    fragment SourceList on Event {
      sources {
        ...Source
      }
    }
  `,
  [SourceFragment],
);

type Source = ResultOf<typeof SourceFragment>;

export function SourceList({ event }: { event: ResultOf<typeof SourceListFragment> }): ReactNode {
  const { t } = useLingui();
  const sources = selectReports(event.sources, useLanguage());
  if (sources.length === 0) return null;
  return (
    <>
      <SectionHeading>{t`Sources`}</SectionHeading>
      <ListCard>
        {sources.map((source) => (
          <SourceRow key={source.id} source={source} />
        ))}
      </ListCard>
    </>
  );
}

function SourceRow({ source }: { source: Source }): ReactNode {
  const language = useLanguage();
  const { formatTimestamp } = useDateFormatter();
  const { url } = source;

  const content = (
    <Row gap="md" style={styles.row}>
      <Column gap="xxs" grows>
        <Row gap="sm" wraps>
          <Text variant="bodyStrong">
            {language === 'ar' ? source.publisherNameAr : source.publisherNameEn}
          </Text>
          <Text variant="caption" color="muted">
            {formatTimestamp(source.publishedAt)}
          </Text>
        </Row>
        <Paragraph variant="label" color="muted" text={source.title} language={source.lang} />
      </Column>
      {url !== null && <Icon source={ExternalLink} size={18} color="brand" isDirectional />}
    </Row>
  );
  if (url === null) return content;
  return (
    <Touchable role="link" onPress={() => void openLink(url)}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
