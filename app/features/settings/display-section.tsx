import { LANGUAGES } from '@egx/rules/language';
import { useLingui } from '@lingui/react/macro';
import Languages from 'lucide-react-native/icons/languages';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import type { ReactNode } from 'react';
import { LANGUAGE_NAMES } from '../../i18n/language';
import { updatePreferences, usePreferences } from '../../stores/preferences';
import { ListCard } from '../../ui/card';
import { ChoiceRow } from '../../ui/choice-row';
import { SectionHeading } from '../../ui/screen';

export function DisplaySection(): ReactNode {
  const { t } = useLingui();
  const preferences = usePreferences();
  return (
    <>
      <SectionHeading>{t`Display`}</SectionHeading>
      <ListCard>
        <ChoiceRow
          icon={Languages}
          label={t`Language`}
          options={LANGUAGES.map((language) => ({ value: language, label: LANGUAGE_NAMES[language] }))}
          value={preferences.language}
          onChange={(language) => updatePreferences({ language })}
        />
        <ChoiceRow
          icon={SunMoon}
          label={t`Appearance`}
          options={[
            { value: 'system', label: t`Automatic` },
            { value: 'light', label: t`Light` },
            { value: 'dark', label: t`Dark` },
          ]}
          value={preferences.appearance}
          onChange={(appearance) => updatePreferences({ appearance })}
        />
      </ListCard>
    </>
  );
}
