import { LANGUAGES, type Language } from '@egx/rules/language';
import { hasAdvice, TEXT_FIELDS_BY_LANGUAGE, type TextField } from '@egx/rules/review';
import { useLingui } from '@lingui/react/macro';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';
import { LANGUAGE_NAMES, useLanguage } from '../../../i18n/language';
import { openTextEditor } from '../../../navigation/review-routes';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { ChipGroup } from '../../../ui/chip';
import { Column, Row } from '../../../ui/layout';
import { SectionHeading } from '../../../ui/screen';
import { Tag } from '../../../ui/tag';
import { Text } from '../../../ui/text';
import { QuotedText } from '../quoted-text';
import { TEXT_FIELD_LABELS } from '../review-labels';
import type { ReviewEvent, ReviewEventProps } from './review-event';
import { SourceCard } from './source-card';
import { selectSourceTexts } from './source-text';

/** The event's text above its sources' text, in one language at a time. */
export function TextComparison(props: ReviewEventProps): ReactNode {
  const { t } = useLingui();
  const { event } = props;
  const interfaceLanguage = useLanguage();
  const [language, setLanguage] = useState(() => findAdviceLanguage(event) ?? interfaceLanguage);
  const fields = TEXT_FIELDS_BY_LANGUAGE[language].filter((field) => event[field]);
  const sources = selectSourceTexts(event, language);
  return (
    <>
      <SectionHeading>{t`Text for readers`}</SectionHeading>
      <ChipGroup
        label={t`Language of the text`}
        options={LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))}
        value={language}
        onChange={setLanguage}
      />
      <Card>
        {fields.map((field) => (
          <FieldText key={field} event={event} field={field} />
        ))}
        {fields.length === 0 && (
          <Text color="muted">{t`There is no text in this language, so readers see the other.`}</Text>
        )}
        <Button
          variant="secondary"
          icon={Pencil}
          label={t`Edit the text`}
          onPress={() => openTextEditor(event.id)}
        />
      </Card>
      <SectionHeading>{t`Sources`}</SectionHeading>
      {sources.map((source, index) => (
        <SourceCard
          key={source.reportKey}
          source={source}
          isInitiallyOpen={index === 0}
          canSplit={sources.length > 1}
          {...props}
        />
      ))}
    </>
  );
}

function hasFieldAdvice(event: ReviewEvent, field: TextField): boolean {
  return hasAdvice(event, field, event.review.editedFields.includes(field));
}

function findAdviceLanguage(event: ReviewEvent): Language | undefined {
  return LANGUAGES.find((language) =>
    TEXT_FIELDS_BY_LANGUAGE[language].some((field) => hasFieldAdvice(event, field)),
  );
}

function FieldText({ event, field }: { event: ReviewEvent; field: TextField }): ReactNode {
  const { t } = useLingui();
  return (
    <Column>
      <Row gap="sm" wraps>
        <Text variant="caption" color="muted">
          {t(TEXT_FIELD_LABELS[field])}
        </Text>
        {event.review.editedFields.includes(field) && <Tag variant="neutral" label={t`Edited`} />}
        {hasFieldAdvice(event, field) && <Tag variant="warning" label={t`Contains advice`} />}
      </Row>
      <QuotedText text={event[field]} />
    </Column>
  );
}
