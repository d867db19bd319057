import { LANGUAGES } from '@egx/rules/language';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { LANGUAGE_NAMES, useLanguage } from '../../i18n/language';
import { updatePreferences } from '../../stores/preferences';
import { Button } from '../../ui/button';
import { PressableCard } from '../../ui/card';
import { CheckMark } from '../../ui/check-mark';
import { Column, Row } from '../../ui/layout';
import { Screen, ScreenFooter, ScreenScroll } from '../../ui/screen';
import { Text } from '../../ui/text';
import { createThemedStyles, MAX_TITLE_FONT_SCALE, SPACING } from '../../ui/theme';
import { WelcomePicture } from './welcome-picture';

export function LanguageStep({ onNext }: { onNext: () => void }): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const selectedLanguage = useLanguage();
  return (
    <Screen>
      <ScreenScroll tabIndex={0}>
        <WelcomePicture />
        <Column gap="xs">
          <Text role="heading" variant="title">{t`Know what happened to your stocks`}</Text>
          <Text color="muted">
            {t`Egyptian Exchange filings and market news: each event once, ranked by importance and explained in plain words.`}
          </Text>
        </Column>
      </ScreenScroll>
      <ScreenFooter>
        <Row role="radiogroup" aria-label={t`Language`} gap="sm" wraps>
          {LANGUAGES.map((language) => (
            <PressableCard
              key={language}
              role="radio"
              aria-checked={language === selectedLanguage}
              style={[styles.option, language === selectedLanguage && styles.selectedOption]}
              onPress={() => updatePreferences({ language })}
            >
              <Row gap="xs" justify="space-between">
                <Text variant="bodyStrong" language={language} maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}>
                  {LANGUAGE_NAMES[language]}
                </Text>
                <CheckMark isChecked={language === selectedLanguage} />
              </Row>
            </PressableCard>
          ))}
        </Row>
        <Button label={t`Continue`} maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE} onPress={onNext} />
      </ScreenFooter>
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  option: { flexGrow: 1, minWidth: '45%', paddingHorizontal: SPACING.md },
  selectedOption: { borderColor: colors.brand },
}));
