import type { Language } from '@egx/rules/language';
import { useLingui } from '@lingui/react/macro';
import { compact } from 'es-toolkit';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import Newspaper from 'lucide-react-native/icons/newspaper';
import Search from 'lucide-react-native/icons/search';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { getCompanyName } from '../../components/company/company-name';
import { EventText } from '../../components/event/event-text';
import { useLanguage } from '../../i18n/language';
import { Icon, type IconSource } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { LiveRegion } from '../../ui/live-region';
import { Text } from '../../ui/text';
import { RADIUS, SPACING, useColors, type ColorName } from '../../ui/theme';
import { useDateFormatter } from '../../ui/use-date-formatter';
import type { MessageCheck } from './check-query';

interface Appearance {
  icon: IconSource;
  color: ColorName;
  background: ColorName;
}

/** Also for a verdict that only a newer server knows. */
const NEUTRAL_APPEARANCE: Appearance = { icon: Search, color: 'text', background: 'fill' };
const APPEARANCES: Partial<Record<MessageCheck['verdict'], Appearance>> = {
  official: { icon: BadgeCheck, color: 'brand', background: 'brandSoft' },
  differs: { icon: TriangleAlert, color: 'warning', background: 'warningSoft' },
  denied: { icon: CircleSlash, color: 'warning', background: 'warningSoft' },
  reported: { ...NEUTRAL_APPEARANCE, icon: Newspaper },
};

export function VerdictCard({ check }: { check: MessageCheck }): ReactNode {
  const { t } = useLingui();
  const language = useLanguage();
  const colors = useColors();
  const time = useDateFormatter().formatTimestamp(check.checkedAt);
  const { verdict, differences, event } = check;
  const { icon, color, background } = APPEARANCES[verdict] ?? NEUTRAL_APPEARANCE;
  const headline = language === 'ar' ? check.headlineAr : check.headlineEn;
  return (
    <LiveRegion
      role="status"
      message={headline}
      style={[styles.card, { backgroundColor: colors[background] }]}
    >
      <Column gap="xxs">
        {verdict !== 'unclear' && (
          <Row gap="sm">
            <Icon source={icon} size={18} color={color} />
            <Text variant="labelStrong" color={color}>
              {describeSubject(check, language)}
            </Text>
          </Row>
        )}
        <Text role="heading" aria-level={2} variant="title" color={color}>
          {headline}
        </Text>
      </Column>
      {differences.map((difference) => (
        <Difference
          key={difference.publishedEn}
          difference={difference}
          sourceLabel={verdict === 'reported' ? t`As reported` : t`As filed`}
        />
      ))}
      {verdict === 'nothing_found' ? (
        <Text>{t`This does not mean that the message is wrong. Companies must file material news with the exchange.`}</Text>
      ) : (
        event &&
        differences.length === 0 && <EventText variant="bodyStrong" ar={event.titleAr} en={event.titleEn} />
      )}
      {verdict === 'unclear' ? (
        <Text>{t`Add the name or symbol of a listed company, then check again.`}</Text>
      ) : (
        <Text variant="caption" color="muted">{t`Filings checked up to: ${time}`}</Text>
      )}
    </LiveRegion>
  );
}

/** `Fawry · Cash dividend`. */
export function describeSubject(
  { companies: [company], subjectAr, subjectEn }: MessageCheck,
  language: Language,
): string {
  const name = company && getCompanyName(company, language);
  return compact([name, language === 'ar' ? subjectAr : subjectEn]).join(' · ');
}

interface DifferenceProps {
  difference: MessageCheck['differences'][number];
  sourceLabel: string;
}

function Difference({ difference, sourceLabel }: DifferenceProps): ReactNode {
  const { t } = useLingui();
  const isArabic = useLanguage() === 'ar';
  const published = isArabic ? difference.publishedAr : difference.publishedEn;
  const variant = published && /^(?:[A-Z]{3}\s)?\d/.test(published) ? 'title' : 'headline';
  return (
    <Row gap="md" align="flex-start">
      <Column grows>
        <Text variant="caption" color="muted">{t`In the message`}</Text>
        <Text variant={variant} color="muted">
          {isArabic ? difference.claimedAr : difference.claimedEn}
        </Text>
      </Column>
      <Column grows>
        <Text variant="caption" color="muted">
          {sourceLabel}
        </Text>
        <Text variant={variant}>{published ?? t`We did not find this`}</Text>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: SPACING.lg, borderRadius: RADIUS.lg },
});
