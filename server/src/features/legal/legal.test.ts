import { describe, expect, it } from 'vitest';
import { startTestServer } from '../../../test/server.js';
import { DECISION_RULES } from '../../db/schema/sanctions.js';
import { html } from '../../http/public-page.js';
import { legalPageNameSchema } from './schemas.js';

const server = await startTestServer();

const getPage = async (name: string, language: string) =>
  (await server.api.get(`/legal-pages/${name}`).query({ language }).expect(200)).body;

describe('the legal pages', () => {
  it.each(legalPageNameSchema.options)(
    'serves %s as a public web page with the contact address',
    async (name) => {
      const response = await server.api
        .get(`/legal/${name}`)
        .expect(200)
        .expect('Content-Type', /html/);
      expect(response.text).toContain(`mailto:${server.context.config.CONTACT_EMAIL}`);
    },
  );

  it.each(legalPageNameSchema.options)('has every section of %s in Spanish too', async (name) => {
    expect((await getPage(name, 'es')).sections).toHaveLength(
      (await getPage(name, 'en')).sections.length,
    );
  });

  it('numbers one community rule for each rule that a decision can cite', async () => {
    const { sections } = await getPage('rules', 'en');
    expect(sections.filter(({ heading }: { heading: string }) => /^\d/.test(heading))).toHaveLength(
      DECISION_RULES.length,
    );
  });

  it('follows the browser’s language', async () => {
    expect((await server.api.get('/legal/rules').set('Accept-Language', 'es-MX')).text).toContain(
      '<html lang="es">',
    );
  });

  it('prefers the lang parameter to the browser’s language', async () => {
    expect(
      (await server.api.get('/legal/rules?lang=en').set('Accept-Language', 'es')).text,
    ).toContain('<html lang="en">');
  });

  it('escapes interpolated text but not nested markup', () => {
    expect(html`<p>${'Tom & <Jerry>'}${[html`<br />`]}</p>`.markup).toBe(
      '<p>Tom &amp; &lt;Jerry&gt;<br /></p>',
    );
  });
});
