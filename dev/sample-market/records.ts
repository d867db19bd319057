import { LANGUAGES, type Language, type Localized } from '@egx/rules/language';
import type { ItemKind, ItemRecord } from '@egx/server/model/market-feed';
import type { DateTime } from 'luxon';
import type { Issuer } from './issuers';
import { getSeededNumber } from './random';

interface Outlet {
  name: string;
  domain: string;
  lang: Language;
}

/** Invented outlets, on domains that are reserved for examples. */
export const OUTLETS = {
  daftar: { name: 'دفتر السوق', domain: 'daftar.example', lang: 'ar' },
  jaras: { name: 'جرس الجلسة', domain: 'jaras.example', lang: 'ar' },
  mizan: { name: 'ميزان الأسهم', domain: 'mizan.example', lang: 'ar' },
  ledger: { name: 'Nile Ledger', domain: 'nile-ledger.example', lang: 'en' },
} satisfies Record<string, Outlet>;

interface OfficialText {
  title: Localized;
  body: Localized;
  kind?: ItemKind;
  sourceName?: 'EGX' | 'CBE';
}

/** Returns an official notice in both languages, under one `sourceId`. */
export function createNotice(
  time: DateTime,
  { title, body, kind = 'disclosure', sourceName = 'EGX' }: OfficialText,
): ItemRecord[] {
  const sourceId = createSourceId(time, title.en);
  return LANGUAGES.map((lang) => ({
    kind,
    sourceName,
    sourceId,
    lang,
    title: title[lang],
    body: body[lang],
    publishedAt: time.toJSDate().toISOString(),
    url: `https://${sourceName.toLowerCase()}.example/${lang}/news/${sourceId}`,
  }));
}

/** Returns a notice whose body starts with the exchange's company header. */
export function createFiling(time: DateTime, issuer: Issuer, text: OfficialText): ItemRecord[] {
  const { nameAr, nameEn, isin, symbol } = issuer;
  return createNotice(time, {
    ...text,
    body: {
      ar: `اسم الشركة : ${nameAr}\nكود الترقيم الدولي : ${isin}\nكود رويترز : ${symbol}\n${text.body.ar}`,
      en: `Company Name : ${nameEn}\nISIN Code : ${isin}\nReuters Code : ${symbol}\n${text.body.en}`,
    },
  });
}

/** Returns a filing whose body is free text instead of labelled fields. */
export function createRelease(time: DateTime, issuer: Issuer, { title, body }: OfficialText): ItemRecord[] {
  return createFiling(time, issuer, {
    title,
    body: { ar: `مضمون الإعلان :\n${body.ar}`, en: `Content :\n${body.en}` },
  });
}

export function createArticle(time: DateTime, outlet: Outlet, title: string, lead = ''): ItemRecord {
  const sourceId = createSourceId(time, title);
  return {
    kind: 'news',
    sourceName: outlet.name,
    publisher: outlet.domain,
    sourceId,
    lang: outlet.lang,
    title,
    body: lead,
    publishedAt: time.toJSDate().toISOString(),
    url: `https://${outlet.domain}/articles/${sourceId}`,
  };
}

/** Formats a company as filing titles name it. */
export function formatIssuer({ nameAr, nameEn, symbol }: Issuer): Localized {
  return { ar: `${nameAr} (${symbol})`, en: `${nameEn} (${symbol})` };
}

function createSourceId(time: DateTime, title: string): string {
  return getSeededNumber(`${time.toMillis()}:${title}`, 1e9, 1e10).toFixed(0);
}
