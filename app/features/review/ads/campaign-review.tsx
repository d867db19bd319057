import { formatNumber, formatPercent } from '@egx/rules/format';
import { useLingui } from '@lingui/react/macro';
import Check from 'lucide-react-native/icons/check';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { graphql, type ResultOf } from '../../../api/graphql';
import { Button } from '../../../ui/button';
import { Card, Divider } from '../../../ui/card';
import { ErrorText } from '../../../ui/field-frame';
import { Column, Row } from '../../../ui/layout';
import { openLink } from '../../../ui/open-link';
import { Tag } from '../../../ui/tag';
import { Text } from '../../../ui/text';
import { useToday } from '../../../ui/today';
import { Touchable } from '../../../ui/touchable';
import { useDateFormatter } from '../../../ui/use-date-formatter';
import { AdFragment } from '../../ads/ad';
import { QuotedText } from '../quoted-text';
import { ReportGroups } from '../report-groups';
import { useEditorMutation } from '../use-editor-mutation';

export const CampaignFragment = graphql(
  `
    fragment Campaign on AdCampaign {
      id
      startDate
      isPaused
      viewCount
      tapCount
      ad {
        ...Ad
      }
      openReports {
        id
        reason
        note
        createdAt
      }
    }
  `,
  [AdFragment],
);

const SetPausedMutation = graphql(
  `
    mutation SetAdCampaignPaused($id: ID!, $isPaused: Boolean!) {
      setAdCampaignPaused(id: $id, isPaused: $isPaused) {
        ...Campaign
      }
    }
  `,
  [CampaignFragment],
);

const ResolveReportsMutation = graphql(
  `
    mutation ResolveAdReports($id: ID!, $lastReportId: Int!) {
      resolveAdReports(id: $id, lastReportId: $lastReportId) {
        ...Campaign
      }
    }
  `,
  [CampaignFragment],
);

export type Campaign = ResultOf<typeof CampaignFragment>;

/** A campaign in both languages, with its open reports and the editor's actions. */
export function CampaignReview({ campaign }: { campaign: Campaign }): ReactNode {
  const { t } = useLingui();
  const { id, ad, isPaused, openReports } = campaign;
  const pauseMutation = useEditorMutation(SetPausedMutation);
  const resolveMutation = useEditorMutation(ResolveReportsMutation);
  const lastReport = openReports.at(-1);
  return (
    <Card>
      <CampaignStatus campaign={campaign} />
      <Column>
        <QuotedText variant="bodyStrong" text={ad.advertiserAr} />
        <QuotedText text={ad.textAr} />
      </Column>
      <Divider />
      <Column>
        <QuotedText variant="bodyStrong" text={ad.advertiserEn} />
        <QuotedText text={ad.textEn} />
        <Touchable role="link" onPress={() => void openLink(ad.url)}>
          <Text variant="label" color="brand" language="en" numberOfLines={2}>
            {ad.url}
          </Text>
        </Touchable>
      </Column>
      <Divider />
      <CampaignCounts campaign={campaign} />
      <ReportGroups reports={openReports} />
      <Button
        variant="secondary"
        icon={isPaused ? Play : Pause}
        label={isPaused ? t`Resume the ad` : t`Pause the ad`}
        isLoading={pauseMutation.isSaving}
        onPress={() => void pauseMutation.saveChanges({ id, isPaused: !isPaused })}
      />
      {lastReport && (
        <Button
          variant="plain"
          icon={Check}
          label={t`Close the reports`}
          isLoading={resolveMutation.isSaving}
          onPress={() => void resolveMutation.saveChanges({ id, lastReportId: lastReport.id })}
        />
      )}
      <ErrorText message={pauseMutation.errorMessage ?? resolveMutation.errorMessage} />
    </Card>
  );
}

function CampaignStatus({ campaign }: { campaign: Campaign }): ReactNode {
  const { t } = useLingui();
  const { formatDay } = useDateFormatter();
  const hasStarted = campaign.startDate <= useToday();
  const startDate = formatDay(campaign.startDate);
  const endDate = formatDay(campaign.ad.endDate);
  return (
    <Row gap="sm" justify="space-between" wraps>
      {campaign.isPaused ? (
        <Tag variant="warning" label={t`Paused`} />
      ) : (
        <Tag variant="brand" label={hasStarted ? t`Showing now` : t`Not started`} />
      )}
      <Text variant="caption" color="muted">{t`From ${startDate} to ${endDate}`}</Text>
    </Row>
  );
}

function CampaignCounts({ campaign: { viewCount, tapCount } }: { campaign: Campaign }): ReactNode {
  const { t } = useLingui();
  return (
    <Row gap="xl" wraps>
      <Figure label={t`Views`} value={formatNumber(viewCount)} />
      <Figure label={t`Taps`} value={formatNumber(tapCount)} />
      {viewCount > 0 && <Figure label={t`Tap rate`} value={formatPercent((tapCount / viewCount) * 100)} />}
    </Row>
  );
}

function Figure({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <Column>
      <Text variant="caption" color="muted">
        {label}
      </Text>
      <Text variant="bodyStrong">{value}</Text>
    </Column>
  );
}
