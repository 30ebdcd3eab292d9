import { z } from 'zod';
import type { AppContext } from '../../context.js';
import { LANGUAGES } from '../../db/schema/users.js';
import type { Feature } from '../../feature.js';
import {
  getPageLanguage,
  html,
  sendPublicPage,
  type Html,
  type PageLanguage,
} from '../../http/public-page.js';
import { definePublicRoute } from '../../http/route.js';
import { ENGLISH_TEXTS } from './english.js';
import {
  legalPageNameSchema,
  legalPageSchema,
  type LegalPageName,
  type LegalTexts,
} from './schemas.js';
import { SPANISH_TEXTS } from './spanish.js';

const TEXTS: Record<PageLanguage, LegalTexts> = { en: ENGLISH_TEXTS, es: SPANISH_TEXTS };
const LANGUAGE_NAMES: Record<PageLanguage, string> = { en: 'English', es: 'Español' };

function getLegalPage(context: AppContext, name: LegalPageName, language: PageLanguage) {
  const page = TEXTS[language].pages[name];
  const sections = Object.entries(page.sections).map(([heading, text]) => ({ heading, text }));
  return { ...page, sections, contactEmail: context.config.CONTACT_EMAIL };
}

function renderNavigation(name: LegalPageName, language: PageLanguage): Html {
  const pageLinks = legalPageNameSchema.options.map(
    (linkedName) =>
      html`<a
        href="/legal/${linkedName}?lang=${language}"
        ${linkedName === name ? html`aria-current="page"` : ''}
        >${TEXTS[language].pages[linkedName].title}</a
      >`,
  );
  const languageLinks = LANGUAGES.filter((code) => code !== language).map(
    (code) =>
      html`<a href="/legal/${name}?lang=${code}" lang="${code}">${LANGUAGE_NAMES[code]}</a>`,
  );
  return html`<nav>${pageLinks}${languageLinks}</nav>`;
}

function renderLegalPage(context: AppContext, name: LegalPageName, language: PageLanguage) {
  const { title, introduction, sections, contactEmail } = getLegalPage(context, name, language);
  const body = html`<p>${introduction}</p>
    ${sections.map(
      ({ heading, text }) =>
        html`<h2>${heading}</h2>
          <p>${text}</p>`,
    )}
    <p class="card">
      ${TEXTS[language].contactPrompt} <a href="mailto:${contactEmail}">${contactEmail}</a>
    </p>
    ${renderNavigation(name, language)}`;
  return { title, language, body };
}

const paramsSchema = z.object({ page: legalPageNameSchema });

export const legalFeature: Feature = {
  routes: [
    definePublicRoute({
      method: 'get',
      path: '/legal-pages/:page',
      operationId: 'getLegalPage',
      params: paramsSchema,
      query: z.object({ language: z.enum(LANGUAGES).default('en') }),
      response: legalPageSchema,
      handler: ({ context, params, query }) => getLegalPage(context, params.page, query.language),
    }),
    definePublicRoute({
      method: 'get',
      path: '/legal/:page',
      operationId: 'showLegalWebPage',
      params: paramsSchema,
      contentType: 'text/html',
      handler: ({ context, params, request, response }) =>
        sendPublicPage(response, renderLegalPage(context, params.page, getPageLanguage(request))),
    }),
  ],
};
