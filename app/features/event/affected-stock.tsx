import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { graphql, type ResultOf } from '../../api/graphql';
import { CompanyName, CompanyNameFragment } from '../../components/company/company-name';
import { DelayedQuote, DelayedQuoteFragment } from '../../components/company/delayed-quote';
import { FollowButton } from '../../components/watchlist/follow-button';
import { openStock } from '../../navigation/open-stock';
import { Divider, PressableCard } from '../../ui/card';
import { ForwardChevron } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { MIN_TARGET_SIZE, SPACING } from '../../ui/theme';

export const AffectedStockFragment = graphql(
  `
    fragment AffectedStock on Company {
      ...CompanyName
      ...DelayedQuote
    }
  `,
  [CompanyNameFragment, DelayedQuoteFragment],
);

export function AffectedStock({ company }: { company: ResultOf<typeof AffectedStockFragment> }): ReactNode {
  return (
    <View>
      <PressableCard onPress={() => openStock(company.id)}>
        <Row style={styles.name}>
          <CompanyName company={company} />
        </Row>
        <Divider />
        <Row gap="sm">
          <Column grows>
            <DelayedQuote company={company} />
          </Column>
          <ForwardChevron />
        </Row>
      </PressableCard>
      {/* A screen reader cannot reach a button inside another button. */}
      <View style={styles.followButton}>
        <FollowButton company={company} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  name: { paddingEnd: MIN_TARGET_SIZE },
  followButton: { position: 'absolute', top: SPACING.md, end: SPACING.xs },
});
