import { LANGUAGES, type Language, type Localized } from '@hanin/contract/language';
import { SUPPORT_FORM_PATH } from '@hanin/contract/support';
import escapeHtml from 'escape-html';
import * as z from 'zod';
import { languageOf } from '../../platform/http/language';
import type { Module } from '../../platform/module';
import { orRefuse } from '../../platform/refusal';
import { readEnvironment } from '../../platform/settings';
import { POLICIES, type Policy } from './texts';

const PolicySettings = z.object({ SUPPORT_CONTACT: z.string().optional() });
const CONTACT: Localized = { ko: '운영자 연락처', en: 'Contact the operator' };
const WRITE_TO_STAFF: Localized = { ko: '운영팀에 문의하기', en: 'Write to the staff' };

const STYLE = `:root{color-scheme:light dark}body{max-width:520px;margin:auto;padding:20px;font:16px/1.6 system-ui,sans-serif;word-break:keep-all;background:light-dark(#fcfaf5,#121714);color:light-dark(#17211b,#eceae2)}
h1,a{color:light-dark(#28533a,#a9d6b6)}h2{margin:28px 0 0;font-size:17px}p{margin:4px 0}nav{margin-top:32px}nav a{display:block;padding:10px 0}`;

function render(name: string, policy: Policy, language: Language, contact: string | undefined): string {
  const sections = [...policy.sections, ...(contact ? [{ heading: CONTACT, body: { ko: contact, en: contact } }] : [])];
  const links = [...POLICIES]
    .filter(([other]) => other !== name)
    .map(([other, { title }]) => `<a href="${other}?lang=${language}">${title[language]}</a>`);
  const translation =
    language === 'ko' ? '<a href="?lang=en" lang="en">English</a>' : '<a href="?lang=ko" lang="ko">한국어</a>';
  return `<!doctype html><html lang="${language}"><meta charset="utf-8"><meta name="viewport" content="width=device-width,initial-scale=1">
<title>${policy.title[language]}</title><style>${STYLE}</style><main><h1>${policy.title[language]}</h1>
${sections.map(({ heading, body }) => `<h2>${escapeHtml(heading[language])}</h2><p>${escapeHtml(body[language])}</p>`).join('\n')}
</main><nav><a href="${SUPPORT_FORM_PATH}">${WRITE_TO_STAFF[language]}</a>${links.join('')}${translation}</nav></html>`;
}

export const policiesModule: Module = {
  name: 'policies',
  pages(http, ctx) {
    const { SUPPORT_CONTACT } = readEnvironment(PolicySettings, ctx.environment);
    http.get<{ Params: { name: string }; Querystring: { lang?: string } }>(
      '/policies/:name',
      { schema: { hide: true } },
      ({ params, query, headers }, reply) => {
        const language = LANGUAGES.find((each) => each === query.lang) ?? languageOf(headers['accept-language']);
        return reply
          .type('text/html; charset=utf-8')
          .send(render(params.name, orRefuse(POLICIES.get(params.name)), language, SUPPORT_CONTACT));
      },
    );
  },
};
