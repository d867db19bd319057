import { ABOUT_TEXTS, getTelephoneUrl } from '@egx/rules/about';
import { isolateLtr } from '@egx/rules/format';
import { detectLanguage } from '@egx/rules/language';
import { useLingui } from '@lingui/react/macro';
import Mail from 'lucide-react-native/icons/mail';
import Newspaper from 'lucide-react-native/icons/newspaper';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { useQuery } from 'urql';
import { graphql, type ResultOf } from '../../api/graphql';
import { QueryFallback } from '../../api/query-fallback';
import { useLanguage } from '../../i18n/language';
import { Card, ListCard } from '../../ui/card';
import { BackHeader } from '../../ui/header';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Screen, ScreenScroll, SectionHeading } from '../../ui/screen';
import { Text } from '../../ui/text';
import { showToast } from '../../ui/toast';

const AboutQuery = graphql(`
  query About {
    about {
      publisher {
        ar: nameAr
        en: nameEn
      }
      address
      email
      phone
      officialSources {
        ar: nameAr
        en: nameEn
      }
      pressSources {
        ar: nameAr
        en: nameEn
      }
    }
  }
`);

type About = ResultOf<typeof AboutQuery>['about'];

export function AboutScreen(): ReactNode {
  const { title, introduction, sections } = ABOUT_TEXTS[useLanguage()];
  const [result, reexecuteQuery] = useQuery({ query: AboutQuery });
  const about = result.data?.about;
  return (
    <Screen>
      <BackHeader title={title} />
      <ScreenScroll>
        <Text>{introduction}</Text>
        {about ? (
          <>
            <ContactSection about={about} />
            <SourcesSection about={about} />
          </>
        ) : (
          <QueryFallback result={result} onRetry={reexecuteQuery} cardCount={1} />
        )}
        {sections.map(({ heading, paragraphs }) => (
          <Section key={heading} heading={heading}>
            {paragraphs.map((paragraph) => (
              <Text key={paragraph}>{paragraph}</Text>
            ))}
          </Section>
        ))}
      </ScreenScroll>
    </Screen>
  );
}

function ContactSection({ about: { publisher, address, email, phone } }: { about: About }): ReactNode {
  const { t } = useLingui();
  const language = useLanguage();

  function openContactUrl(url: string): void {
    Linking.openURL(url).catch(() => showToast({ message: t`No app on this phone can open it` }));
  }

  return (
    <>
      <SectionHeading>{ABOUT_TEXTS[language].contactHeading}</SectionHeading>
      <ListCard>
        <ListRow
          icon={Newspaper}
          title={isolateIfLatin(publisher[language])}
          subtitle={address ? isolateIfLatin(address) : undefined}
        />
        <ListRow icon={Mail} title={isolateLtr(email)} onPress={() => openContactUrl(`mailto:${email}`)} />
        {phone && (
          <ListRow
            icon={Phone}
            title={isolateLtr(phone)}
            onPress={() => openContactUrl(getTelephoneUrl(phone))}
          />
        )}
      </ListCard>
    </>
  );
}

/** In an Arabic layout, the number of "12 Tahrir Street" would otherwise move to its end. */
function isolateIfLatin(text: string): string {
  return detectLanguage(text) === 'en' ? isolateLtr(text) : text;
}

function SourcesSection({ about }: { about: About }): ReactNode {
  const language = useLanguage();
  const texts = ABOUT_TEXTS[language];
  const groups = [
    { label: texts.officialSourcesLabel, names: about.officialSources },
    { label: texts.pressSourcesLabel, names: about.pressSources },
  ].filter(({ names }) => names.length > 0);
  if (groups.length === 0) return null;
  return (
    <Section heading={texts.sourcesHeading}>
      {groups.map(({ label, names }) => (
        <Column key={label}>
          <Text variant="label" color="muted">
            {label}
          </Text>
          <Text>{names.map((name) => name[language]).join(texts.listSeparator)}</Text>
        </Column>
      ))}
    </Section>
  );
}

function Section({ heading, children }: { heading: string; children: ReactNode }): ReactNode {
  return (
    <>
      <SectionHeading>{heading}</SectionHeading>
      <Card>{children}</Card>
    </>
  );
}
