import type { ProductChange, ReleaseChanges } from '@notebook/domain/catalogue/changes';
import {
  describeChange,
  describeChangedUse,
  kindOfChange,
  nameOfKind,
  type ChangeKind,
} from '@notebook/domain/catalogue/describeChange';
import { spanishDate, type Day } from '@notebook/domain/values/day';
import type { Language } from '@notebook/domain/values/language';
import escapeHtml from 'escape-html';

import type { HistorySearch } from './searchHistory';
import { historyStyle } from './style';
import { historyWording } from './wording';

export type HistoryQuery = HistorySearch & { language: Language; release?: Day };

const productsInSight = 5;
const mostUsesListed = 40;
/** What a farmer most needs to know comes first. */
const kinds: ChangeKind[] = ['withdrawn', 'changed', 'expiry', 'added', 'restored', 'extended'];

export function historyPage(history: ReleaseChanges[], query: HistoryQuery): string {
  const { language, release } = query;
  const words = historyWording[language];
  const shown = history.filter(({ version }) => release === undefined || version === release);
  const field = (name: keyof HistorySearch) =>
    `<label>${words[name]}<input type="search" name="${name}" maxlength="100" value="${escapeHtml(query[name])}"></label>`;

  return `<!doctype html><html lang="${language}"><head><meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${words.title}</title><link rel="icon" href="data:,"><style>${historyStyle}</style></head><body>
    <header><div><h1>${words.title}</h1>${link({ ...query, language: language === 'es' ? 'en' : 'es' }, words.otherLanguage)}</div></header>
    <main>
      <form><input type="hidden" name="language" value="${language}">${field('product')}${field('crop')}<button>${words.search}</button></form>
      ${release ? link({ ...query, release: undefined }, words.allReleases) : ''}
      ${shown.map((changes) => releaseSection(changes, query)).join('') || `<p>${words.noHistory}</p>`}
      <small>${words.source}</small>
    </main></body></html>`;
}

function link({ language, product, crop, release }: HistoryQuery, text: string): string {
  const parameters = new URLSearchParams({ language, product, crop, ...(release && { release }) });
  return `<a href="?${escapeHtml(parameters.toString())}">${text}</a>`;
}

function releaseSection(
  { version, previousVersion, products }: ReleaseChanges,
  query: HistoryQuery,
): string {
  const { language } = query;
  const words = historyWording[language];
  const groups = kinds
    .map((kind) => ({ kind, changes: products.filter((change) => kindOfChange(change) === kind) }))
    .filter(({ changes }) => changes.length > 0);
  const counts = groups.map(
    ({ kind, changes }) =>
      `<span class="${kind}">${nameOfKind(kind, language)}: <b>${changes.length}</b></span>`,
  );
  const listed = groups
    .flatMap(({ changes }) => changes)
    .slice(0, query.release ? undefined : productsInSight);

  return `<h2>${spanishDate(version)}<br><small>${words.since(spanishDate(previousVersion))}</small></h2>
    <p class="counts">${counts.join(' ') || words.noChanges}</p>
    ${listed.map((change) => productCard(change, language)).join('')}
    ${listed.length < products.length ? link({ ...query, release: version }, words.seeAll(products.length)) : ''}`;
}

function productCard(change: ProductChange, language: Language): string {
  const words = historyWording[language];
  const unlisted = change.uses.length - mostUsesListed;
  const uses = change.uses.slice(0, mostUsesListed).map((use) => {
    const { target, lines } = describeChangedUse(use, language);
    return `<p><b>${escapeHtml(target)}</b><br>${lines.map(escapeHtml).join('<br>')}</p>`;
  });
  const details = `<details><summary>${words.uses(change.uses.length)}</summary>${uses.join('')}${unlisted > 0 ? `<p>${words.moreUses(unlisted)}</p>` : ''}</details>`;

  return `<article><h3>${escapeHtml(change.name)} <small>${escapeHtml(change.regNo)}</small></h3>
    <p class="${kindOfChange(change)}">${describeChange(change, language)}</p>${uses.length > 0 ? details : ''}</article>`;
}
