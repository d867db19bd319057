import { LEGAL_NOTICE } from '@egx/rules/legal-notice';
import type { FastifyInstance } from 'fastify';
import { DELETION_TEXTS } from './deletion-texts';
import { getPageLanguage, sendPage } from './layout';

const TEMPLATE = `{{#sections}}
<section>
<h2>{{heading}}</h2>
{{#paragraphs}}<p>{{.}}</p>{{/paragraphs}}
</section>
{{/sections}}
<p class="centered"><a href="/delete-account?lang={{lang}}">{{deletionTitle}}</a></p>`;

export function addPrivacyRoute(http: FastifyInstance): void {
  http.get('/privacy', (request, reply) => {
    const lang = getPageLanguage(request);
    const { title, sections } = LEGAL_NOTICE[lang];
    const values = { sections, deletionTitle: DELETION_TEXTS[lang].title };
    return sendPage(reply, { lang, title, template: TEMPLATE, values });
  });
}
