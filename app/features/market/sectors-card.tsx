import { formatSignedPercent } from '@egx/rules/format';
import { selectText } from '@egx/rules/language';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { getChangeColor } from '../../components/company/price-series';
import { useLanguage } from '../../i18n/language';
import { Card, CardHeading } from '../../ui/card';
import { Bar, createBarScale } from '../../ui/charts/bar';
import { DirectionView } from '../../ui/direction-view';
import { useHasLargeText } from '../../ui/font-scale';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme';
import type { Market } from './market-query';

const TRACK_WIDTH = 64;
const BAR_THICKNESS = 8;

export function SectorsCard({ sectors }: { sectors: Market['sectors'] }): ReactNode {
  const { t } = useLingui();
  const language = useLanguage();
  const colors = useColors();
  const hasLargeText = useHasLargeText();
  if (sectors.length === 0) return null;
  const placeBar = createBarScale(
    sectors.map(({ changePct }) => changePct),
    TRACK_WIDTH,
  );
  return (
    <Card>
      <CardHeading>{t`Sectors, by their median share`}</CardHeading>
      {sectors.map(({ nameAr, nameEn, changePct }) => {
        const { offset, length } = placeBar(changePct);
        const color = getChangeColor(changePct);
        return (
          <Row key={nameEn} accessible gap="sm">
            <Text variant="label" style={styles.name}>
              {selectText({ ar: nameAr, en: nameEn }, language)?.text}
            </Text>
            {!hasLargeText && (
              <DirectionView direction="ltr" style={styles.track}>
                <Bar
                  style={{
                    start: offset,
                    width: length,
                    height: BAR_THICKNESS,
                    backgroundColor: colors[color],
                  }}
                />
              </DirectionView>
            )}
            <Text variant="labelStrong" color={color} align="end" style={styles.change}>
              {formatSignedPercent(changePct)}
            </Text>
          </Row>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  name: { flex: 1 },
  track: { width: TRACK_WIDTH, height: BAR_THICKNESS },
  change: { minWidth: 56 },
});
