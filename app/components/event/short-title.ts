import type { Standing } from '@egx/rules/events';
import type { Localized } from '@egx/rules/language';
import { upperFirst } from 'es-toolkit';

interface TitledEvent {
  titleAr: string | null;
  titleEn: string | null;
  standing: Standing;
}

interface NamedCompany {
  shortNameAr: string | null;
  shortNameEn: string | null;
}

/** Only our own wording puts a name in guillemets. The noun before it becomes definite once the name is gone. */
const ARABIC_LEAD = /^(?:(أرباح|خسائر) )?«([^»]+)» (?:– )?/;
/** A dash, a results phrase or a verb. Any other word may continue the name: "Fawry for Banking Technology". */
const ENGLISH_PREDICATE = /^ (?:– |(?=(?:consolidated|standalone|profit|loss|turned|to|[a-z]+s) ))/;

/** Drops the company's name from the start of a filing's title, for a place that shows the name above it. */
export function getShortTitle(
  { titleAr, titleEn, standing }: TitledEvent,
  company: NamedCompany | undefined,
): Localized<string | null> {
  if (!company || standing !== 'official') return { ar: titleAr, en: titleEn };
  return {
    ar: titleAr && removeArabicName(titleAr, company.shortNameAr),
    en: titleEn && removeEnglishName(titleEn, company.shortNameEn),
  };
}

function removeArabicName(title: string, name: string | null): string {
  const [lead = '', noun, quotedName] = ARABIC_LEAD.exec(title) ?? [];
  if (!name || quotedName !== name) return title;
  return `${noun ? `ال${noun} ` : ''}${title.slice(lead.length)}`;
}

function removeEnglishName(title: string, name: string | null): string {
  const remainder = name && title.startsWith(name) ? title.slice(name.length) : '';
  return ENGLISH_PREDICATE.test(remainder) ? upperFirst(remainder.replace(ENGLISH_PREDICATE, '')) : title;
}
