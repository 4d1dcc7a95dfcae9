import { Hono } from 'hono';
import { languageDetector } from 'hono/language';
import { LOCALES, localeSchema } from '../../../schemas/languages.ts';
import type { Deps } from '../../deps.ts';
import { notFound } from '../../errors.ts';
import { PAGES, renderPage } from './page.ts';

const detectLanguage = languageDetector({
  supportedLanguages: [...LOCALES],
  fallbackLanguage: 'en',
  order: ['querystring', 'header'],
  caches: false,
});

export const legalRoutes = (deps: Deps) =>
  new Hono().get('/legal/:page', detectLanguage, (c) => {
    const page = PAGES.find((name) => name === c.req.param('page'));
    if (!page) throw notFound('page');
    c.header('Content-Security-Policy', "default-src 'none'; style-src 'unsafe-inline'");
    return c.html(
      renderPage(page, localeSchema.parse(c.var.language), deps.settings.SUPPORT_EMAIL)
    );
  });
