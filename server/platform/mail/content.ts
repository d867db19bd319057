import type { Language } from '@egx/rules/language';
import { compact } from 'es-toolkit';
import Mustache from 'mustache';

export interface MailContent {
  lang: Language;
  subject: string;
  introduction: string;
  code?: string;
  footnote: string;
}

const HTML_TEMPLATE = `<div lang="{{lang}}" dir="{{direction}}" style="font:16px/1.7 sans-serif">
<p>{{introduction}}</p>
{{#code}}<p><b dir="ltr" style="font-size:28px;letter-spacing:4px">{{code}}</b></p>{{/code}}
<p>{{footnote}}</p>
</div>`;

export function renderMailBodies(content: MailContent): { text: string; html: string } {
  return {
    text: compact([content.introduction, content.code, content.footnote]).join('\n\n'),
    html: Mustache.render(HTML_TEMPLATE, { ...content, direction: content.lang === 'ar' ? 'rtl' : 'ltr' }),
  };
}
