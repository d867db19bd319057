import type { FastifyReply, FastifyRequest } from 'fastify';
import { getPageLanguage, sendPage } from './layout';

const TEXTS = {
  ar: {
    title: 'الصفحة غير موجودة',
    message: 'ربما يكون الرابط ناقصًا أو قديمًا.',
    homeLabel: 'الصفحة الرئيسية',
  },
  en: {
    title: 'Page not found',
    message: 'The link may be incomplete or out of date.',
    homeLabel: 'Home page',
  },
};

const TEMPLATE = `<p>{{message}}</p>
<a class="button" href="/?lang={{lang}}">{{homeLabel}}</a>`;

export function sendNotFoundPage(request: FastifyRequest, reply: FastifyReply): FastifyReply {
  const lang = getPageLanguage(request);
  return sendPage(reply.code(404), {
    lang,
    title: TEXTS[lang].title,
    template: TEMPLATE,
    values: TEXTS[lang],
  });
}
