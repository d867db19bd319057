import { LANGUAGES } from '@egx/rules/language';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { LANGUAGE_NAMES, useLanguage } from '../../i18n/language';
import { Button } from '../../ui/button';
import { PressableCard } from '../../ui/card';
import { CheckMark } from '../../ui/check-mark';
import { Column, Row } from '../../ui/layout';
import { Logo } from '../../ui/logo';
import { Screen, ScreenFooter, ScreenScroll, SectionHeading } from '../../ui/screen';
import { Text } from '../../ui/text';
import { createThemedStyles, SPACING } from '../../ui/theme';
import { updatePreferences } from '../settings/preferences';

export function LanguageStep({ onNext }: { onNext: () => void }): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const selectedLanguage = useLanguage();
  return (
    <Screen>
      <ScreenScroll>
        <Column gap="lg" justify="center" style={styles.introduction}>
          <Logo size={76} />
          <Text role="heading" variant="display">{t`Know what happened to your stocks`}</Text>
          <Text color="muted">
            {t`Egyptian Exchange filings and market news: each event once, ranked by importance and explained in plain words.`}
          </Text>
        </Column>
        <SectionHeading>{t`Choose your language`}</SectionHeading>
        <Column role="radiogroup" aria-label={t`Language`} gap="sm">
          {LANGUAGES.map((language) => (
            <PressableCard
              key={language}
              role="radio"
              aria-checked={language === selectedLanguage}
              style={language === selectedLanguage && styles.selectedOption}
              onPress={() => updatePreferences({ language })}
            >
              <Row justify="space-between">
                <Text variant="headline" language={language}>
                  {LANGUAGE_NAMES[language]}
                </Text>
                <CheckMark isChecked={language === selectedLanguage} />
              </Row>
            </PressableCard>
          ))}
        </Column>
      </ScreenScroll>
      <ScreenFooter>
        <Button label={t`Continue`} onPress={onNext} />
      </ScreenFooter>
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  introduction: { flexGrow: 1, paddingVertical: SPACING.xl },
  selectedOption: { borderColor: colors.brand },
}));
