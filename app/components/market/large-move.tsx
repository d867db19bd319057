import { formatSignedPercent } from '@egx/rules/format';
import { describeMove, formatVolumeRatio } from '@egx/rules/large-moves';
import { useLingui } from '@lingui/react/macro';
import { compact } from 'es-toolkit';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactNode } from 'react';
import { graphql, type ResultOf } from '../../api/graphql';
import { useLanguage } from '../../i18n/language';
import { bindFigures } from '../../ui/bind-figures';
import { Card } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useToday } from '../../ui/today';
import { getChangeColor } from '../company/price-series';
import { EventRow, EventRowFragment } from '../event/event-row';

export const LargeMoveFragment = graphql(
  `
    fragment LargeMove on LargeMove {
      day
      changePct
      isExDividend
      volumeRatio
      sectorChangePct
      indexChangePct
      unfiledUntil
      filings {
        ...EventRow
      }
    }
  `,
  [EventRowFragment],
);

export type LargeMove = ResultOf<typeof LargeMoveFragment>;

/** A large move, and what coincided with it. */
export function LargeMoveCard({ move }: { move: LargeMove }): ReactNode {
  const { t } = useLingui();
  const description = describeMove(move, useLanguage(), useToday());
  const { changePct, volumeRatio, sectorChangePct, indexChangePct, filings } = move;
  const figures = compact([
    volumeRatio !== null && { label: t`Volume vs usual`, value: formatVolumeRatio(volumeRatio) },
    sectorChangePct !== null && { label: t`Its sector`, value: formatSignedPercent(sectorChangePct, 1) },
    indexChangePct !== null && { label: 'EGX30', value: formatSignedPercent(indexChangePct, 1) },
  ]);
  return (
    <Card role="region" aria-label={t`Large move`}>
      <Row gap="sm">
        <Icon source={changePct > 0 ? TrendingUp : TrendingDown} color={getChangeColor(changePct)} />
        <Text variant="labelStrong">{bindFigures(description)}</Text>
      </Row>
      {figures.length > 0 && (
        <Row gap="lg" justify="space-between" wraps>
          {figures.map(({ label, value }) => (
            <Column key={label} accessible>
              <Text variant="caption" color="muted">
                {label}
              </Text>
              <Text variant="labelStrong">{value}</Text>
            </Column>
          ))}
        </Row>
      )}
      {filings.length > 0 && (
        <Text
          variant="caption"
          color="muted"
        >{t`Filed around the same time, and not necessarily its cause:`}</Text>
      )}
      {filings.map((event) => (
        <EventRow key={event.id} event={event} />
      ))}
    </Card>
  );
}
