import { readFile } from 'node:fs/promises';
import { formatBidiLine } from '@egx/rules/bidi';
import { formatMarketDateTime } from '@egx/rules/format-date';
import { DISCLAIMER, getStandingLabel } from '@egx/rules/labels';
import { selectText, type Language, type Localized, type TaggedText } from '@egx/rules/language';
import { getEventUrl } from '@egx/rules/share';
import { selectReports } from '@egx/rules/sources';
import type { FastifyInstance } from 'fastify';
import { findPublishedEvent } from '../events/lookup';
import { composeStateNote } from '../events/matters/wording';
import { listEventSources, type PublicSource } from '../events/sources';
import type { EventRow } from '../events/tables';
import { ACTION_COSTS } from '../platform/http/limits';
import { resolveServerPath } from '../platform/paths';
import type { Runtime } from '../runtime';
import { getPageLanguage, sendPage } from './layout';

const TEXTS = {
  ar: {
    why: 'لماذا يهمك؟',
    summary: 'الملخص',
    sources: 'المصادر',
    openLatest: 'اقرأ آخر تحديث',
    openApp: 'افتح في التطبيق',
    missingTitle: 'هذا الخبر غير متاح',
    missingMessage: 'ربما سُحب الخبر، أو أن الرابط ناقص.',
  },
  en: {
    why: 'Why it matters',
    summary: 'Summary',
    sources: 'Sources',
    openLatest: 'Read the latest update',
    openApp: 'Open in the app',
    missingTitle: 'This event is not available',
    missingMessage: 'It may have been withdrawn, or the link is incomplete.',
  },
};

const HEAD_TEMPLATE = `<meta property="og:type" content="article">
<meta property="og:site_name" content="{{appName}}">
<meta property="og:title" content="{{title}}">
<meta property="og:description" content="{{standingLabel}} · {{time}}">
<meta property="og:url" content="{{url}}">
<meta property="og:image" content="{{origin}}/share-image.png">`;

const TEMPLATE = `<p class="row"><b class="standing {{standing}}">{{standingLabel}}</b> <small>{{time}}</small></p>
{{#stateNote.length}}
<section class="state">
{{#stateNote}}<p>{{text}}</p>{{/stateNote}}
{{#latestUrl}}<a href="{{latestUrl}}">{{texts.openLatest}}</a>{{/latestUrl}}
</section>
{{/stateNote.length}}
{{#sections}}
<section>
<h2>{{heading}}</h2>
{{#paragraphs}}<p lang="{{language}}" dir="auto">{{text}}</p>{{/paragraphs}}
</section>
{{/sections}}
<a class="button" href="egxnews://event/{{id}}">{{texts.openApp}}</a>
<p class="row stores">{{#stores}}<a href="{{url}}">{{name}}</a>{{/stores}}</p>
<section>
<h2>{{texts.sources}}</h2>
{{#sources}}
<p class="source">{{#link}}<a href="{{link}}">{{name}}</a>{{/link}}{{^link}}{{name}}{{/link}} <small>{{time}}</small></p>
{{/sources}}
</section>
<p class="centered"><small>{{disclaimer}}</small></p>`;

/** The page behind a shared link. */
export function addEventRoutes(http: FastifyInstance, runtime: Runtime): void {
  const config = { cost: ACTION_COSTS.sharePage };
  http.get<{ Params: { id: string } }>('/event/:id', { config }, async (request, reply) => {
    const lang = getPageLanguage(request);
    const texts = TEXTS[lang];
    // A cached copy would outlive a denial or a withdrawal.
    reply.header('cache-control', 'no-cache');
    const event = await findPublishedEvent(runtime.db, request.params.id);
    if (!event) {
      const template = '<p>{{missingMessage}}</p>';
      return sendPage(reply.code(404), { lang, title: texts.missingTitle, template, values: texts });
    }

    const sources = (await listEventSources(runtime, [event.id])).get(event.id) ?? [];
    const origin = `${request.protocol}://${request.host}`;
    const title = selectText({ ar: event.titleAr, en: event.titleEn }, lang);
    return sendPage(reply, {
      lang,
      title: formatBidiLine(title?.text ?? ''),
      titleLang: title?.language,
      headTemplate: HEAD_TEMPLATE,
      template: TEMPLATE,
      values: {
        ...toEventValues(event, sources, lang),
        texts,
        origin,
        url: getEventUrl(origin, event.id, lang),
        stores: runtime.config.appLinks.stores,
        disclaimer: DISCLAIMER[lang],
      },
    });
  });

  http.get('/share-image.png', (_request, reply) => {
    reply.type('image/png').header('cache-control', 'max-age=86400');
    return readFile(resolveServerPath('data/share-image.png'));
  });
}

function toEventValues(event: EventRow, sources: PublicSource[], lang: Language): object {
  const latestEventId = event.development?.latestEventId;
  return {
    id: event.id,
    stateNote: toParagraphs(composeStateNote(event) ?? { ar: null, en: null }, lang),
    latestUrl: latestEventId && getEventUrl('', latestEventId, lang),
    standing: event.standing,
    standingLabel: getStandingLabel(event.standing, event.reading.topic)[lang],
    time: formatMarketDateTime(event.rankedAt, lang),
    sections: [
      { heading: TEXTS[lang].why, paragraphs: toParagraphs({ ar: event.whyAr, en: event.whyEn }, lang) },
      {
        heading: TEXTS[lang].summary,
        paragraphs: toParagraphs({ ar: event.summaryAr, en: event.summaryEn }, lang),
      },
    ].filter(({ paragraphs }) => paragraphs.length > 0),
    sources: selectReports(sources, lang).map((source) => ({
      name: source.publisherName[lang],
      link: source.url,
      time: formatMarketDateTime(source.publishedAt, lang),
    })),
  };
}

function toParagraphs(translations: Localized<string | null>, lang: Language): TaggedText[] {
  const selected = selectText(translations, lang);
  return selected?.text.split('\n').map((line) => ({ ...selected, text: formatBidiLine(line) })) ?? [];
}
