import { ABOUT_TEXTS, getTelephoneUrl } from '@egx/rules/about';
import { DISCLAIMER } from '@egx/rules/labels';
import type { Language, Localized } from '@egx/rules/language';
import type { FastifyInstance } from 'fastify';
import type { MarketFeed } from '../model/market-feed';
import type { Runtime } from '../runtime';
import { groupPublishers } from '../sources/publishers';
import { getPageLanguage, sendPage } from './layout';

const HEADLINE: Localized = {
  ar: 'اعرف ما حدث لأسهمك في البورصة المصرية',
  en: 'Know what happened to your EGX stocks',
};

const HEAD_TEMPLATE = '<meta name="description" content="{{texts.introduction}}">';

const TEMPLATE = `<p>{{texts.introduction}}</p>
{{#stores}}<a class="button" href="{{url}}">{{name}}</a>{{/stores}}
<section id="contact">
<h2>{{texts.contactHeading}}</h2>
<p><b><bdi>{{publisherName}}</bdi></b></p>
{{#address}}<p><bdi>{{address}}</bdi></p>{{/address}}
<p><a href="mailto:{{email}}" dir="ltr">{{email}}</a></p>
{{#phone}}<p><a href="{{phoneUrl}}" dir="ltr">{{phone}}</a></p>{{/phone}}
</section>
{{#sourceGroups.length}}
<section>
<h2>{{texts.sourcesHeading}}</h2>
{{#sourceGroups}}<p><small>{{label}}</small><br>{{names}}</p>{{/sourceGroups}}
</section>
{{/sourceGroups.length}}
{{#texts.sections}}
<section>
<h2>{{heading}}</h2>
{{#paragraphs}}<p>{{.}}</p>{{/paragraphs}}
</section>
{{/texts.sections}}
<p class="centered"><small>{{disclaimer}}</small></p>`;

export function addLandingRoute(http: FastifyInstance, { config, feeds }: Runtime): void {
  const { name, address, email, phone } = config.operator;
  http.get('/', (request, reply) => {
    const lang = getPageLanguage(request);
    const values = {
      texts: ABOUT_TEXTS[lang],
      stores: config.appLinks.stores,
      publisherName: name[lang],
      address,
      email,
      phone,
      phoneUrl: phone && getTelephoneUrl(phone),
      sourceGroups: listSourceGroups(feeds, lang),
      disclaimer: DISCLAIMER[lang],
    };
    return sendPage(reply, {
      lang,
      title: HEADLINE[lang],
      headTemplate: HEAD_TEMPLATE,
      template: TEMPLATE,
      values,
    });
  });
}

function listSourceGroups(feeds: MarketFeed[], lang: Language): { label: string; names: string }[] {
  const { officialSourcesLabel, pressSourcesLabel, listSeparator } = ABOUT_TEXTS[lang];
  const { official, press } = groupPublishers(feeds);
  return [
    { label: officialSourcesLabel, names: official.map(({ name }) => name[lang]).join(listSeparator) },
    { label: pressSourcesLabel, names: press.map(({ name }) => name[lang]).join(listSeparator) },
  ].filter(({ names }) => names);
}
