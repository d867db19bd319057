import { ABOUT_TEXTS } from '@egx/rules/about';
import { APP_NAME } from '@egx/rules/labels';
import { LANGUAGES, type Language } from '@egx/rules/language';
import { LEGAL_NOTICE } from '@egx/rules/legal-notice';
import type { FastifyReply, FastifyRequest } from 'fastify';
import Mustache from 'mustache';
import { STYLESHEET } from './stylesheet';

const LAYOUT_TEMPLATE = `<!doctype html>
<html lang="{{lang}}" dir="{{direction}}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>{{title}}</title>
<link rel="icon" href="/share-image.png">
{{> head}}
<style>${STYLESHEET}</style>
</head>
<body>
<nav>
<b><img src="/share-image.png" alt="" width="32" height="32">{{appName}}</b>
<a href="?lang={{otherLang}}" lang="{{otherLang}}">{{otherLanguageName}}</a>
</nav>
<main>
<h1 lang="{{titleLang}}" dir="auto">{{title}}</h1>
{{> content}}
</main>
<footer class="row"><a href="/?lang={{lang}}#contact">{{contactTitle}}</a> <a href="/privacy?lang={{lang}}">{{noticeTitle}}</a></footer>
</body>
</html>`;

const LAYOUT_VALUES = {
  ar: { direction: 'rtl', otherLang: 'en', otherLanguageName: 'English' },
  en: { direction: 'ltr', otherLang: 'ar', otherLanguageName: 'العربية' },
};

interface Page {
  lang: Language;
  title: string;
  /** Defaults to `lang`. */
  titleLang?: Language;
  /** A constant Mustache template. Variable text goes in `values`, which `{{name}}` escapes. */
  template: string;
  /** Like `template`, for the document's head. */
  headTemplate?: string;
  values: object;
}

export function sendPage(
  reply: FastifyReply,
  { lang, title, titleLang = lang, template, headTemplate = '', values }: Page,
): FastifyReply {
  const view = {
    ...values,
    ...LAYOUT_VALUES[lang],
    lang,
    title,
    titleLang,
    appName: APP_NAME[lang],
    contactTitle: ABOUT_TEXTS[lang].contactHeading,
    noticeTitle: LEGAL_NOTICE[lang].title,
  };
  return reply
    .type('text/html; charset=utf-8')
    .send(Mustache.render(LAYOUT_TEMPLATE, view, { head: headTemplate, content: template }));
}

/** Reads the `lang` query parameter. The default is Arabic. */
export function getPageLanguage(request: FastifyRequest): Language {
  // A request whose URL the router refused has no parsed query.
  const { lang } = (request.query ?? {}) as { lang?: unknown };
  return LANGUAGES.find((language) => language === lang) ?? 'ar';
}
