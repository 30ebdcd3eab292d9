import { eq } from 'drizzle-orm';
import type { Request, Response } from 'express';
import type { AppContext } from '../../context.js';
import { users } from '../../db/schema/users.js';
import { AppError } from '../../http/errors.js';
import { getPageLanguage, html, sendPublicPage } from '../../http/public-page.js';
import { parseIdentifier } from '../auth/identifier.js';
import { consumeSignInCode, sendSignInCode } from '../auth/sign-in-codes.js';
import { PAGE_TEXT } from './page-text.js';
import { requestDeletion } from './requests.js';

interface FormState {
  identifier?: string;
  isCodeSent?: boolean;
  error?: AppError;
}

export function sendDeletionForm(
  request: Request,
  response: Response,
  { identifier = '', isCodeSent, error }: FormState = {},
): void {
  const language = getPageLanguage(request);
  const text = PAGE_TEXT[language];
  const errorMessages: Record<string, string> = text.errors;
  const codeField = html`<label for="code">${text.code}</label>
    <input id="code" name="code" inputmode="numeric" autocomplete="one-time-code" required />`;
  const body = html`<ul>
      ${text.consequences.map((line) => html`<li>${line}</li>`)}
    </ul>
    <form method="post" class="card">
      <label for="identifier">${text.identifier}</label>
      <input
        id="identifier"
        name="identifier"
        value="${identifier}"
        autocomplete="username"
        required
      />
      ${isCodeSent ? codeField : ''}
      ${error ? html`<p class="error" role="alert">${errorMessages[error.code] ?? text.errors.other}</p>` : ''}
      <button>${isCodeSent ? text.confirm : text.sendCode}</button>
    </form>`;
  sendPublicPage(response, { title: text.title, language, body, status: error?.status });
}

/** Without `code` it sends one. The final page is the same whether or not an account exists. */
export async function submitDeletionForm(
  context: AppContext,
  form: { identifier: string; code?: string },
  request: Request,
  response: Response,
): Promise<void> {
  const language = getPageLanguage(request);
  try {
    const identifier = parseIdentifier(form.identifier);
    if (form.code === undefined) {
      await sendSignInCode(context, { identifier, language, ipAddress: request.ip ?? '' });
      return sendDeletionForm(request, response, { identifier: form.identifier, isCodeSent: true });
    }
    await consumeSignInCode(context, identifier, form.code.replace(/[\s-]/g, ''));
    const [user] = await context.db
      .select()
      .from(users)
      .where(eq(users[identifier.kind], identifier.value));
    if (user) await requestDeletion(context, user.id);
    sendPublicPage(response, {
      title: PAGE_TEXT[language].doneTitle,
      language,
      body: html`<p>${PAGE_TEXT[language].doneMessage}</p>`,
    });
  } catch (error) {
    if (!(error instanceof AppError)) throw error;
    sendDeletionForm(request, response, {
      identifier: form.identifier,
      isCodeSent: form.code !== undefined,
      error,
    });
  }
}
