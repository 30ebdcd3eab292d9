import type { Request, Response } from 'express';
import type { AppContext } from '../../context.js';
import {
  getPageLanguage,
  html,
  sendPublicPage,
  type PageLanguage,
} from '../../http/public-page.js';
import { consumeRateLimit, type RateLimit } from '../../http/rate-limit.js';
import { findCertificateByCode } from './certificates.js';
import type { Certificate } from './schemas.js';

const LOOKUP_RATE_LIMIT: RateLimit = {
  name: 'certificate_lookups',
  maxCount: 60,
  windowSeconds: 600,
};

const TEXTS = {
  en: {
    label: 'Certificate of completion',
    formTitle: 'Verify a certificate',
    validTitle: 'This certificate is genuine',
    unknownCode: 'No certificate has this code. Check it against the bottom of the certificate.',
    code: 'Certificate code',
    submit: 'Verify',
    learner: 'Awarded to',
    session: 'Live class',
    star: 'Taught by',
    duration: 'Length',
    issued: 'Issued',
  },
  es: {
    label: 'Certificado de finalización',
    formTitle: 'Verifica un certificado',
    validTitle: 'Este certificado es auténtico',
    unknownCode: 'Ningún certificado tiene este código. Compáralo con el que figura al pie.',
    code: 'Código del certificado',
    submit: 'Verificar',
    learner: 'Otorgado a',
    session: 'Clase en vivo',
    star: 'Impartida por',
    duration: 'Duración',
    issued: 'Fecha de emisión',
  },
};

function renderCertificate(certificate: Certificate, language: PageLanguage) {
  const text = TEXTS[language];
  const issueDate = certificate.issuedAt.toLocaleDateString(language, {
    dateStyle: 'long',
    timeZone: 'UTC',
  });
  const facts = [
    { term: text.learner, value: certificate.learner.displayName },
    { term: text.session, value: certificate.title },
    { term: text.star, value: certificate.star.displayName },
    { term: text.duration, value: `${certificate.durationMin} min` },
    { term: text.issued, value: issueDate },
    { term: text.code, value: certificate.code },
  ];
  return html`<dl class="card">
    ${facts.map(
      ({ term, value }) =>
        html`<dt>${term}</dt>
          <dd>${value}</dd>`,
    )}
  </dl>`;
}

function renderForm(code: string, language: PageLanguage) {
  const text = TEXTS[language];
  return html`<form method="get">
    ${code ? html`<p class="error">${text.unknownCode}</p>` : ''}
    <input type="hidden" name="lang" value="${language}" />
    <label for="code">${text.code}</label>
    <input
      id="code"
      name="code"
      value="${code}"
      placeholder="FL-XXXX-XXXX"
      maxlength="40"
      required
    />
    <button>${text.submit}</button>
  </form>`;
}

export async function sendVerificationPage(
  context: AppContext,
  code: string,
  { request, response }: { request: Request; response: Response },
): Promise<void> {
  await consumeRateLimit(context, LOOKUP_RATE_LIMIT, request.ip ?? '');
  const language = getPageLanguage(request);
  const { label, validTitle, formTitle } = TEXTS[language];
  const certificate = await findCertificateByCode(context, code);
  const page = certificate
    ? { title: validTitle, body: renderCertificate(certificate, language) }
    : { title: formTitle, body: renderForm(code, language), status: code ? 404 : 200 };
  sendPublicPage(response.set('X-Robots-Tag', 'noindex'), { ...page, language, label });
}
