import type { Localized } from '@egx/rules/language';
import { partition, uniqBy } from 'es-toolkit';
import type { MarketFeed, Publisher } from '../model/market-feed';
import type { SourceItem } from '../model/source-item';

const PUBLISHER_NAMES = new Map<string, Localized>([
  ['egx', { ar: 'البورصة المصرية', en: 'Egyptian Exchange' }],
  ['fra', { ar: 'الهيئة العامة للرقابة المالية', en: 'Financial Regulatory Authority' }],
  ['cbe', { ar: 'البنك المركزي المصري', en: 'Central Bank of Egypt' }],
  ['alarabiya.net', { ar: 'العربية', en: 'Al Arabiya' }],
  ['alborsaanews.com', { ar: 'جريدة البورصة', en: 'Al Borsa' }],
  ['almalnews.com', { ar: 'جريدة المال', en: 'Al Mal' }],
  ['almasryalyoum.com', { ar: 'المصري اليوم', en: 'Al-Masry Al-Youm' }],
  ['amwalalghad.com', { ar: 'أموال الغد', en: 'Amwal Al Ghad' }],
  ['asharqbusiness.com', { ar: 'اقتصاد الشرق', en: 'Asharq Business' }],
  ['cnbcarabia.com', { ar: 'CNBC عربية', en: 'CNBC Arabia' }],
  ['dailynewsegypt.com', { ar: 'ديلي نيوز إيجيبت', en: 'Daily News Egypt' }],
  ['enterpriseam.com', { ar: 'إنتربرايز', en: 'EnterpriseAM' }],
  ['gate.ahram.org.eg', { ar: 'بوابة الأهرام', en: 'Al-Ahram Gate' }],
  ['hapijournal.com', { ar: 'جريدة حابي', en: 'Hapi Journal' }],
  ['masrawy.com', { ar: 'مصراوي', en: 'Masrawy' }],
  ['youm7.com', { ar: 'اليوم السابع', en: 'Youm7' }],
]);

/** Prefers the name in the operator's settings, then the bundled name, then the source's name. */
export function getPublisherName(
  { publisher, sourceName }: Pick<SourceItem, 'publisher' | 'sourceName'>,
  feeds: readonly MarketFeed[],
): Localized {
  const configuredName = feeds.find((feed) => feed.publisher?.id === publisher)?.publisher?.name;
  return configuredName ?? PUBLISHER_NAMES.get(publisher) ?? { ar: sourceName, en: sourceName };
}

export type PublisherGroups = Record<'official' | 'press', Publisher[]>;

/** Returns the publishers of `feeds`, in the order of the operator's file. */
export function groupPublishers(feeds: readonly MarketFeed[]): PublisherGroups {
  const [officialFeeds, pressFeeds] = partition(feeds, ({ isOfficial = false }) => isOfficial);
  return { official: listPublishers(officialFeeds), press: listPublishers(pressFeeds) };
}

function listPublishers(feeds: MarketFeed[]): Publisher[] {
  return uniqBy(
    feeds.flatMap(({ publisher }) => publisher ?? []),
    ({ id }) => id,
  );
}
