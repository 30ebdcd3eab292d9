import escapeHtml from 'escape-html';
import type { Request, Response } from 'express';
import { LANGUAGES } from '../db/schema/users.js';
import { PUBLIC_PAGE_STYLES } from './public-page-styles.js';

export type PageLanguage = (typeof LANGUAGES)[number];

/** Markup that is safe to send. Only the `html` template creates it. */
export interface Html {
  readonly markup: string;
}

type HtmlValue = string | number | Html | HtmlValue[];

function renderValue(value: HtmlValue): string {
  if (Array.isArray(value)) return value.map(renderValue).join('');
  return typeof value === 'object' ? value.markup : escapeHtml(String(value));
}

/** A template tag that escapes every interpolated string. Quote attribute values. */
export function html(parts: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return { markup: String.raw({ raw: parts }, ...values.map(renderValue)) };
}

/** The `lang` query parameter, else the `Accept-Language` header, else English. */
export function getPageLanguage(request: Request): PageLanguage {
  const candidates = [request.query.lang, request.acceptsLanguages(...LANGUAGES)];
  const languages = candidates.flatMap((code) => LANGUAGES.filter((language) => language === code));
  return languages[0] ?? 'en';
}

interface PublicPage {
  title: string;
  language: PageLanguage;
  /** A short line above the title. */
  label?: string;
  body: Html;
  status?: number;
}

const STYLE_ELEMENT: Html = { markup: `<style>${PUBLIC_PAGE_STYLES}</style>` };

export function sendPublicPage(response: Response, page: PublicPage): void {
  const { title, language, label, body, status = 200 } = page;
  const document = html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} · Footlight</title>
        ${STYLE_ELEMENT}
      </head>
      <body>
        <header>Footlight</header>
        <main>
          ${label ? html`<p class="label">${label}</p>` : ''}
          <h1>${title}</h1>
          ${body}
        </main>
      </body>
    </html>`;
  response.status(status).vary('Accept-Language').type('html').send(document.markup);
}
