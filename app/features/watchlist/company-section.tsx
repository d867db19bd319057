import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSavedCompanies } from '../../components/company/companies-query';
import { CompanyBadge } from '../../components/company/company-badge';
import { getCompanyName } from '../../components/company/company-name';
import { useLanguage } from '../../i18n/language';
import { bindFigures } from '../../ui/bind-figures';
import { PressableCard } from '../../ui/card';
import { useHasLargeText } from '../../ui/font-scale';
import { Column, Row } from '../../ui/layout';
import { SectionHeading } from '../../ui/screen';
import { Text } from '../../ui/text';

export interface CompanyRowProps {
  companyId: string;
  subtitle: string;
  figure?: string;
  figureNote?: string | null;
  onPress: () => void;
}

interface CompanySectionProps {
  heading: string;
  rows: CompanyRowProps[];
  /** See `useMountedRowCount`. */
  maxRowCount: number;
}

export function CompanySection({ heading, rows, maxRowCount }: CompanySectionProps): ReactNode {
  if (rows.length === 0 || maxRowCount <= 0) return null;
  return (
    <>
      <SectionHeading>{heading}</SectionHeading>
      {rows.slice(0, maxRowCount).map((row, index) => (
        <CompanyRow key={index} {...row} />
      ))}
    </>
  );
}

function CompanyRow({ companyId, subtitle, figure, figureNote, onPress }: CompanyRowProps): ReactNode {
  const language = useLanguage();
  const hasLargeText = useHasLargeText();
  const company = useSavedCompanies().find(({ id }) => id === companyId);
  const Layout = hasLargeText ? Column : Row;
  return (
    <PressableCard onPress={onPress}>
      <Layout gap={hasLargeText ? 'xxs' : 'md'}>
        {company && !hasLargeText && <CompanyBadge symbol={company.symbol} size={36} />}
        <Column grows={!hasLargeText}>
          <Text variant="labelStrong">{company ? getCompanyName(company, language) : companyId}</Text>
          <Text variant="caption" color="muted">
            {subtitle}
          </Text>
        </Column>
        {figure !== undefined && (
          <Column style={!hasLargeText && styles.figure}>
            <Text variant="labelStrong">{bindFigures(figure)}</Text>
            {figureNote && (
              <Text variant="caption" color="muted">
                {figureNote}
              </Text>
            )}
          </Column>
        )}
      </Layout>
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  figure: { maxWidth: '45%', alignItems: 'flex-end' },
});
