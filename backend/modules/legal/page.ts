import { readFileSync } from 'node:fs';
import { html, raw } from 'hono/html';
import type { Locale } from '../../../schemas/languages.ts';
import { deletion } from './deletion.ts';
import type { Section } from './document.ts';
import { privacy } from './privacy.ts';
import { terms } from './terms.ts';

export const PAGES = ['privacy', 'terms', 'deletion'] as const;
type Page = (typeof PAGES)[number];

const DOCUMENTS = { privacy, terms, deletion };
const STYLES = readFileSync(`${import.meta.dirname}/page.css`, 'utf8');

const FRAME = {
  en: {
    tabs: { privacy: 'Privacy', terms: 'Terms', deletion: 'Deletion' },
    contact: 'Questions or requests? Write to us.',
    other: { locale: 'uk', name: 'Українська' },
  },
  uk: {
    tabs: { privacy: 'Конфіденційність', terms: 'Умови', deletion: 'Видалення' },
    contact: 'Маєте запитання чи прохання? Напишіть нам.',
    other: { locale: 'en', name: 'English' },
  },
};

const listItems = (lines: string[]) => lines.map((line) => html`<li>${line}</li>`);

const renderSection = ({ heading, text, points, steps }: Section) => html`
  <section>
    <h2>${heading}</h2>
    ${text && html`<p>${text}</p>`}
    ${
      points &&
      html`<ul>
        ${listItems(points)}
      </ul>`
    }
    ${
      steps &&
      html`<ol>
        ${listItems(steps)}
      </ol>`
    }
  </section>
`;

/** Links are relative, so the pages also work behind a proxy that adds a path. */
export function renderPage(page: Page, locale: Locale, supportEmail: string) {
  const { title, intro, sections } = DOCUMENTS[page][locale];
  const { tabs, contact, other } = FRAME[locale];
  const renderTab = (tab: Page) =>
    html`<a href="${tab}?lang=${locale}" ${tab === page && raw('aria-current="page"')}
      >${tabs[tab]}</a
    >`;

  return html`<!doctype html>
    <html lang="${locale}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} · Askling</title>
        <style>
          ${raw(STYLES)}
        </style>
      </head>
      <body>
        <header>
          <div class="masthead">
            <strong>Askling</strong>
            <a href="?lang=${other.locale}" lang="${other.locale}">${other.name}</a>
          </div>
          <h1>${title}</h1>
          <p>${intro}</p>
          <nav>${PAGES.map(renderTab)}</nav>
        </header>
        <main>${sections.map(renderSection)}</main>
        <footer>
          <p>${contact}</p>
          <a href="mailto:${supportEmail}">${supportEmail}</a>
        </footer>
      </body>
    </html>`;
}
